export const tabs = {
  chats: 'Chats',
  calls: 'Calls',
  moments: 'Moments',
  stores: 'Stores',
  wallet: 'Wallet',
  me: 'Me',
};
