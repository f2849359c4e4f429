import type { CryptoService } from '@/device/crypto';
import type { FileStore } from '@/device/fileStore';
import type { KeyValueStore } from '@/device/keyValueStore';
import type { SecureStore } from '@/device/secureStore';

/** Encrypted binary values. */
interface ByteStorage {
  /** Resolves to undefined for an absent value, and rejects for an unreadable one. */
  read(name: string): Promise<Uint8Array | undefined>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  listNames(namePrefix: string): Promise<string[]>;
}

/** One account's JSON values, encrypted. Names are not encrypted, so they hold no user content. */
export interface AccountStorage {
  /** For large values, such as photos. */
  files: ByteStorage;
  /** Resolves to undefined for an absent value, and rejects for an unreadable or invalid one. */
  read<Value>(name: string, schema: { parse(data: unknown): Value }): Promise<Value | undefined>;
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  listNames(namePrefix: string): Promise<string[]>;
  /** Deletes the key and every value. Later writes are ignored. */
  erase(): Promise<void>;
}

interface StorageServices {
  crypto: CryptoService;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
}

const getKeyName = (userId: string) => `key.${userId}`;
const getPrefix = (userId: string) => `account/${userId}/`;

async function listKeys(store: KeyValueStore, prefix: string): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function eraseAccountStorage(
  services: StorageServices,
  userId: string,
): Promise<void> {
  const eraseValues = async (store: KeyValueStore) =>
    Promise.all((await listKeys(store, getPrefix(userId))).map((key) => store.removeItem(key)));
  await Promise.all([
    services.secureStore.removeItem(getKeyName(userId)),
    eraseValues(services.keyValueStore),
    eraseValues(services.fileStore),
  ]);
}

/** Returns null when the account's key is missing or unreadable, after erasing its values. */
export async function openAccountStorage(
  services: StorageServices,
  userId: string,
): Promise<AccountStorage | null> {
  const encodedKey = await services.secureStore.getItem(getKeyName(userId)).catch(() => null);
  if (encodedKey) return buildStorage(services, userId, encodedKey);
  await eraseAccountStorage(services, userId);
  return null;
}

export async function createAccountStorage(
  services: StorageServices,
  userId: string,
): Promise<AccountStorage> {
  const encodedKey = await services.crypto.generateKey();
  await services.secureStore.setItem(getKeyName(userId), encodedKey);
  return buildStorage(services, userId, encodedKey);
}

async function buildStorage(
  services: StorageServices,
  userId: string,
  encodedKey: string,
): Promise<AccountStorage> {
  const cipher = await services.crypto.createCipher(encodedKey);
  const prefix = getPrefix(userId);
  const lastOperations = new Map<string, Promise<unknown>>();
  let isErased = false;

  /** Encryption is asynchronous, so unserialized writes to one name could complete out of order. */
  function runInOrder<Result>(name: string, operation: () => Promise<Result>): Promise<Result> {
    const result = (lastOperations.get(name) ?? Promise.resolve()).then(operation);
    // The result is discarded here, so that the map retains no decrypted value.
    lastOperations.set(
      name,
      Promise.allSettled([result]).then(() => undefined),
    );
    return result;
  }

  const createByteStorage = (store: KeyValueStore): ByteStorage => ({
    read: (name) =>
      runInOrder(name, async () => {
        const ciphertext = await store.getItem(prefix + name);
        return ciphertext === null ? undefined : cipher.decrypt(ciphertext);
      }),
    write: (name, bytes) =>
      runInOrder(name, async () => {
        if (!isErased) await store.setItem(prefix + name, await cipher.encrypt(bytes));
      }),
    remove: (name) => runInOrder(name, () => store.removeItem(prefix + name)),
    listNames: async (namePrefix) =>
      (await listKeys(store, prefix + namePrefix)).map((key) => key.slice(prefix.length)),
  });
  const values = createByteStorage(services.keyValueStore);

  return {
    files: createByteStorage(services.fileStore),
    async read(name, schema) {
      const bytes = await values.read(name);
      return bytes && schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    },
    write: (name, value) => values.write(name, new TextEncoder().encode(JSON.stringify(value))),
    remove: values.remove,
    listNames: values.listNames,
    async erase() {
      isErased = true;
      await Promise.all(lastOperations.values());
      await eraseAccountStorage(services, userId);
    },
  };
}
