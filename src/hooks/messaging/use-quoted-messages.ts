import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  type History,
  listMissingQuoteIds,
} from '@/services/messaging/history/history';

import { useMessaging } from './use-messaging';

/** Fetches the messages that loaded replies quote from beyond the loaded pages. */
export function useQuotedMessages(
  conversationId: string,
  history: History,
): void {
  const { loadQuotedMessage } = useMessaging();
  const missingIds = useMemo(() => listMissingQuoteIds(history), [history]);

  useQueries({
    queries: missingIds.map((messageId) => ({
      queryKey: ['quoted-message', conversationId, messageId],
      queryFn: () =>
        loadQuotedMessage(conversationId, messageId).then(() => null),
      staleTime: 0,
    })),
    // The results go to the history, so no query state needs a render.
    combine: () => null,
  });
}
