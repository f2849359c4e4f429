import type { Cipher, CryptoService } from '@/device/crypto';
import type { KeyValueStore } from '@/device/keyValueStore';
import type { SecureStore } from '@/device/secureStore';

/** One account's JSON values, encrypted. Names are not encrypted, so they hold no user content. */
export interface AccountStorage {
  cipher: Cipher;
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
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
}

const getKeyName = (userId: string) => `key.${userId}`;
const getPrefix = (userId: string) => `account/${userId}/`;

async function eraseAccount({ keyValueStore, secureStore }: StorageServices, userId: string) {
  const keys = (await keyValueStore.getAllKeys()).filter((key) =>
    key.startsWith(getPrefix(userId)),
  );
  await Promise.all([
    secureStore.removeItem(getKeyName(userId)),
    ...keys.map((key) => keyValueStore.removeItem(key)),
  ]);
}

/** Returns null when the account's key is missing or unreadable, after erasing its values. */
export async function openAccountStorage(
  services: StorageServices,
  userId: string,
): Promise<AccountStorage | null> {
  const encodedKey = await services.secureStore.getItem(getKeyName(userId)).catch(() => null);
  if (encodedKey) return buildStorage(services, userId, encodedKey);
  await eraseAccount(services, userId);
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
  const { keyValueStore } = services;
  const cipher = await services.crypto.createCipher(encodedKey);
  const prefix = getPrefix(userId);
  const lastOperations = new Map<string, Promise<unknown>>();
  let isErased = false;

  /** Encryption is asynchronous, so unserialized writes to one name could complete out of order. */
  function runInOrder<Result>(name: string, operation: () => Promise<Result>): Promise<Result> {
    const result = (lastOperations.get(name) ?? Promise.resolve()).then(operation);
    lastOperations.set(name, Promise.allSettled([result]));
    return result;
  }

  return {
    cipher,
    read: (name, schema) =>
      runInOrder(name, async () => {
        const ciphertext = await keyValueStore.getItem(prefix + name);
        if (ciphertext === null) return undefined;
        const json = new TextDecoder().decode(await cipher.decrypt(ciphertext));
        return schema.parse(JSON.parse(json));
      }),
    write: (name, value) =>
      runInOrder(name, async () => {
        if (isErased) return;
        const plaintext = new TextEncoder().encode(JSON.stringify(value));
        await keyValueStore.setItem(prefix + name, await cipher.encrypt(plaintext));
      }),
    remove: (name) => runInOrder(name, () => keyValueStore.removeItem(prefix + name)),
    listNames: async (namePrefix) =>
      (await keyValueStore.getAllKeys())
        .filter((key) => key.startsWith(prefix + namePrefix))
        .map((key) => key.slice(prefix.length)),
    async erase() {
      isErased = true;
      await Promise.all(lastOperations.values());
      await eraseAccount(services, userId);
    },
  };
}
