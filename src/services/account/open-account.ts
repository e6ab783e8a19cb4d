import { createApiClient } from '@/services/api/client';
import type { AppEnvironment } from '@/services/app-environment';
import { createQueryClient } from '@/services/query/query-client';
import {
  persistQueries,
  restoreQueries,
} from '@/services/query/query-persistence';
import { openAccountStores } from '@/services/storage/account-stores';
import { logError } from '@/utils/log-error';

import type { Cleanup, SessionCredentials } from './account-context';
import { type AccountServices, startAccountServices } from './account-services';

export interface OpenAccount {
  services: AccountServices;
  close(options: { isSigningOut: boolean }): Promise<void>;
}

/** Runs `cleanups` in reverse order of registration. One failure does not skip the others. */
async function runCleanups(cleanups: Cleanup[]): Promise<void> {
  for (const cleanup of [...cleanups].reverse()) {
    try {
      await cleanup();
    } catch (error) {
      logError('An account cleanup failed', error);
    }
  }
}

/** Builds an account's clients and stores, starts its services and connects its socket. */
export async function openAccount(
  { platform, apiUrl, transport }: AppEnvironment,
  credentials: SessionCredentials,
  onUnauthorized: () => void,
): Promise<OpenAccount> {
  const { token, userId } = credentials;
  const stores = await openAccountStores(platform, userId);
  const queryClient = createQueryClient();
  await restoreQueries(queryClient, stores.cache);

  const connection = { apiUrl, token, onUnauthorized };
  const api = createApiClient({ ...connection, fetch: transport.fetch });
  const socket = transport.createSocketConnection({ ...connection, platform });
  socket.onResynchronize(() => void queryClient.invalidateQueries());

  const signOutCleanups: Cleanup[] = [];
  const stopCleanups: Cleanup[] = [
    stores.close,
    () => queryClient.clear(),
    persistQueries(queryClient, stores.cache),
    socket.close,
  ];

  async function close({ isSigningOut = false } = {}): Promise<void> {
    await runCleanups(stopCleanups);
    if (isSigningOut) {
      await runCleanups(signOutCleanups);
    }
  }

  try {
    const services = await startAccountServices({
      ...credentials,
      platform,
      apiUrl,
      api,
      fetch: transport.fetch,
      socket,
      queryClient,
      cache: stores.cache,
      storage: stores.storage,
      onStop: (cleanup) => stopCleanups.push(cleanup),
      onSignOut: (cleanup) => signOutCleanups.push(cleanup),
    });
    socket.connect();
    return { services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
