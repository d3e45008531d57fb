import type { SecureStorage } from '../../src/ports/storage';

export const previewSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(`secure.${key}`)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(`secure.${key}`, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(`secure.${key}`)),
};
