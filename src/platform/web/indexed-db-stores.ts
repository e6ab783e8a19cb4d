import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys as getKeys,
  set,
  setMany,
} from 'idb-keyval';

import type { DeviceKeys } from '@/crypto/device-keys';

import type { DeviceKeyStore } from '../device-key-store';
import type { KeyValueStore } from '../key-value-store';
import type { SecureStore } from '../secure-store';

const OBJECT_STORE_NAME = 'values';

export function createWebKeyValueStore(databaseName: string): KeyValueStore {
  const store = createStore(databaseName, OBJECT_STORE_NAME);

  return {
    async getMany(keys) {
      const values = await getMany<string | undefined>(keys, store);
      return values.map((value) => value ?? null);
    },
    setMany: (entries) => setMany(entries, store),
    removeMany: (keys) => delMany(keys, store),
    listKeys: () => getKeys<string>(store),
  };
}

/** A browser has no keychain: these values are protected by the origin alone. */
export function createWebSecureStore(): SecureStore {
  const store = createStore('ciranda-secrets', OBJECT_STORE_NAME);

  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
  };
}

/** IndexedDB stores `CryptoKey` objects, so scripts never see the private key bytes. */
export function createWebDeviceKeyStore(): DeviceKeyStore {
  const store = createStore('ciranda-device-keys', OBJECT_STORE_NAME);

  return {
    requiresExtractableKeys: false,
    load: async (userId) => (await get<DeviceKeys>(userId, store)) ?? null,
    save: (userId, keys) => set(userId, keys, store),
    remove: (userId) => del(userId, store),
  };
}
