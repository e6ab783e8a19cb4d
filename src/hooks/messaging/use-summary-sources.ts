import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '@/hooks/app/use-account';
import type { SummarySources } from '@/services/messaging/views/chat-summaries';

import { useMessagingState, useSendQueueState } from './use-messaging';

export function useSummarySources(): SummarySources {
  const ownUserId = useAccount().userId;
  const queuedItems = useSendQueueState(({ items }) => items);
  const state = useMessagingState(
    useShallow(({ conversations, histories, drafts, users }) => ({
      conversations,
      histories,
      drafts,
      users,
    })),
  );

  return useMemo(
    () => ({ ownUserId, state, queuedItems }),
    [ownUserId, state, queuedItems],
  );
}
