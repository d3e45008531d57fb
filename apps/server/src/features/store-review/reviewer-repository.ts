import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';

// No mail is delivered to the reserved top-level domain.
const REVIEWER_EMAIL = 'reviewer@store-review.invalid';

interface StoredCode {
  codeHash: string;
  expiresAt: string;
}

export function saveReviewerCode(
  database: Database,
  code: StoredCode,
): Promise<{ expiresAt: string }> {
  return database
    .insertInto('reviewerCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('isOnlyRow').doUpdateSet(code))
    .returning('expiresAt')
    .executeTakeFirstOrThrow();
}

/** Serializes sign-ins with each other, and with the replacement and withdrawal of the code. */
export function lockUnexpiredCode(database: Database, now: Date): Promise<StoredCode | undefined> {
  return database
    .selectFrom('reviewerCodes')
    .select(['codeHash', 'expiresAt'])
    .where('expiresAt', '>', now.toISOString())
    .forUpdate()
    .executeTakeFirst();
}

export async function deleteReviewerCode(transaction: Transaction): Promise<void> {
  await transaction.deleteFrom('reviewerCodes').execute();
}

export function findReviewer(database: Database): Promise<{ id: string } | undefined> {
  return database
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`is_reviewer and deletion_requested_at is null`)
    .executeTakeFirst();
}

export async function hasSessionUsedAfter(
  database: Database,
  userId: string,
  cutoff: string,
): Promise<boolean> {
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('lastUsedAt', '>', cutoff)
    .executeTakeFirst();
  return session !== undefined;
}

export function insertReviewer(transaction: Transaction, now: Date): Promise<{ id: string }> {
  return transaction
    .insertInto('users')
    .values({
      isReviewer: true,
      email: REVIEWER_EMAIL,
      language: 'en',
      createdAt: now.toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}
