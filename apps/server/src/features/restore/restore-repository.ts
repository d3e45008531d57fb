import type { Database, Transaction } from '../../database/database.ts';
import type { Revocation } from './revocation.ts';

export function listUnjournaledRevocations(
  database: Database,
  limit: number,
): Promise<Revocation[]> {
  return database
    .selectFrom('revocations')
    .select(['id', 'change'])
    .where('change', 'is not', null)
    .orderBy('sequenceNumber')
    .limit(limit)
    .$castTo<Revocation>()
    .execute();
}

export async function markRevocationsJournaled(database: Database, ids: string[]): Promise<void> {
  await database.updateTable('revocations').set({ change: null }).where('id', 'in', ids).execute();
}

/** Returns false when the database already includes the revocation with this `id`. */
export async function insertRevocationId(transaction: Transaction, id: string): Promise<boolean> {
  const row = await transaction
    .insertInto('revocations')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function hasOpenAccount(database: Database, userId: string): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  return user !== undefined;
}

/** Deletes every session with its push token, and every emailed code, which may have been used since. */
export async function deleteAllCredentials(transaction: Transaction): Promise<void> {
  await transaction.deleteFrom('sessions').execute();
  await transaction.deleteFrom('staffSessions').execute();
  await transaction.deleteFrom('verificationCodes').execute();
  await transaction.deleteFrom('signInChallenges').execute();
}
