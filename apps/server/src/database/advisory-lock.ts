import { sql } from 'kysely';
import type { Transaction } from './database.ts';
import { disableLockTimeout } from './lock-timeout.ts';
import type { DB } from './tables.generated.ts';

/** Serializes the transactions that use `lockName`, across all server processes. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  lockName: string,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}

/**
 * Serializes the imports into `table`. A large import holds its locks for longer than
 * `LOCK_TIMEOUT_MS`, so `transaction` waits for other imports and their rows without a limit. A lock
 * on the whole table is never an import's, and that wait times out.
 */
export async function acquireImportLock(
  transaction: Transaction,
  table: keyof DB,
  lockName = `import:${table}`,
): Promise<void> {
  await sql`lock table ${sql.table(table)} in row exclusive mode`.execute(transaction);

  await disableLockTimeout(transaction);
  await acquireAdvisoryLock(transaction, lockName);
}
