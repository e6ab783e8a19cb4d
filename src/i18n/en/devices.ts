export const devices = {
  title: 'Devices',
  phoneIntroduction:
    'Use Ciranda on your computer: open {{host}} in its browser and scan the code.',
  desktopIntroduction:
    'To link another computer, open Me > Devices on your phone.',
  thisDevice: 'This device',
  otherDevices: 'Other devices',
  footer: "Don't recognize one? Remove it and change your password.",
  activeNow: 'Active now',
  lastActive: 'Last active: {{time}}',
  signedOut: 'Signed out. Last active: {{time}}',
  removeLabel: 'Remove {{name}}',
  removeTitle: 'Remove {{name}}?',
  removeDesktopDescription:
    'It will be signed out now, and the chats saved on it will be erased.',
  removePhoneDescription:
    "It will be signed out now. If you sign in on it again, your earlier messages won't be there.",
  removed: 'Device removed.',
  link: {
    title: 'Link a device',
    hint: "Point the camera at the code on your computer's screen.",
    checking: 'Checking the code…',
    permissionDescription:
      'Ciranda uses the camera to read the code on your computer. Nothing is recorded.',
    confirmTitle: 'Link {{name}}?',
    confirmDescription:
      'This computer will be able to read and send your messages and use your wallet.',
    scamWarning:
      'Only link a computer that is in front of you. Never scan a code that someone sent you.',
    transferTitle: 'Transfer chat history',
    transferDescription: 'Earlier messages and media, end-to-end encrypted.',
    confirm: 'Link device',
    linked: 'Device linked.',
    errorTitle: "That code didn't work",
    scanAgain: 'Scan again',
  },
  transfer: {
    title: 'Transferring chat history',
    hint: 'Keep Ciranda open on your phone. If you leave, it continues when you return.',
  },
};
