import { useDeferredValue, useMemo, useState } from 'react';

import type {
  ChatFilter,
  ChatSummary,
  LoadStatus,
} from '@/services/messaging/view-models';
import { listChatSummaries } from '@/services/messaging/views/chat-summaries';
import { createListStabilizer } from '@/services/messaging/views/stable-list';

import { useMessaging, useMessagingState } from './use-messaging';
import { useStoreLoad } from './use-store-load';
import { useSummarySources } from './use-summary-sources';

interface ChatList {
  /** Every chat that passes the filter. An unchanged chat keeps its identity. */
  chats: ChatSummary[];
  status: LoadStatus;
  error: unknown;
  /** Never rejects; a failure sets `error`. */
  refresh(): Promise<void>;
}

export function useChatList(filter: ChatFilter): ChatList {
  const { refreshList } = useMessaging();

  // The list stays mounted under an open chat, which must render first.
  const sources = useDeferredValue(useSummarySources());
  const isListLoaded = useDeferredValue(
    useMessagingState((state) => state.isListLoaded),
  );

  // Once the list is loaded, socket events keep it current.
  const { status, error, retry } = useStoreLoad({
    queryKey: ['conversation-list'],
    load: refreshList,
    hasData: isListLoaded,
    isEnabled: !isListLoaded,
  });

  const [stabilize] = useState(() =>
    createListStabilizer<ChatSummary>(({ id }) => id),
  );
  const chats = useMemo(
    () => stabilize(listChatSummaries(sources, filter)),
    [stabilize, sources, filter],
  );

  return { chats, status, error, refresh: retry };
}
