export const chats = {
  title: 'Chats',
  newChat: 'New chat',
  newGroup: 'New group',
  offline: "You're offline. Messages will send later.",
  filters: {
    all: 'All',
    unread: 'Unread',
    unreadWithCount: 'Unread {{count}}',
    groups: 'Groups',
  },
  empty: {
    title: 'Start a conversation',
    description:
      'Find a friend by username or from your contacts. Only the two of you can read what you send.',
    unreadTitle: "You're all caught up",
    unreadDescription: 'Chats with new messages will appear here.',
    showAll: 'Show all chats',
    groupsTitle: 'No groups yet',
    groupsDescription:
      'Bring family, friends or the weekend crew into one chat.',
  },
  row: {
    draft: 'Draft:',
    muted: 'Muted',
    unreadCount_one: '{{count}} unread message',
    unreadCount_other: '{{count}} unread messages',
    senderPrefix: '{{name}}: {{text}}',
    earlierMessages: 'Earlier messages are on your other device',
    noMessages: 'No messages yet',
  },
  typing: {
    direct: 'typing…',
    member: '{{name}} is typing…',
    members: '{{count}} people are typing…',
  },
  actions: {
    mute: 'Mute',
    unmute: 'Unmute',
    viewInfo: 'View info',
  },
  search: {
    chats: 'Chats',
    messages: 'Messages',
    scope: 'Search covers recent messages on this device.',
    emptyTitle: 'No results',
    emptyDescription:
      'Nothing matches “{{query}}”. Search covers chat names and recent messages on this device.',
  },
  people: {
    searchPlaceholder: 'Name or username',
    friends: 'Friends',
    contacts: 'Contacts on Ciranda',
    recent: 'Recent chats',
    results: 'People on Ciranda',
    emptyTitle: 'Nobody found',
    emptyDescription:
      'Nobody matches “{{query}}”. Check the spelling, or ask for their username.',
  },
  contacts: {
    askTitle: 'Find people you know',
    askDescription:
      'We check which of your contacts use Ciranda. Your address book is never stored.',
    allow: 'Find my contacts',
    deniedTitle: 'Contacts are off',
    deniedDescription:
      'Allow access to contacts in Settings to find people you know. You can still search by username.',
    emptyTitle: 'No contacts here yet',
    emptyDescription:
      'Nobody in your contacts can be found on Ciranda. Try searching by username.',
    errorTitle: "We couldn't check your contacts",
  },
  group: {
    membersHint: 'Choose at least {{count}} people',
    selectedCount_one: '{{count}} person selected',
    selectedCount_other: '{{count}} people selected',
    alreadyMember: 'Already in the group',
    limitReached: 'A group can have up to {{count}} members.',
    name: 'Group name',
    nameRequired: 'Give the group a name.',
    nameTooLong: 'Use up to {{count}} characters.',
    create: 'Create group',
  },
};
