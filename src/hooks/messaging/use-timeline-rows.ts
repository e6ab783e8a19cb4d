import { useMemo, useState } from 'react';

import { useAccount } from '@/hooks/app/use-account';
import type { History } from '@/services/messaging/history/history';
import type { TimelineRow } from '@/services/messaging/view-models';
import { createListStabilizer } from '@/services/messaging/views/stable-list';
import {
  buildTimeline,
  type UnreadRange,
} from '@/services/messaging/views/timeline';

import { useMessagingState, useSendQueueState } from './use-messaging';
import { usePageStartIds } from './use-page-start-ids';

/** An unchanged row keeps its identity, so a memoized row component skips rendering. */
export function useTimelineRows(
  conversationId: string,
  history: History,
  unreadRange: UnreadRange | null,
): TimelineRow[] {
  const ownUserId = useAccount().userId;
  const queuedItems = useSendQueueState(({ items }) => items);
  const users = useMessagingState((state) => state.users);
  const conversation = useMessagingState(
    (state) => state.conversations[conversationId],
  );
  const deviceNotices = useMessagingState(
    (state) => state.deviceNotices[conversationId],
  );
  const pageStartIds = usePageStartIds(history);

  const [stabilize] = useState(() =>
    createListStabilizer<TimelineRow>(({ key }) => key),
  );
  return useMemo(() => {
    if (!conversation) {
      return [];
    }
    return stabilize(
      buildTimeline({
        ownUserId,
        conversation,
        history,
        queuedItems,
        users,
        deviceNotices: deviceNotices ?? [],
        unreadRange,
        pageStartIds,
      }),
    );
  }, [
    stabilize,
    ownUserId,
    conversation,
    history,
    queuedItems,
    users,
    deviceNotices,
    unreadRange,
    pageStartIds,
  ]);
}
