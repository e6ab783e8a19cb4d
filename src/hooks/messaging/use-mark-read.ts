import { useEffect } from 'react';

import { useMessaging, useMessagingState } from './use-messaging';

/** Marks messages as read while `isReading` holds and they are in the loaded history. */
export function useMarkRead(conversationId: string, isReading: boolean): void {
  const { markRead } = useMessaging();
  const unreadSequenceNumber = useMessagingState(({ conversations }) => {
    const conversation = conversations[conversationId];
    return conversation?.unreadCount ? conversation.lastSequenceNumber : null;
  });
  const isLoaded = useMessagingState(
    ({ histories }) =>
      unreadSequenceNumber !== null &&
      (histories[conversationId]?.coveredSequenceNumber ?? 0) >=
        unreadSequenceNumber,
  );

  useEffect(() => {
    if (isReading && isLoaded) {
      markRead(conversationId);
    }
  }, [isReading, isLoaded, unreadSequenceNumber, markRead, conversationId]);
}
