import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFileStore } from './fileStore';

/** Unencrypted storage. User data goes through AccountStorage, which encrypts it first. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/**
 * Longer values are stored as files. On Android, AsyncStorage holds 6 MB in all and cannot read a
 * value above 2 MB, so saved plans would otherwise leave no space for the edit queue.
 */
export const MAX_INLINE_VALUE_LENGTH = 16_000;

const largeValueStore = createFileStore('values');

// An interrupted write can leave a key in both stores. The copy in AsyncStorage then applies.
export const nativeKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await AsyncStorage.getItem(key)) ?? largeValueStore.getItem(key),
  async setItem(key, value) {
    const [targetStore, otherStore] =
      value.length > MAX_INLINE_VALUE_LENGTH
        ? [largeValueStore, AsyncStorage]
        : [AsyncStorage, largeValueStore];
    await targetStore.setItem(key, value);
    await otherStore.removeItem(key);
  },
  async removeItem(key) {
    await largeValueStore.removeItem(key);
    await AsyncStorage.removeItem(key);
  },
  async getAllKeys() {
    const keyLists = await Promise.all([AsyncStorage.getAllKeys(), largeValueStore.getAllKeys()]);
    return [...new Set(keyLists.flat())];
  },
};
