import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import type { Cryptography } from '../../../src/ports/cryptography';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Real AES-256-GCM, in the layout that expo-crypto writes: IV, ciphertext, tag. */
export const nodeCryptography: Cryptography = {
  createUuid: () => randomUUID(),

  generateKey: async () => randomBytes(32).toString('base64'),

  encryptText: async (plaintext, key) => {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);

    return Buffer.concat([
      iv,
      cipher.update(plaintext, 'utf8'),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  },

  decryptText: async (ciphertext, key) => {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(key, 'base64'),
      bytes.subarray(0, IV_BYTES),
    );
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));

    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  },
};
