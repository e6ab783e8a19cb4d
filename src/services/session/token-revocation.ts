import type { SecureStore } from '@/platform/secure-store';
import { hasErrorCode, isTransientError } from '@/services/api/api-error';
import type { ApiClient } from '@/services/api/client';
import { logError } from '@/utils/log-error';
import { createTaskQueue } from '@/utils/task-queue';

const PENDING_TOKENS_KEY = 'tokens-to-revoke';

/** Keeps the list within the size limit of a secure store value. */
const MAX_PENDING_TOKEN_COUNT = 10;

/**
 * Tells the server about sign-outs, including those made offline. Until it
 * knows, it keeps sending the account's push notifications to this device.
 */
export interface TokenRevocation {
  addToken(token: string): Promise<void>;
  /** Never rejects. A token that the server could not be told about stays pending. */
  revokePendingTokens(): Promise<void>;
}

export function createTokenRevocation(
  secureStore: SecureStore,
  publicApi: ApiClient,
): TokenRevocation {
  const enqueueTask = createTaskQueue();

  async function loadTokens(): Promise<string[]> {
    try {
      return JSON.parse((await secureStore.get(PENDING_TOKENS_KEY)) ?? '[]');
    } catch (error) {
      logError('The tokens to revoke are unreadable', error);
      return [];
    }
  }

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return enqueueTask(async () => {
      const tokens = update(await loadTokens()).slice(-MAX_PENDING_TOKEN_COUNT);
      await secureStore.set(PENDING_TOKENS_KEY, JSON.stringify(tokens));
    });
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await publicApi.POST('/auth/signout', {
        headers: { Authorization: `Bearer ${token}` },
      });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    }
    await updateTokens((tokens) => tokens.filter((other) => other !== token));
  }

  return {
    addToken: (token) => updateTokens((tokens) => [...tokens, token]),
    async revokePendingTokens() {
      try {
        const tokens = await enqueueTask(loadTokens);
        await Promise.all(tokens.map(revokeToken));
      } catch (error) {
        if (!isTransientError(error)) {
          logError('Could not revoke a session token', error);
        }
      }
    },
  };
}
