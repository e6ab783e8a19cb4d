import { useEffect } from 'react';

import { useMessaging, useMessagingState } from './use-messaging';

/** Marks messages as read while `isReading` holds and they are in the loaded history. */
export function useMarkRead(conversationId: string, isReading: boolean): void {
  const { markRead } = useMessaging();
  const hasLoadedUnread = useMessagingState(({ conversations, histories }) => {
    const conversation = conversations[conversationId];
    const covered = histories[conversationId]?.coveredSequenceNumber ?? 0;
    return (
      conversation !== undefined &&
      conversation.unreadCount > 0 &&
      covered >= conversation.lastSequenceNumber
    );
  });

  useEffect(() => {
    if (isReading && hasLoadedUnread) {
      markRead(conversationId);
    }
  }, [isReading, hasLoadedUnread, markRead, conversationId]);
}
