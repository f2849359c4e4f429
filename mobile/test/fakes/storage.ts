import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

/** Serves as the key-value store, the file store and the secure store. */
export function createFakeStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

export const fakeCrypto = {
  createUuid: () => randomUUID(),
  generateKey: async () => randomBytes(32).toString('base64'),
  async createCipher(encodedKey: string) {
    const key = Buffer.from(encodedKey, 'base64');
    return {
      async encrypt(plaintext: Uint8Array) {
        const iv = randomBytes(IV_LENGTH);
        const cipher = createCipheriv('aes-256-gcm', key, iv);
        const parts = [iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
        return Buffer.concat(parts).toString('base64');
      },
      async decrypt(ciphertext: string) {
        const bytes = Buffer.from(ciphertext, 'base64');
        const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, IV_LENGTH));
        decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
        const body = bytes.subarray(IV_LENGTH, -TAG_LENGTH);
        return new Uint8Array(Buffer.concat([decipher.update(body), decipher.final()]));
      },
    };
  },
};
