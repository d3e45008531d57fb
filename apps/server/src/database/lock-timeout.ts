import { SECOND_MS } from '@portal/contract/durations';
import { sql, type Kysely } from 'kysely';
import type { DB } from './tables.generated.ts';

/** A statement that waits longer for a lock fails, and its connection returns to the pool. */
export const LOCK_TIMEOUT_MS = 3 * SECOND_MS;

/** Lets the rest of `transaction` wait for locks without a limit. */
export async function disableLockTimeout(transaction: Kysely<DB>): Promise<void> {
  await sql`set local lock_timeout = 0`.execute(transaction);
}
