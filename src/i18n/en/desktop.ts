export const desktop = {
  encrypted: 'Your messages are end-to-end encrypted.',
  missingHistory:
    'Earlier messages are on your phone. To read them here, link this computer again with "Transfer chat history" on.',
  transferringHistory: 'Earlier messages are on their way from your phone.',
  permissionInstructions:
    'Select the icon at the left of the address bar, allow it there, and reload this page.',
  signOutDescription:
    'The chats saved on this computer will be erased. To come back, link it again from your phone.',
  link: {
    title: 'Use Ciranda on your computer',
    openApp: 'Open Ciranda on your phone.',
    openDevices: 'Go to Me > Devices and tap Link a device.',
    scan: 'Point your phone at this code.',
    codeLabel: 'QR code for linking this computer',
    scanned: 'Confirm on your phone',
    newCode: 'Show a new code',
    unlinked:
      'This computer was signed out, and its chats were erased. Scan the code to link it again.',
  },
  otherTab: {
    title: 'Ciranda is open in another tab',
    description:
      'It runs in one tab at a time. Nothing is lost when you switch.',
    takeOver: 'Use it here',
  },
  empty: {
    chatsTitle: 'Choose a chat',
    momentsTitle: 'Share a Moment',
    momentsDescription:
      'Drop photos or videos here, or open the comments of a Moment.',
    momentsAction: 'Create a Moment',
    accountTitle: 'One account, on every screen',
    accountDescription: 'What you change here also changes on your phone.',
  },
  notifications: {
    prompt: 'Get notified of new messages.',
    turnOn: 'Turn on',
    blocked: 'Your browser is blocking notifications.',
    newMessage: 'New message',
  },
  drop: {
    title: 'Drop to attach',
    description: 'Photos, videos and GIFs',
    momentLimit: 'A Moment holds up to {{count}} photos and videos.',
    noTarget: 'Open a chat or Moments to add files.',
  },
  hover: {
    reply: 'Reply to this message',
    messageActions: 'More actions',
    chatActions: 'Chat options',
  },
  shortcuts: {
    search: 'Search chats',
    newChat: 'New chat',
    previousChat: 'Previous chat',
    nextChat: 'Next chat',
    previousSection: 'Previous section',
    nextSection: 'Next section',
    send: 'Send (with Shift: new line)',
    close: 'Cancel or close',
    showShortcuts: 'Keyboard shortcuts',
  },
};
