import {
  type DeviceKeys,
  exportDeviceKeys,
  importDeviceKeys,
} from '@/crypto/device-keys';

import type { SecureStore } from './secure-store';

/** Holds this device's key pairs, one set per account. */
export interface DeviceKeyStore {
  /** Whether `save` has to export the private keys. */
  requiresExtractableKeys: boolean;
  load(userId: string): Promise<DeviceKeys | null>;
  save(userId: string, keys: DeviceKeys): Promise<void>;
  remove(userId: string): Promise<void>;
}

function getSecureStoreKey(userId: string): string {
  return `device-keys.${userId}`;
}

export function createSecureDeviceKeyStore(
  secureStore: SecureStore,
): DeviceKeyStore {
  return {
    requiresExtractableKeys: true,
    async load(userId) {
      const json = await secureStore.get(getSecureStoreKey(userId));
      return json === null ? null : importDeviceKeys(JSON.parse(json));
    },
    async save(userId, keys) {
      const json = JSON.stringify(await exportDeviceKeys(keys));
      await secureStore.set(getSecureStoreKey(userId), json);
    },
    remove: (userId) => secureStore.remove(getSecureStoreKey(userId)),
  };
}
