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
