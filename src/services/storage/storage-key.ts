import { decodeBase64, encodeBase64 } from '@/crypto/encoding';
import { generateKeyBytes, importSymmetricKey } from '@/crypto/symmetric';
import type { SecureStore } from '@/platform/secure-store';

function getSecureStoreKey(userId: string): string {
  return `storage-key.${userId}`;
}

/** Loads the key that encrypts the account's local data. Rejects if it is missing or unreadable. */
export async function loadStorageKey(
  secureStore: SecureStore,
  userId: string,
): Promise<CryptoKey> {
  const encodedKey = await secureStore.get(getSecureStoreKey(userId));
  if (encodedKey === null) {
    throw new Error(`The secure store has no storage key for user ${userId}`);
  }
  return importSymmetricKey(decodeBase64(encodedKey));
}

export function createStorageKey(
  secureStore: SecureStore,
  userId: string,
): Promise<void> {
  const encodedKey = encodeBase64(generateKeyBytes());
  return secureStore.set(getSecureStoreKey(userId), encodedKey);
}

export function removeStorageKey(
  secureStore: SecureStore,
  userId: string,
): Promise<void> {
  return secureStore.remove(getSecureStoreKey(userId));
}
