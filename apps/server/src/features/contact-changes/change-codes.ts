import { ApiError } from '@portal/contract/errors';
import { requireHourlyQuota } from '../../access/require-quota.ts';
import type { Session } from '../../access/sessions.ts';
import { deleteUserCodes } from '../../access/verification-code-repository.ts';
import { getCodeExpiry, MAX_CODE_SENDS_PER_HOUR } from '../../access/verification-codes.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import { getUser, type User } from '../../profiles/user-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getRecipient, type ChangePurpose } from './change-code-scope.ts';
import { contactChangeMailJob } from './contact-change-jobs.ts';
import {
  deleteUserContactChanges,
  insertContactChange,
  type ContactChange,
} from './contact-change-repository.ts';

const MAX_ATTEMPTS_PER_HOUR = 5;

export type ChangeDependencies = Pick<
  ServerDependencies,
  'database' | 'clock' | 'configuration' | 'jobQueue'
>;

export async function getChangeableUser(database: Database, userId: string): Promise<User> {
  const user = await getUser(database, userId);
  if (user.isReviewer)
    throw new ApiError('reviewer_account', 'The reviewer account has no email or phone to change');

  return user;
}

export function buildContactChange(user: User, newValue: string): ContactChange {
  return { userId: user.id, accountEmail: user.email, newValue };
}

/** Enqueues one email for each of `purposes`. */
export async function requestChangeCodes(
  dependencies: ChangeDependencies,
  purposes: ChangePurpose[],
  change: ContactChange,
): Promise<void> {
  const { database, clock, jobQueue } = dependencies;

  for (const purpose of purposes) {
    const subject = getRecipient(purpose, change);
    const quota = { name: `${purpose}Mail`, subject, limit: MAX_CODE_SENDS_PER_HOUR };
    await requireHourlyQuota(dependencies, quota, 'too_many_codes');
  }

  await database.transaction().execute(async (transaction) => {
    const expiresAt = getCodeExpiry(clock.now());
    const changeId = await insertContactChange(transaction, { ...change, expiresAt });

    for (const purpose of purposes)
      await jobQueue.enqueueJob(transaction, contactChangeMailJob, { changeId, purpose });
  });
}

/** The quota is per session, so that a stolen phone cannot use up the owner's attempts. */
export function requireAttemptQuota(
  dependencies: ChangeDependencies,
  session: Session,
  field: 'email' | 'phone',
): Promise<void> {
  const quota = {
    name: `${field}ChangeAttempt`,
    subject: session.id,
    limit: MAX_ATTEMPTS_PER_HOUR,
  };
  return requireHourlyQuota(dependencies, quota, 'too_many_attempts');
}

/** Ends the account's other pending changes, and stops a retried mail job from sending a new code. */
export async function finishChange(transaction: Transaction, userId: string): Promise<void> {
  await deleteUserContactChanges(transaction, userId);
  await deleteUserCodes(transaction, userId);
  await publishUserEvent(transaction, userId, { topic: 'account' });
}
