import { sql, type RawBuilder } from 'kysely';
import { acquireAdvisoryLock } from '../database/advisory-lock.ts';
import type { Transaction } from '../database/database.ts';

// Each function holds a lock on the account's resource until commit. Concurrent transactions thus
// read in turn, and each one sees its own insert and those of its predecessors.

/** Includes revoked and removed relatives. */
function buildAccountCondition(userId: string): RawBuilder<boolean> {
  return sql`profile_id in (select id from profiles where owner_user_id = ${userId})`;
}

/** Returns the booked appointments that end after `now`. */
export async function lockAppointmentUsage(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<{ profileId: string | null; doctorId: string }[]> {
  await acquireAdvisoryLock(transaction, `appointment-usage:${userId}`);

  return transaction
    .selectFrom('appointments')
    .select(['profileId', 'doctorId'])
    .where(buildAccountCondition(userId))
    .where('status', '=', 'booked')
    .where('endsAt', '>', now.toISOString())
    .execute();
}

/** Returns the waiting waitlist entries. */
export async function lockWaitlistUsage(
  transaction: Transaction,
  userId: string,
): Promise<{ doctorId: string }[]> {
  await acquireAdvisoryLock(transaction, `waitlist-usage:${userId}`);

  return transaction
    .selectFrom('waitlistEntries')
    .select('doctorId')
    .where(buildAccountCondition(userId))
    .where('status', '=', 'waiting')
    .execute();
}

/** Returns the ids of the unpaid home care requests. */
export async function lockRequestUsage(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  await acquireAdvisoryLock(transaction, `request-usage:${userId}`);

  const requests = await transaction
    .selectFrom('homeCareRequests')
    .select('id')
    .where(buildAccountCondition(userId))
    .where('status', 'in', ['awaitingQuote', 'awaitingPayment'])
    .execute();
  return requests.map(({ id }) => id);
}

/** Returns the total size of the uploaded files, in bytes. */
export async function lockStorageUsage(transaction: Transaction, userId: string): Promise<number> {
  await acquireAdvisoryLock(transaction, `storage-usage:${userId}`);

  const { totalBytes } = await transaction
    .selectFrom('documents')
    .select((eb) => eb.fn.sum('sizeBytes').as('totalBytes'))
    .where(buildAccountCondition(userId))
    .executeTakeFirstOrThrow();
  return Number(totalBytes);
}
