import { useMessagingState } from './use-messaging';

/** Counts the chats that have unread messages. */
export function useUnreadChatCount(): number {
  return useMessagingState(
    ({ conversations }) =>
      Object.values(conversations).filter(({ unreadCount }) => unreadCount > 0)
        .length,
  );
}
