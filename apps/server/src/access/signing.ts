import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

/** HMAC-SHA-256 of `parts`. The first part names the purpose, so no hash is valid for another. */
export function computeKeyedHash(
  signingSecret: string,
  parts: [purpose: string, ...string[]],
): string {
  return createHmac('sha256', signingSecret).update(JSON.stringify(parts)).digest('base64url');
}

/** Compares in constant time. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(
    createHash('sha256').update(actual).digest(),
    createHash('sha256').update(expected).digest(),
  );
}
