import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

/** AES-256-GCM under one key. Ciphertext is base64. */
export interface Cipher {
  encrypt(plaintext: Uint8Array): Promise<string>;
  decrypt(ciphertext: string): Promise<Uint8Array>;
}

export interface CryptoService {
  createUuid(): string;
  generateKey(): Promise<string>;
  createCipher(encodedKey: string): Promise<Cipher>;
}

export const nativeCrypto: CryptoService = {
  createUuid: () => randomUUID(),
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
  async createCipher(encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    return {
      encrypt: async (plaintext) => (await aesEncryptAsync(plaintext, key)).combined('base64'),
      decrypt: (ciphertext) => aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key),
    };
  },
};
