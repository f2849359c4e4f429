import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_INLINE_VALUE_LENGTH, nativeKeyValueStore as store } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const KEY = 'account/1/query/2';
const VALUES = { small: 'ciphertext', large: 'c'.repeat(MAX_INLINE_VALUE_LENGTH + 1) };

afterEach(() => store.removeItem(KEY));

test('a large value takes no space in AsyncStorage', async () => {
  await store.setItem(KEY, VALUES.large);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each([
  ['small', 'large'],
  ['large', 'small'],
] as const)('a %s value is replaced by a %s one', async (firstSize, secondSize) => {
  await store.setItem(KEY, VALUES[firstSize]);

  await store.setItem(KEY, VALUES[secondSize]);

  expect(await store.getItem(KEY)).toBe(VALUES[secondSize]);
  expect(await store.getAllKeys()).toEqual([KEY]);
});

test.each(['small', 'large'] as const)('a %s value can be removed', async (size) => {
  await store.setItem(KEY, VALUES[size]);

  await store.removeItem(KEY);

  expect(await store.getItem(KEY)).toBeNull();
  expect(await store.getAllKeys()).toEqual([]);
});
