import type { Language } from '@portal/contract/fields';
import type { Database, Transaction } from '../../database/database.ts';

export async function insertDeletionConfirmation(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const recipient = await transaction
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', userId)
    .where('isReviewer', '=', false)
    .executeTakeFirst();
  // The reviewer account has no mailbox.
  if (!recipient) return;

  await transaction
    .insertInto('deletionConfirmations')
    .values({ ...recipient, userId, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .execute();
}

export function findDeletionConfirmation(
  database: Database,
  userId: string,
): Promise<{ email: string; language: Language } | undefined> {
  return database
    .selectFrom('deletionConfirmations')
    .select(['email', 'language'])
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function deleteDeletionConfirmation(
  database: Database,
  userId: string,
): Promise<void> {
  await database.deleteFrom('deletionConfirmations').where('userId', '=', userId).execute();
}

export async function deleteConfirmationsUntil(
  database: Database,
  maxCreatedAt: Date,
): Promise<void> {
  await database
    .deleteFrom('deletionConfirmations')
    .where('createdAt', '<=', maxCreatedAt.toISOString())
    .execute();
}
