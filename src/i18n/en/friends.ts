export const friends = {
  list: {
    title: 'Friends',
    search: 'Search friends',
    count_one: '{{count}} friend',
    count_other: '{{count}} friends',
    emptyTitle: 'No friends here yet',
    emptyDescription: "Add the people you know to see each other's Moments.",
    noMatchesTitle: 'No friends found',
    noMatchesDescription: 'None of your friends matches “{{query}}”.',
  },
  add: {
    title: 'Add friends',
    search: 'Username',
    contacts: 'From your contacts',
    introTitle: 'Find the people you know',
    introDescription:
      'Search by username. Friends can find you as @{{username}}.',
    findContacts: 'Find from contacts',
    contactsDenied:
      'Search by username, or allow access to your contacts in Settings to see who is on Ciranda.',
    noMatchesTitle: 'Nobody found',
    noMatchesDescription: 'Nobody matches “{{query}}”. Check the spelling.',
  },
  requests: {
    title: 'Friend requests',
    count_one: 'New request',
    count_other: 'New requests',
    incoming: {
      tab: 'Received',
      emptyTitle: 'No new requests',
      emptyDescription: 'When someone adds you, you can accept them here.',
    },
    outgoing: {
      tab: 'Sent',
      emptyTitle: 'Nothing waiting',
      emptyDescription:
        'Requests that you send stay here until they are answered.',
    },
  },
  closeList: {
    title: 'Close list',
    description:
      'These friends see the Moments you share with your Close list. Nobody is told when you change it.',
    save_zero: 'Save',
    save_one: 'Save · {{count}} person',
    save_other: 'Save · {{count}} people',
    saved: 'Close list saved',
  },
  blocked: {
    title: 'Blocked',
    description:
      "These people can't message, call or pay you, or see your Moments. Unblocking doesn't make you friends again.",
    emptyTitle: "You haven't blocked anyone",
    emptyDescription: 'You can block someone from their profile.',
  },
  profile: {
    message: 'Message',
    edit: 'Edit profile',
    moreOptions: 'More options',
    requestSent:
      'Request sent. You will see their Moments once {{name}} accepts.',
    requestReceived: '{{name}} wants to be your friend.',
    closeListDescription: 'Sees what you share with your Close list',
    blocked: 'You blocked {{name}}.',
    unavailable: "This profile isn't available.",
  },
  picker: {
    remove: 'Remove {{name}}',
    limit_one: 'You can choose only one person.',
    limit_other: 'You can choose up to {{count}} people.',
  },
  photo: {
    title: 'Profile photo',
    change: 'Change profile photo',
    remove: 'Remove photo',
  },
  unfriend: {
    title: 'Remove {{name}} from your friends?',
    description:
      "You will stop seeing each other's Moments and leave each other's Close list. Your chat stays, and they aren't notified.",
  },
  block: {
    title: 'Block {{name}}?',
    description:
      "They won't be able to message, call or pay you, or see your Moments. This ends any friendship between you. They aren't notified.",
  },
  status: { friend: 'Friends', close: 'On your Close list' },
  actions: {
    add: 'Add',
    addFriend: 'Add friend',
    accept: 'Accept',
    decline: 'Decline',
    cancelRequest: 'Cancel request',
    unfriend: 'Remove friend',
    block: 'Block',
    unblock: 'Unblock',
  },
  labels: {
    add: 'Add {{name}}',
    accept: 'Accept {{name}}',
    decline: 'Decline {{name}}',
    cancel: 'Cancel request to {{name}}',
    unblock: 'Unblock {{name}}',
  },
  toasts: {
    accepted: 'You and {{name}} are now friends',
    unblocked: '{{name}} was unblocked',
  },
};
