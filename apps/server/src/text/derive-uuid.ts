import { hash } from 'node:crypto';

/** Returns a version 8 UUID that is the same for the same `key`. */
export function deriveUuid(key: string): string {
  const hex = hash('sha256', key);

  // The two literal digits are the version and the variant.
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}
