import { useState } from 'react';

import type { UnreadRange } from '@/services/messaging/views/timeline';

import { useMessagingState } from './use-messaging';

/**
 * Returns the entries that were unread when the chat was opened. The cache can
 * be behind, as after a tap on a notification, so the range grows until `isFinal`.
 */
export function useUnreadRange(
  conversationId: string,
  isFinal: boolean,
): UnreadRange | null {
  const conversation = useMessagingState(
    ({ conversations }) => conversations[conversationId],
  );
  const [range, setRange] = useState<UnreadRange | null>(conversation ?? null);

  if (conversation && range?.id !== conversationId) {
    setRange(conversation);
  } else if (
    conversation &&
    range &&
    !isFinal &&
    conversation.lastSequenceNumber > range.lastSequenceNumber
  ) {
    setRange({ ...range, lastSequenceNumber: conversation.lastSequenceNumber });
  }
  return range;
}
