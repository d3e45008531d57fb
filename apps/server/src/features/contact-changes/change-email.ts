import type { EmailChange, EmailCodeLengths } from '@portal/contract/contact-changes';
import { ApiError, hasErrorCode } from '@portal/contract/errors';
import { getCodeLength, recordCodeAttempt } from '../../access/code-attempts.ts';
import { deleteOtherSessions, type Session } from '../../access/sessions.ts';
import { consumeVerificationCode, type CodeScope } from '../../access/verification-codes.ts';
import type { Database } from '../../database/database.ts';
import { publishLinkChanges } from '../../profiles/link-confirmed-profiles.ts';
import { clearAdultLinksAtAddress } from '../../profiles/patient-link-repository.ts';
import { listProfiles, lockAccountProfiles } from '../../profiles/profile-repository.ts';
import { getUser, updateUser } from '../../profiles/user-repository.ts';
import { buildChangeCodeScope } from './change-code-scope.ts';
import {
  buildContactChange,
  finishChange,
  getChangeableUser,
  requestChangeCodes,
  requireAttemptQuota,
  type ChangeDependencies,
} from './change-codes.ts';
import type { ContactChange } from './contact-change-repository.ts';

const CODE_FIELDS = [
  { purpose: 'currentEmail', field: 'currentAddressCode' },
  { purpose: 'newEmail', field: 'newAddressCode' },
] as const;

/** An adult relative's codes and revocation link must not reach the account's own mailbox. */
async function assertNoRelativeHasAddress(
  database: Database,
  { userId, newValue }: ContactChange,
  now: Date,
): Promise<void> {
  const profiles = await listProfiles(database, userId, now);

  if (
    profiles.some(
      ({ consentStatus, consentEmail }) => consentStatus !== 'revoked' && consentEmail === newValue,
    )
  )
    throw new ApiError('relative_email_is_own', 'email is the consentEmail of a relative');
}

/** Calls `checkCode` for both codes. An `invalid_code` error names the field of the refused one. */
async function checkBothCodes(
  change: ContactChange,
  codes: EmailChange,
  checkCode: (scope: CodeScope, code: string) => Promise<void>,
): Promise<void> {
  for (const { purpose, field } of CODE_FIELDS) {
    try {
      await checkCode(buildChangeCodeScope(purpose, change), codes[field]);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_code')) throw error;

      const message = `${field} is incorrect, used or expired`;
      throw new ApiError('invalid_code', message, [{ field, message }]);
    }
  }
}

/** Several accounts can have one address, so `email` is never looked up. */
export async function requestEmailChange(
  dependencies: ChangeDependencies,
  userId: string,
  email: string,
): Promise<EmailCodeLengths> {
  const { database, clock } = dependencies;

  const user = await getChangeableUser(database, userId);
  if (email === user.email)
    throw new ApiError('contact_unchanged', "email is the account's address");

  const change = buildContactChange(user, email);
  await assertNoRelativeHasAddress(database, change, clock.now());
  await requestChangeCodes(dependencies, ['currentEmail', 'newEmail'], change);

  const currentScope = buildChangeCodeScope('currentEmail', change);
  const newScope = buildChangeCodeScope('newEmail', change);
  return {
    currentAddressCodeLength: await getCodeLength(dependencies, currentScope),
    newAddressCodeLength: await getCodeLength(dependencies, newScope),
  };
}

export async function confirmEmailChange(
  dependencies: ChangeDependencies,
  session: Session,
  request: EmailChange,
): Promise<void> {
  const { database, clock } = dependencies;
  const { userId } = session;
  const { email } = request;

  // A request whose response was lost can be repeated.
  const user = await getChangeableUser(database, userId);
  if (email === user.email) return;

  await requireAttemptQuota(dependencies, session, 'email');
  await checkBothCodes(buildContactChange(user, email), request, (scope, code) =>
    recordCodeAttempt(dependencies, scope, code),
  );

  await database.transaction().execute(async (transaction) => {
    await lockAccountProfiles(transaction, userId);

    // The codes do not match if the address has changed since they were sent.
    const change = buildContactChange(await getUser(transaction, userId), email);
    await checkBothCodes(change, request, (scope, code) =>
      consumeVerificationCode(dependencies, transaction, scope, code),
    );
    await assertNoRelativeHasAddress(transaction, change, clock.now());

    // Neither address may link a profile now: the emails did not say that a code opens records.
    await updateUser(transaction, userId, { email, confirmedEmail: null });
    await publishLinkChanges(
      transaction,
      await clearAdultLinksAtAddress(transaction, userId, email),
    );

    await deleteOtherSessions(transaction, session);
    await finishChange(transaction, userId);
  });
}
