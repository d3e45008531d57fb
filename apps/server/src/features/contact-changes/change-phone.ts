import type { PhoneChallenge, PhoneChange } from '@portal/contract/contact-changes';
import { ApiError } from '@portal/contract/errors';
import { getCodeLength, recordCodeAttempt } from '../../access/code-attempts.ts';
import { createInvalidCodeError } from '../../access/invalid-code-error.ts';
import type { Session } from '../../access/sessions.ts';
import { consumeVerificationCode } from '../../access/verification-codes.ts';
import { isConstraintViolation } from '../../database/database-errors.ts';
import { getUser, lockUser, updateUser } from '../../profiles/user-repository.ts';
import { formatPhoneNumber, normalizePhoneNumber } from '../../text/phone-numbers.ts';
import { buildChangeCodeScope } from './change-code-scope.ts';
import {
  buildContactChange,
  finishChange,
  getChangeableUser,
  requestChangeCodes,
  requireAttemptQuota,
  type ChangeDependencies,
} from './change-codes.ts';

/**
 * Only the mail job looks up `typedPhone`. Neither the response nor its duration can therefore show
 * whether the number is registered.
 */
export async function requestPhoneChange(
  dependencies: ChangeDependencies,
  userId: string,
  typedPhone: string,
): Promise<PhoneChallenge> {
  const { database, configuration } = dependencies;
  const phone = normalizePhoneNumber(typedPhone, configuration.PHONE_NUMBER_REGION);

  const user = await getChangeableUser(database, userId);
  if (phone === user.phone)
    throw new ApiError('contact_unchanged', "phone is the account's number");

  const change = buildContactChange(user, phone);
  await requestChangeCodes(dependencies, ['newPhone'], change);

  return {
    codeLength: await getCodeLength(dependencies, buildChangeCodeScope('newPhone', change)),
    formattedPhone: formatPhoneNumber(phone),
  };
}

export async function confirmPhoneChange(
  dependencies: ChangeDependencies,
  session: Session,
  { phone: typedPhone, verificationCode }: PhoneChange,
): Promise<void> {
  const { database, configuration } = dependencies;
  const phone = normalizePhoneNumber(typedPhone, configuration.PHONE_NUMBER_REGION);

  // A request whose response was lost can be repeated.
  const user = await getChangeableUser(database, session.userId);
  if (phone === user.phone) return;

  const scope = buildChangeCodeScope('newPhone', buildContactChange(user, phone));
  await requireAttemptQuota(dependencies, session, 'phone');
  await recordCodeAttempt(dependencies, scope, verificationCode);

  try {
    await database.transaction().execute(async (transaction) => {
      await lockUser(transaction, user.id);

      // A concurrent deletion or change by the back office must not be undone.
      const lockedUser = await getUser(transaction, user.id);
      if (!lockedUser.phone || lockedUser.email !== user.email) throw createInvalidCodeError();

      await consumeVerificationCode(dependencies, transaction, scope, verificationCode);
      await updateUser(transaction, user.id, { phone });
      await finishChange(transaction, user.id);
    });
  } catch (error) {
    // The number has been registered since the code was sent.
    throw isConstraintViolation(error, 'users_phone_key') ? createInvalidCodeError() : error;
  }
}
