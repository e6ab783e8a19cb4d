import type { ChatUser } from '@/services/messaging/view-models';

import { useMessagingState } from './use-messaging';

/** Returns a user whom a loaded message mentions, former members included. */
export function useChatUser(userId: string): ChatUser | null {
  return useMessagingState(({ users }) => users[userId] ?? null);
}
