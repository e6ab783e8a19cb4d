import { unwrapResponse } from '@/services/api/client';
import { storeUsers } from '@/state/messaging-store';

import { reportBackgroundError } from './background-errors';
import type { MessagingContext } from './messaging-context';

const NOTIFY_INTERVAL_MS = 3000;
const DISPLAY_DURATION_MS = 5000;

export type NotifyTyping = (conversationId: string) => void;

/** Shows a user as typing for five seconds, or until their message arrives. */
export function trackTypingUsers({
  api,
  socket,
  store,
  onStop,
}: MessagingContext): void {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function setTyping(
    conversationId: string,
    userId: string,
    isTyping: boolean,
  ): void {
    const timerKey = `${conversationId}:${userId}`;
    clearTimeout(timers.get(timerKey));
    timers.delete(timerKey);
    if (isTyping) {
      const clearTyping = (): void => setTyping(conversationId, userId, false);
      timers.set(timerKey, setTimeout(clearTyping, DISPLAY_DURATION_MS));
    }

    const { typingUserIds } = store.getState();
    const currentIds = typingUserIds[conversationId] ?? [];
    if (currentIds.includes(userId) !== isTyping) {
      const userIds = isTyping
        ? [...currentIds, userId]
        : currentIds.filter((id) => id !== userId);
      store.setState({
        typingUserIds: { ...typingUserIds, [conversationId]: userIds },
      });
    }
  }

  async function loadUnknownUser(userId: string): Promise<void> {
    if (!store.getState().users[userId]) {
      const request = api.GET('/users/{userId}', {
        params: { path: { userId } },
      });
      storeUsers(store, [await unwrapResponse(request)]);
    }
  }

  const subscriptions = [
    socket.on('conversation:typing', ({ conversationId, userId }) => {
      setTyping(conversationId, userId, true);
      loadUnknownUser(userId).catch(reportBackgroundError);
    }),
    socket.on('message:new', ({ conversationId, senderId }) =>
      setTyping(conversationId, senderId, false),
    ),
  ];
  onStop(() => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    timers.forEach((timer) => clearTimeout(timer));
  });
}

/** The returned function can be called on every keystroke. */
export function createTypingNotifier({
  socket,
}: MessagingContext): NotifyTyping {
  const notifiedAtMs = new Map<string, number>();

  return (conversationId) => {
    const nowMs = performance.now();
    const elapsedMs = nowMs - (notifiedAtMs.get(conversationId) ?? -Infinity);
    if (elapsedMs >= NOTIFY_INTERVAL_MS) {
      notifiedAtMs.set(conversationId, nowMs);
      socket
        .emitWithAck('conversation:typing', { conversationId })
        .catch(reportBackgroundError);
    }
  };
}
