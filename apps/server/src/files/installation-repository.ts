import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database.ts';

/** The row lock serializes processes that start at the same time. */
export function lockInstallation(
  transaction: Transaction,
): Promise<{ id: string; isStoragePaired: boolean }> {
  return transaction
    .selectFrom('installation')
    .select(['id', 'isStoragePaired'])
    .forUpdate()
    .executeTakeFirstOrThrow();
}

export async function getInstallationId(database: Database): Promise<string> {
  const { id } = await database.selectFrom('installation').select('id').executeTakeFirstOrThrow();
  return id;
}

export async function markStoragePaired(database: Database): Promise<void> {
  await database.updateTable('installation').set({ isStoragePaired: true }).execute();
}

export async function hasUsersOrPatients(database: Database): Promise<boolean> {
  const { rows } = await sql`select from users union all select from patients limit 1`.execute(
    database,
  );
  return rows.length > 0;
}
