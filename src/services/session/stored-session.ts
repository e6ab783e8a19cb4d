import type { Platform } from '@/platform/platform';
import type { SessionCredentials } from '@/services/account/account-context';

type StoredSession = Omit<SessionCredentials, 'deviceKeys'>;

const SESSION_KEY = 'session';

/**
 * Set in the key-value store while signed in. The iOS keychain outlives an
 * uninstall and this marker does not, so a session without it is left over.
 */
const MARKER_KEY = 'has-session';

export async function saveSession(
  { keyValueStore, secureStore }: Platform,
  { token, userId, deviceId }: SessionCredentials,
): Promise<void> {
  const session: StoredSession = { token, userId, deviceId };
  await secureStore.set(SESSION_KEY, JSON.stringify(session));
  await keyValueStore.setMany([[MARKER_KEY, 'true']]);
}

export async function removeSession({
  keyValueStore,
  secureStore,
}: Platform): Promise<void> {
  await keyValueStore.removeMany([MARKER_KEY]);
  await secureStore.remove(SESSION_KEY);
}

/** Returns the token of a session that this installation did not finish with, if any. */
export async function loadLeftoverToken({
  secureStore,
}: Platform): Promise<string | null> {
  const json = await secureStore.get(SESSION_KEY);
  const session: StoredSession | null = JSON.parse(json ?? 'null');
  return session?.token ?? null;
}

/** Resolves to `null` when signed out. Rejects when the session or its keys are unreadable. */
export async function loadSession({
  deviceKeyStore,
  keyValueStore,
  secureStore,
}: Platform): Promise<SessionCredentials | null> {
  const [marker] = await keyValueStore.getMany([MARKER_KEY]);
  if (!marker) {
    return null;
  }

  const json = await secureStore.get(SESSION_KEY);
  if (json === null) {
    throw new Error('The secure store has lost the session');
  }
  const session: StoredSession = JSON.parse(json);

  const deviceKeys = await deviceKeyStore.load(session.userId);
  if (deviceKeys === null) {
    throw new Error(`No device keys are stored for user ${session.userId}`);
  }
  return { ...session, deviceKeys };
}
