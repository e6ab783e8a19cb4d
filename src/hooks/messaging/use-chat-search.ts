import { useMemo } from 'react';

import {
  type ChatSearchResults,
  searchChats,
} from '@/services/messaging/views/chat-search';

import { useSummarySources } from './use-summary-sources';

/** Searches the names of all chats and the messages that are on this device. */
export function useChatSearch(query: string): ChatSearchResults {
  const sources = useSummarySources();

  return useMemo(() => searchChats(sources, query), [sources, query]);
}
