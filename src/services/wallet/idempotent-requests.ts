import { ApiError } from '@/services/api/api-error';
import type { JsonStore } from '@/services/storage/json-store';
import { logError } from '@/utils/log-error';

const STORAGE_KEY = 'idempotency-keys';

/** After this time, a request with the same fingerprint is a new payment. */
const KEY_LIFETIME_MS = 24 * 60 * 60 * 1000;

interface StoredKey {
  fingerprint: string;
  idempotencyKey: string;
  expiresAtMs: number;
}

export interface IdempotentResponse<Result> {
  result: Result;
  /** Whether the key came from an earlier attempt, which the server may have applied. */
  isRetry: boolean;
}

/** `fingerprintFields` holds the values that make two attempts the same payment. */
export type SendIdempotentRequest = <Result>(
  fingerprintFields: unknown[],
  sendRequest: (idempotencyKey: string) => Promise<Result>,
) => Promise<IdempotentResponse<Result>>;

/** `unauthorized` is raised before the server reads the key, so it says nothing about an earlier attempt. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !error.isTransient &&
    error.code !== 'unauthorized'
  );
}

/** Stores each key before its request is sent, and reuses it until the outcome is known. */
export async function createIdempotentRequestSender(
  storage: JsonStore,
): Promise<SendIdempotentRequest> {
  let storedKeys = (await storage.get<StoredKey[]>(STORAGE_KEY)) ?? [];

  async function removeKey(storedKey: StoredKey): Promise<void> {
    storedKeys = storedKeys.filter((key) => key !== storedKey);

    // The outcome of the request must reach the user even if this write fails.
    await storage.set(STORAGE_KEY, storedKeys).catch((error: unknown) => {
      logError(`Could not update "${STORAGE_KEY}"`, error);
    });
  }

  return async (fingerprintFields, sendRequest) => {
    const fingerprint = JSON.stringify(fingerprintFields);
    storedKeys = storedKeys.filter((key) => key.expiresAtMs > Date.now());

    const earlierKey = storedKeys.find(
      (key) => key.fingerprint === fingerprint,
    );
    const storedKey = earlierKey ?? {
      fingerprint,
      idempotencyKey: crypto.randomUUID(),
      expiresAtMs: Date.now() + KEY_LIFETIME_MS,
    };

    if (!earlierKey) {
      storedKeys = [...storedKeys, storedKey];
    }
    await storage.set(STORAGE_KEY, storedKeys);

    try {
      const result = await sendRequest(storedKey.idempotencyKey);
      await removeKey(storedKey);

      return { result, isRetry: earlierKey !== undefined };
    } catch (error) {
      if (isRefusal(error)) {
        await removeKey(storedKey);
      }
      throw error;
    }
  };
}
