import type { KeyValueStore } from '@/platform/key-value-store';
import type { SecureStore } from '@/platform/secure-store';

// The limits of AsyncStorage on Android and of expo-secure-store.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;
const MAX_SECRET_BYTES = 2048;

interface Inspectable {
  values: Map<string, string>;
}

function sumSizes(values: Map<string, string>): number {
  return [...values].reduce(
    (total, [key, value]) => total + key.length + value.length,
    0,
  );
}

export function createMemoryKeyValueStore(): KeyValueStore & Inspectable {
  const values = new Map<string, string>();

  return {
    values,
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    async setMany(entries) {
      if (entries.some(([, value]) => value.length > MAX_VALUE_BYTES)) {
        throw new Error(`A value exceeds ${MAX_VALUE_BYTES} bytes`);
      }
      if (sumSizes(new Map([...values, ...entries])) > MAX_TOTAL_BYTES) {
        throw new Error(`The store would exceed ${MAX_TOTAL_BYTES} bytes`);
      }
      entries.forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach((key) => values.delete(key));
    },
    listKeys: async () => [...values.keys()],
  };
}

export interface MemorySecureStore extends SecureStore, Inspectable {
  /** Makes each existing value unreadable until it is overwritten, as a lost keystore key does. */
  corruptValues(): void;
}

export function createMemorySecureStore(): MemorySecureStore {
  const values = new Map<string, string>();
  let corruptedKeys = new Set<string>();

  return {
    values,
    async get(key) {
      if (corruptedKeys.has(key)) {
        throw new Error(`Could not decrypt the value of "${key}"`);
      }
      return values.get(key) ?? null;
    },
    async set(key, value) {
      if (!/^[\w.-]+$/.test(key) || value.length > MAX_SECRET_BYTES) {
        throw new Error(`Invalid key or oversized value for "${key}"`);
      }
      corruptedKeys.delete(key);
      values.set(key, value);
    },
    async remove(key) {
      corruptedKeys.delete(key);
      values.delete(key);
    },
    corruptValues() {
      corruptedKeys = new Set(values.keys());
    },
  };
}
