import { createHash } from 'node:crypto';

const UUID_HEX_DIGIT_COUNT = 32;

/**
 * Derives the `subjectId` of a verification code from several values, such as a profile and the
 * recipient address. The code stops matching as soon as one of `parts` changes.
 */
export function deriveCodeSubjectId(parts: string[]): string {
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, UUID_HEX_DIGIT_COUNT);
}
