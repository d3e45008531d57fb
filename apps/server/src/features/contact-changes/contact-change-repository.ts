import type { Database } from '../../database/database.ts';

export interface ContactChange {
  userId: string;
  /** The account's address at the time of the request. */
  accountEmail: string;
  /** The new address or phone number. */
  newValue: string;
}

export async function insertContactChange(
  database: Database,
  change: ContactChange & { expiresAt: string },
): Promise<string> {
  const { id } = await database
    .insertInto('contactChanges')
    .values(change)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findUnexpiredContactChange(
  database: Database,
  changeId: string,
  now: Date,
): Promise<ContactChange | undefined> {
  return database
    .selectFrom('contactChanges')
    .select(['userId', 'accountEmail', 'newValue'])
    .where('id', '=', changeId)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
}

export async function deleteUserContactChanges(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('contactChanges').where('userId', '=', userId).execute();
}

export async function deleteExpiredContactChanges(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('contactChanges').where('expiresAt', '<=', now.toISOString()).execute();
}
