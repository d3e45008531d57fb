/** AES-256-GCM. Keys and ciphertexts are base64 strings. */
export interface Cryptography {
  createUuid: () => string;
  generateKey: () => Promise<string>;
  encryptText: (plaintext: string, key: string) => Promise<string>;
  /** Rejects when `ciphertext` was altered or was encrypted with another key. */
  decryptText: (ciphertext: string, key: string) => Promise<string>;
}
