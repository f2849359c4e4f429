import { Directory, File, Paths } from 'expo-file-system';

import type { KeyValueStore } from './keyValueStore';

/** Unencrypted storage for values too large for AsyncStorage, which holds 6 MB on Android. */
export type FileStore = KeyValueStore;

const getDirectory = (): Directory => new Directory(Paths.document, 'store');
// A key may contain slashes. `~` replaces them because a file URI would decode `%2F`.
const getFile = (key: string): File => new File(getDirectory(), key.replaceAll('/', '~'));

export const nativeFileStore: FileStore = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    const file = getFile(key);
    file.create({ intermediates: true, overwrite: true });
    await file.write(value);
  },
  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
  async getAllKeys() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name.replaceAll('~', '/')) : [];
  },
};
