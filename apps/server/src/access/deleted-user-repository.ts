import type { Database } from '../database/database.ts';

export async function insertDeletedUser(database: Database, userId: string): Promise<void> {
  await database
    .insertInto('deletedUsers')
    .values({ id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A missing `users` row does not prove a deletion: a database under restoration lacks it too. */
export async function isUserDeleted(database: Database, userId: string): Promise<boolean> {
  const tombstone = await database
    .selectFrom('deletedUsers')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return tombstone !== undefined;
}
