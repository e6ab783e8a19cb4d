import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../key-value-store';

export const nativeKeyValueStore: KeyValueStore = {
  async getMany(keys) {
    if (keys.length === 0) {
      return [];
    }
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  setMany: (entries) => AsyncStorage.multiSet(entries),
  async removeMany(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
  listKeys: () => AsyncStorage.getAllKeys(),
};
