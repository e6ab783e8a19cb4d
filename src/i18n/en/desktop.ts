export const desktop = {
  homeTitle: 'Ciranda is on your phone',
  homeDescription: 'Open the app to sign in and read your chats.',
};
