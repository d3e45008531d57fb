import { deriveCodeSubjectId } from '../../access/code-subject.ts';
import type { CodeScope } from '../../access/verification-codes.ts';
import type { ContactChange } from './contact-change-repository.ts';

export type ChangePurpose = 'currentEmail' | 'newEmail' | 'newPhone';

export function getRecipient(purpose: ChangePurpose, change: ContactChange): string {
  return purpose === 'newEmail' ? change.newValue : change.accountEmail;
}

/** A code confirms only the change that its email names, and a resend repeats it. */
export function buildChangeCodeScope(
  purpose: ChangePurpose,
  { userId, accountEmail, newValue }: ContactChange,
): CodeScope {
  return {
    purpose,
    subjectId: deriveCodeSubjectId([userId, accountEmail, newValue]),
    // Any account can name another person's address, so its attempts are counted across accounts.
    target: purpose === 'newEmail' ? newValue : userId,
    owner: { userId },
  };
}
