/** AES-256-GCM. Keys and the ciphertexts of text are base64 strings. */
export interface Cryptography {
  createUuid: () => string;
  generateKey: () => Promise<string>;
  encryptText: (plaintext: string, key: string) => Promise<string>;
  /** Rejects when `ciphertext` was altered or was encrypted with another key. */
  decryptText: (ciphertext: string, key: string) => Promise<string>;
  encryptBytes: (plaintext: Uint8Array, key: string) => Promise<Uint8Array>;
  /** Rejects like `decryptText`. */
  decryptBytes: (ciphertext: Uint8Array, key: string) => Promise<Uint8Array>;
}
