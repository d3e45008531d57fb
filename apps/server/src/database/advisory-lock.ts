import { sql } from 'kysely';
import type { Transaction } from './database.ts';

/** Serializes the transactions that use `lockName`, across all server processes. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  lockName: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}
