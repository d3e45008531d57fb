import { sql } from 'kysely';
import type { Database } from './database.ts';

/** Rejects when the database cannot be reached. */
export async function checkConnection(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
