import { ApiError } from '@/services/api/api-error';
import type { JsonStore } from '@/services/storage/json-store';
import { logError } from '@/utils/log-error';

const STORAGE_KEY = 'idempotency-keys';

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

/**
 * Stores each key before its request is sent, and reuses it until the outcome is known. A key has
 * no expiry, because the server may have applied its request however long ago that was.
 */
export async function createIdempotentRequestSender(
  storage: JsonStore,
): Promise<SendIdempotentRequest> {
  const keysByFingerprint = new Map(
    await storage.get<[string, string][]>(STORAGE_KEY),
  );

  function saveKeys(): Promise<void> {
    return storage.set(STORAGE_KEY, [...keysByFingerprint]);
  }

  async function removeKey(fingerprint: string): Promise<void> {
    keysByFingerprint.delete(fingerprint);

    // The outcome of the request must reach the user even if this write fails.
    await saveKeys().catch((error: unknown) => {
      logError(`Could not update "${STORAGE_KEY}"`, error);
    });
  }

  return async (fingerprintFields, sendRequest) => {
    const fingerprint = JSON.stringify(fingerprintFields);
    const earlierKey = keysByFingerprint.get(fingerprint);
    const idempotencyKey = earlierKey ?? crypto.randomUUID();

    keysByFingerprint.set(fingerprint, idempotencyKey);
    await saveKeys();

    try {
      const result = await sendRequest(idempotencyKey);
      await removeKey(fingerprint);

      return { result, isRetry: earlierKey !== undefined };
    } catch (error) {
      if (isRefusal(error)) {
        await removeKey(fingerprint);
      }
      throw error;
    }
  };
}
