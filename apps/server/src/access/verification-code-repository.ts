import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database.ts';
import type { CodePurpose } from '../database/tables.generated.ts';

/** A code is valid for one purpose and one subject, and a subject has one code at a time. */
export interface CodeKey {
  purpose: CodePurpose;
  subjectId: string;
}

/** The row whose deletion also deletes the code. */
export type CodeOwner = { challengeId: string } | { profileId: string } | { userId: string };

/**
 * Sets `code.expiresAt`, and returns the stored seed: that of an unexpired code, or else
 * `code.seed`. `transaction` must then store the hash with `updateCode`.
 */
export async function upsertCodeSeed(
  transaction: Transaction,
  { purpose, subjectId }: CodeKey,
  code: CodeOwner & { seed: string; expiresAt: string },
  now: Date,
): Promise<string> {
  const { seed } = await transaction
    .insertInto('verificationCodes')
    .values({ purpose, subjectId, codeHash: '', ...code })
    .onConflict((conflict) =>
      conflict.columns(['purpose', 'subjectId']).doUpdateSet({
        ...code,
        seed: sql`coalesce(
          case when verification_codes.expires_at > ${now} then verification_codes.seed end,
          excluded.seed
        )`,
      }),
    )
    .returning('seed')
    .$narrowType<{ seed: string }>()
    .executeTakeFirstOrThrow();
  return seed;
}

export async function updateCode(
  database: Database,
  { purpose, subjectId }: CodeKey,
  changes: { codeHash: string } | { expiresAt: string },
): Promise<void> {
  await database
    .updateTable('verificationCodes')
    .set(changes)
    .where('purpose', '=', purpose)
    .where('subjectId', '=', subjectId)
    .execute();
}

/** Returns false when no unexpired code has `codeHash`. */
export async function deleteMatchingCode(
  database: Database,
  { purpose, subjectId }: CodeKey,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('verificationCodes')
    .where('purpose', '=', purpose)
    .where('subjectId', '=', subjectId)
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow();

  return numDeletedRows > 0;
}

export async function deleteProfileCodes(database: Database, profileId: string): Promise<void> {
  await database.deleteFrom('verificationCodes').where('profileId', '=', profileId).execute();
}

export async function deleteUserCodes(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('verificationCodes').where('userId', '=', userId).execute();
}

export async function deleteExpiredCodes(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('verificationCodes')
    .where('expiresAt', '<=', now.toISOString())
    .execute();
}
