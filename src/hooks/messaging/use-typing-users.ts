import { useShallow } from 'zustand/react/shallow';

import type { ChatUser } from '@/services/messaging/view-models';

import { useMessagingState } from './use-messaging';

export function useTypingUsers(conversationId: string): ChatUser[] {
  return useMessagingState(
    useShallow(({ typingUserIds, users }) =>
      (typingUserIds[conversationId] ?? []).flatMap((id) => users[id] ?? []),
    ),
  );
}
