/** The keys of the queries that socket events update or invalidate. */
export const messagingQueryKeys = {
  allPresence: ['presence'],
  getPresence: (userId: string): string[] => ['presence', userId],
  getMembers: (conversationId: string): string[] => [
    'conversation-members',
    conversationId,
  ],
  getReceipts: (conversationId: string): string[] => [
    'message-receipts',
    conversationId,
  ],
};
