import AsyncStorage from '@react-native-async-storage/async-storage';

/** Unencrypted storage. User data goes through AccountStorage, which encrypts it first. */
export type KeyValueStore = Pick<
  typeof AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
>;

export const nativeKeyValueStore: KeyValueStore = AsyncStorage;
