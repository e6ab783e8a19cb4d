import { useMemo } from 'react';

import { hasErrorCode } from '@/services/api/api-error';
import type { ChatDetails, LoadStatus } from '@/services/messaging/view-models';
import { toChatDetails } from '@/services/messaging/views/chat-summaries';

import { useMessaging, useMessagingState } from './use-messaging';
import { useStoreLoad } from './use-store-load';

interface Chat {
  chat: ChatDetails | null;
  status: LoadStatus | 'not-found';
  error: unknown;
  retry(): Promise<void>;
}

export function useChat(conversationId: string): Chat {
  const { refreshConversation } = useMessaging();
  const conversation = useMessagingState(
    ({ conversations }) => conversations[conversationId],
  );
  const chat = useMemo(
    () => (conversation ? toChatDetails(conversation) : null),
    [conversation],
  );

  const { status, error, retry } = useStoreLoad({
    queryKey: ['conversation', conversationId],
    load: () => refreshConversation(conversationId),
    hasData: chat !== null,
    isEnabled: chat === null,
  });

  const isNotFound = status === 'error' && hasErrorCode(error, 'not_found');
  return { chat, status: isNotFound ? 'not-found' : status, error, retry };
}
