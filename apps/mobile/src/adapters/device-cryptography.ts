import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';
import type { Cryptography } from '../ports/cryptography';

async function encryptData(plaintext: Uint8Array, key: string): Promise<AESSealedData> {
  return aesEncryptAsync(plaintext, await AESEncryptionKey.import(key, 'base64'));
}

async function decryptData(ciphertext: Uint8Array | string, key: string): Promise<Uint8Array> {
  return aesDecryptAsync(
    AESSealedData.fromCombined(ciphertext),
    await AESEncryptionKey.import(key, 'base64'),
  );
}

export const deviceCryptography: Cryptography = {
  createUuid: () => randomUUID(),

  generateKey: async () => {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  encryptText: async (plaintext, key) => {
    const sealedData = await encryptData(new TextEncoder().encode(plaintext), key);
    return sealedData.combined('base64');
  },

  decryptText: async (ciphertext, key) =>
    new TextDecoder().decode(await decryptData(ciphertext, key)),

  encryptBytes: async (plaintext, key) => {
    const sealedData = await encryptData(plaintext, key);
    return sealedData.combined('bytes');
  },

  decryptBytes: decryptData,
};
