export const chatInfo = {
  directTitle: 'Chat info',
  groupTitle: 'Group info',
  mute: 'Mute notifications',
  viewProfile: 'View profile',
  block: 'Block {{name}}',
  unblock: 'Unblock {{name}}',
  encryptionFooter:
    'Messages in this chat are end-to-end encrypted. Only its members can read them.',
  group: {
    rename: 'Change group name',
    subtitle: 'End-to-end encrypted group',
    photo: 'Group photo',
    changePhoto: 'Change group photo',
    removePhoto: 'Remove group photo',
    addMembers: 'Add members',
    add: 'Add to group',
    admin: 'Admin',
    message: 'Message {{name}}',
    promote: 'Make admin',
    promoteTitle: 'Make {{name}} an admin?',
    promoteDescription:
      "Admins can rename the group, and add or remove anyone. This can't be undone.",
    remove: 'Remove from group',
    removeTitle: 'Remove {{name}}?',
    removeDescription:
      "They keep the messages they already have, but won't read or send new ones.",
    leave: 'Leave group',
    leaveTitle: 'Leave {{name}}?',
    leaveDescription:
      "You keep the messages you already have, but won't read or send new ones. Only an admin can add you back.",
    leaveAsLastAdmin:
      "You're the only admin, so the longest-standing member becomes admin. You won't read or send new messages.",
    notMember: "You're no longer in this group.",
  },
  message: {
    title: 'Message info',
    sentAt: 'Sent {{date}}',
    read: 'Read by',
    delivered: 'Delivered to',
    sent: 'Waiting for delivery',
    noRecipientsTitle: 'No recipients',
    noRecipients: 'Nobody else in this chat can read this message.',
  },
  safetyNumber: {
    title: 'Safety number',
    description:
      'Compare these numbers with the ones {{name}} sees, in person or on a call. If they match, nobody else can read your messages.',
    changes: 'The number changes when either of you adds or removes a device.',
    copy: 'Copy number',
    copied: 'Number copied',
  },
};
