import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';
import type { Cryptography } from '../ports/cryptography';

export const deviceCryptography: Cryptography = {
  createUuid: () => randomUUID(),

  generateKey: async () => {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  encryptText: async (plaintext, key) => {
    const sealedData = await aesEncryptAsync(
      new TextEncoder().encode(plaintext),
      await AESEncryptionKey.import(key, 'base64'),
    );
    return sealedData.combined('base64');
  },

  decryptText: async (ciphertext, key) => {
    const bytes = await aesDecryptAsync(
      AESSealedData.fromCombined(ciphertext),
      await AESEncryptionKey.import(key, 'base64'),
    );
    return new TextDecoder().decode(bytes);
  },
};
