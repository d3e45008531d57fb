import { deriveUuid } from '../text/derive-uuid.ts';

/**
 * Derives the `subjectId` of a verification code from several values, such as a profile and the
 * recipient address. The code stops matching as soon as one of `parts` changes.
 */
export function deriveCodeSubjectId(parts: string[]): string {
  return deriveUuid(JSON.stringify(parts));
}
