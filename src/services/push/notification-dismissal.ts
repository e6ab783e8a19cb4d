import type { NotificationData } from '@/platform/notifications';
import type { AccountContext } from '@/services/account/account-context';
import type { MessagingState, MessagingStore } from '@/state/messaging-store';
import { logError } from '@/utils/log-error';

function listNewlyReadIds(
  { conversations }: MessagingState,
  { conversations: previousConversations }: MessagingState,
): string[] {
  if (conversations === previousConversations) {
    return [];
  }

  return Object.values(conversations)
    .filter(({ id, unreadCount, lastReadSequenceNumber }) => {
      const previousNumber = previousConversations[id]?.lastReadSequenceNumber;
      return unreadCount === 0 && lastReadSequenceNumber !== previousNumber;
    })
    .map(({ id }) => id);
}

/** Dismisses a chat's notifications once it is read on any device, and all of them at sign-out. */
export function startNotificationDismissal(
  { platform, onSignOut, onStop }: AccountContext,
  store: MessagingStore,
): void {
  function dismissForChats(conversationIds: string[]): void {
    const isForReadChat = ({ type, conversationId }: NotificationData) =>
      type === 'message' && conversationIds.some((id) => id === conversationId);

    platform.notifications
      .dismiss(isForReadChat)
      .catch((error) => logError('Could not dismiss notifications', error));
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    const conversationIds = listNewlyReadIds(state, previousState);
    if (conversationIds.length > 0) {
      dismissForChats(conversationIds);
    }
  });

  onStop(unsubscribe);
  onSignOut(() => platform.notifications.dismiss(() => true));
}
