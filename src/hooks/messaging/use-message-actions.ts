import { useMemo } from 'react';

import type { MessageActions } from '@/services/messaging/sending/message-actions';

import { useMessaging } from './use-messaging';

export function useMessageActions(conversationId: string): MessageActions {
  const { getMessageActions } = useMessaging();

  return useMemo(
    () => getMessageActions(conversationId),
    [getMessageActions, conversationId],
  );
}
