import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { hasErrorCode } from '@/services/api/api-error';
import {
  EMPTY_HISTORY,
  hasOlderMessages,
} from '@/services/messaging/history/history';
import type { TimelineRow } from '@/services/messaging/view-models';

import { useMessaging, useMessagingState } from './use-messaging';
import { useQuotedMessages } from './use-quoted-messages';
import { type StoreLoad, useStoreLoad } from './use-store-load';
import { useTimelineRows } from './use-timeline-rows';
import { useUnreadRange } from './use-unread-range';

export interface Timeline extends StoreLoad {
  /** Oldest first, and always ending at the newest message. */
  rows: TimelineRow[];
  hasOlder: boolean;
  olderStatus: 'idle' | 'loading' | 'error';
  loadOlder(): void;
  /**
   * Loads older pages until a row has the key `messageId`. Resolves to false if
   * the message is not available, and rejects if a request fails.
   */
  revealMessage(messageId: string): Promise<boolean>;
}

const OLDER_STATUSES = {
  idle: 'idle',
  success: 'idle',
  pending: 'loading',
  error: 'error',
} as const;

export function useTimeline(conversationId: string): Timeline {
  const messaging = useMessaging();
  const history = useMessagingState(
    ({ histories }) => histories[conversationId] ?? EMPTY_HISTORY,
  );
  useQuotedMessages(conversationId, history);

  useEffect(
    () => messaging.retainHistory(conversationId),
    [messaging, conversationId],
  );

  const { isSettled, ...load } = useStoreLoad({
    queryKey: ['history', conversationId],
    load: () =>
      Promise.all([
        messaging.syncHistory(conversationId),
        messaging
          .refreshConversation(conversationId)
          .then(() => messaging.syncHistory(conversationId)),
        messaging.pinMemberDevices(conversationId),
      ]),
    hasData: history.coveredSequenceNumber !== null,
  });

  const unreadRange = useUnreadRange(conversationId, isSettled);
  const rows = useTimelineRows(conversationId, history, unreadRange);

  const { mutate: loadOlderPage, status: olderPageStatus } = useMutation({
    mutationFn: () => messaging.loadOlderPage(conversationId),
  });
  const hasOlder = hasOlderMessages(history);
  const loadOlder = useCallback(() => {
    if (hasOlder && olderPageStatus !== 'pending') {
      loadOlderPage();
    }
  }, [hasOlder, olderPageStatus, loadOlderPage]);

  const revealMessage = useCallback(
    async (messageId: string) => {
      try {
        return await messaging.loadUntilMessage(conversationId, messageId);
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          return false;
        }
        throw error;
      }
    },
    [messaging, conversationId],
  );

  // Offline and without a cached page, the preview and the queue still show.
  const isPartial = load.status === 'error' && rows.length > 0;
  return {
    ...load,
    status: isPartial ? 'ready' : load.status,
    rows,
    hasOlder: hasOlder || isPartial,
    olderStatus: isPartial ? 'error' : OLDER_STATUSES[olderPageStatus],
    loadOlder: isPartial ? load.retry : loadOlder,
    revealMessage,
  };
}
