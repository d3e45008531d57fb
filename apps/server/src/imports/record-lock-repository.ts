import { sql } from 'kysely';
import type { Transaction } from '../database/database.ts';

/** Like advisory locks, but as row locks, of which a transaction can hold any number. */
export async function acquireRecordLocks(
  transaction: Transaction,
  lockNames: string[],
): Promise<void> {
  // A conflicting row is locked even though the false condition leaves it unchanged.
  await sql`
    insert into record_locks
    select distinct hashtextextended(lock_name, 0) from unnest(${lockNames}::text[]) as lock_name
    on conflict (lock_key) do update set lock_key = excluded.lock_key where false
  `.execute(transaction);
}
