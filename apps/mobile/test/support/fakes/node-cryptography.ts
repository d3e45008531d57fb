import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import type { Cryptography } from '../../../src/ports/cryptography';

const IV_BYTES = 12;
const TAG_BYTES = 16;

async function encryptBytes(plaintext: Uint8Array, key: string) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);

  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

async function decryptBytes(ciphertext: Uint8Array, key: string) {
  const iv = ciphertext.subarray(0, IV_BYTES);
  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
  decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));

  return Buffer.concat([
    decipher.update(ciphertext.subarray(IV_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]);
}

/** Real AES-256-GCM, in the layout that expo-crypto writes: IV, ciphertext, tag. */
export const nodeCryptography: Cryptography = {
  createUuid: () => randomUUID(),

  generateKey: async () => randomBytes(32).toString('base64'),

  encryptText: async (plaintext, key) =>
    (await encryptBytes(Buffer.from(plaintext), key)).toString('base64'),

  decryptText: async (ciphertext, key) =>
    (await decryptBytes(Buffer.from(ciphertext, 'base64'), key)).toString(),

  encryptBytes,
  decryptBytes,
};
