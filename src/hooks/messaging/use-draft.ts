import { useMemo } from 'react';

import { setDraft } from '@/services/messaging/drafts';

import { useMessaging } from './use-messaging';

interface Draft {
  /** The draft when the conversation was opened. */
  initialText: string;
  /** Also tells the other members that the user is typing. */
  saveDraft(text: string): void;
}

export function useDraft(conversationId: string): Draft {
  const { store, notifyTyping } = useMessaging();

  return useMemo(
    () => ({
      initialText: store.getState().drafts[conversationId] ?? '',
      saveDraft(text) {
        setDraft(store, conversationId, text);
        if (text !== '') {
          notifyTyping(conversationId);
        }
      },
    }),
    [store, notifyTyping, conversationId],
  );
}
