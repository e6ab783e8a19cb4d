import { decryptText, encryptText } from '@/crypto/symmetric';
import type { Platform } from '@/platform/platform';
import { logError } from '@/utils/log-error';
import { createTaskQueue } from '@/utils/task-queue';

import { evictDownTo, writeWithinLimit } from './bounded-store';
import {
  type ChunkedStore,
  clearNamespace,
  openChunkedStore,
} from './chunked-store';
import type { JsonStore } from './json-store';
import {
  createStorageKey,
  loadStorageKey,
  removeStorageKey,
} from './storage-key';

/** AsyncStorage on Android holds 6 MB. The remainder is left for durable data. */
export const MAX_CACHE_BYTES = 4 * 1024 * 1024;

const CACHE_NAMESPACE = 'cache';

type StoragePlatform = Pick<Platform, 'keyValueStore' | 'secureStore'>;

export interface AccountStores {
  cache: JsonStore;
  storage: JsonStore;
  /** Finishes the pending operations. No later write reaches the device. */
  close(): Promise<void>;
}

function getDurableNamespace(userId: string): string {
  return `durable/${userId}`;
}

/** Removes the cache of every account. */
export function clearCaches({ keyValueStore }: StoragePlatform): Promise<void> {
  return clearNamespace(keyValueStore, CACHE_NAMESPACE);
}

/** Removes the account's durable data and the key that encrypts it. */
export async function deleteAccountStores(
  { keyValueStore, secureStore }: StoragePlatform,
  userId: string,
): Promise<void> {
  await removeStorageKey(secureStore, userId);
  await clearNamespace(keyValueStore, getDurableNamespace(userId));
}

/** Readies the stores for a new session. Durable data is kept if its key is still readable. */
export async function prepareAccountStores(
  platform: StoragePlatform,
  userId: string,
): Promise<void> {
  await clearCaches(platform);
  try {
    await loadStorageKey(platform.secureStore, userId);
  } catch {
    // Expected at an account's first sign-in on this device.
    await deleteAccountStores(platform, userId);
    await createStorageKey(platform.secureStore, userId);
  }
}

export async function openAccountStores(
  { keyValueStore, secureStore }: StoragePlatform,
  userId: string,
): Promise<AccountStores> {
  const [storageKey, cacheStore, durableStore] = await Promise.all([
    loadStorageKey(secureStore, userId),
    openChunkedStore(keyValueStore, `${CACHE_NAMESPACE}/${userId}`),
    openChunkedStore(keyValueStore, getDurableNamespace(userId)),
  ]);
  const enqueueTask = createTaskQueue();
  let isOpen = true;

  async function writeCached(key: string, json: string): Promise<void> {
    if (!isOpen) {
      return;
    }
    try {
      const text = await encryptText(storageKey, json);
      await writeWithinLimit(cacheStore, key, text, MAX_CACHE_BYTES);
    } catch (error) {
      logError(`Could not cache "${key}"`, error);
    }
  }

  async function writeDurable(key: string, json: string): Promise<void> {
    if (!isOpen) {
      throw new Error(`Cannot write "${key}": the account's stores are closed`);
    }
    const text = await encryptText(storageKey, json);
    try {
      await durableStore.write(key, text);
    } catch {
      // The device's storage is probably full, and cached data can be fetched again.
      await evictDownTo(cacheStore, 0);
      await durableStore.write(key, text);
    }
  }

  async function readValue<Value>(
    store: ChunkedStore,
    key: string,
  ): Promise<Value | null> {
    const text = await store.read(key);
    try {
      return text === null
        ? null
        : JSON.parse(await decryptText(storageKey, text));
    } catch (error) {
      logError(`Could not decrypt "${key}"`, error);
      return null;
    }
  }

  function createJsonStore(
    store: ChunkedStore,
    writeJson: (key: string, json: string) => Promise<void>,
  ): JsonStore {
    return {
      get: (key) => enqueueTask(() => readValue(store, key)),
      set(key, value) {
        const json = JSON.stringify(value ?? null);
        return enqueueTask(() => writeJson(key, json));
      },
      remove: (key) =>
        enqueueTask(async () => {
          if (isOpen) {
            await store.remove(key);
          }
        }),
      listKeys: (prefix) =>
        enqueueTask(async () =>
          [...store.lengthsByKey.keys()].filter((key) =>
            key.startsWith(prefix),
          ),
        ),
    };
  }

  return {
    cache: createJsonStore(cacheStore, writeCached),
    storage: createJsonStore(durableStore, writeDurable),
    close: () =>
      enqueueTask(async () => {
        isOpen = false;
      }),
  };
}
