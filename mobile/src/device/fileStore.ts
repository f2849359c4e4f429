import { Directory, File, Paths } from 'expo-file-system';

import type { KeyValueStore } from './keyValueStore';

/** Unencrypted storage with one file for each key. */
export type FileStore = KeyValueStore;

// A key may contain slashes. `~` replaces them because a file URI would decode `%2F`.
const toFileName = (key: string): string => key.replaceAll('/', '~');
const toKey = (fileName: string): string => fileName.replaceAll('~', '/');

/** Operations on one key must not overlap. */
export function createFileStore(directoryName: string): FileStore {
  const getDirectory = (): Directory => new Directory(Paths.document, directoryName);
  const getFile = (key: string): File => new File(getDirectory(), toFileName(key));
  return {
    async getItem(key) {
      const file = getFile(key);
      return file.exists ? file.text() : null;
    },
    async setItem(key, value) {
      // Written elsewhere first, so that a failed or interrupted write keeps the previous value.
      const temporaryFile = new File(Paths.cache, directoryName, toFileName(key));
      temporaryFile.create({ intermediates: true, overwrite: true });
      await temporaryFile.write(value);
      getDirectory().create({ intermediates: true, idempotent: true });
      await temporaryFile.move(getFile(key), { overwrite: true });
    },
    async removeItem(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
    },
    async getAllKeys() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map(({ name }) => toKey(name)) : [];
    },
  };
}

export const nativeFileStore = createFileStore('store');
