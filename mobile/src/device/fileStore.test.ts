import { File } from 'expo-file-system';

import { nativeFileStore } from './fileStore';

const KEY = 'account/1/photo/2/3';

afterEach(() => nativeFileStore.removeItem(KEY));

test('lists and reads a key that contains slashes', async () => {
  await nativeFileStore.setItem(KEY, 'ciphertext');

  expect(await nativeFileStore.getAllKeys()).toEqual([KEY]);
  expect(await nativeFileStore.getItem(KEY)).toBe('ciphertext');
});

test('a removed key reads as null', async () => {
  await nativeFileStore.setItem(KEY, 'ciphertext');

  await nativeFileStore.removeItem(KEY);

  expect(await nativeFileStore.getItem(KEY)).toBeNull();
});

test('a second write replaces the value', async () => {
  await nativeFileStore.setItem(KEY, 'first');

  await nativeFileStore.setItem(KEY, 'second');

  expect(await nativeFileStore.getItem(KEY)).toBe('second');
});

test('a failed write keeps the previous value', async () => {
  await nativeFileStore.setItem(KEY, 'first');
  jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('No space left on device'));

  await expect(nativeFileStore.setItem(KEY, 'second')).rejects.toThrow('No space left');

  expect(await nativeFileStore.getItem(KEY)).toBe('first');
});
