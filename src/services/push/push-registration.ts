import type { AccountContext } from '@/services/account/account-context';
import { isTransientError } from '@/services/api/api-error';
import { logError } from '@/utils/log-error';
import { createTaskQueue } from '@/utils/task-queue';

const HAS_PROMPTED_KEY = 'push/has-prompted';

export interface PushRegistration {
  /** Shows the system prompt once per account, and registers the token. Never rejects. */
  requestPermission(): Promise<void>;
}

/** Keeps the server's copy of this device's push token current. */
export function startPushRegistration({
  api,
  onStop,
  platform: { notifications, permissions },
  socket,
  storage,
}: AccountContext): PushRegistration {
  const enqueueTask = createTaskQueue();
  let registeredToken: string | null = null;

  async function registerToken(changedToken?: string): Promise<void> {
    if ((await permissions.getStatus('notifications')) !== 'granted') {
      return;
    }
    // Reading the token fires the change listener, so a change must not read it again.
    const pushToken = changedToken ?? (await notifications.getPushToken());
    if (pushToken !== null && pushToken !== registeredToken) {
      await api.PUT('/me/push-token', { body: { pushToken } });
      registeredToken = pushToken;
    }
  }

  async function promptOnce(): Promise<void> {
    const status = await permissions.getStatus('notifications');
    // Android still reports `undetermined` after the first refusal.
    if (status === 'undetermined' && !(await storage.get(HAS_PROMPTED_KEY))) {
      await storage.set(HAS_PROMPTED_KEY, true);
      await permissions.request('notifications');
      await registerToken();
    }
  }

  function runTask(task: () => Promise<void>): Promise<void> {
    return enqueueTask(task).catch((error: unknown) => {
      // The next resynchronize signal repeats the registration.
      if (!isTransientError(error)) {
        logError('Could not register for push notifications', error);
      }
    });
  }

  onStop(socket.onResynchronize(() => runTask(() => registerToken())));
  onStop(
    notifications.onPushTokenChange((pushToken) =>
      runTask(() => registerToken(pushToken)),
    ),
  );

  return { requestPermission: () => runTask(promptOnce) };
}
