import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';

// Each function deletes at most `limit` rows, waits for no locked row, and returns the row count.

async function runDeletion(database: Database, statement: RawBuilder<unknown>): Promise<number> {
  const { numAffectedRows } = await statement.execute(database);
  return Number(numAffectedRows);
}

export function deleteReadNotifications(
  database: Database,
  cutoff: string,
  limit: number,
): Promise<number> {
  return runDeletion(
    database,
    sql`delete from notifications where id = any (array(
      select id from notifications where read_at < ${cutoff}
      order by read_at limit ${limit} for update skip locked
    ))`,
  );
}

/** The slot of a cancelled appointment stays with that appointment. */
export function deleteUnbookedSlots(
  database: Database,
  cutoff: string,
  limit: number,
): Promise<number> {
  return runDeletion(
    database,
    sql`delete from slots where id = any (array(
      select id from slots
      where ends_at < ${cutoff} and not taken
        and not exists (select from appointments where slot_id = slots.id)
      order by ends_at limit ${limit} for update skip locked
    ))`,
  );
}

/**
 * Deletes only from the start of the feed, so that a gap in the numbers means an expired cursor. The
 * last event stays, because the numbering continues from it.
 */
export function deleteFeedEvents(
  database: Database,
  cutoff: string,
  limit: number,
): Promise<number> {
  return runDeletion(
    database,
    sql`
      with first_events as (
        select sequence_number, occurred_at from feed_events
        where sequence_number is not null order by sequence_number limit ${limit + 1}
      )
      delete from feed_events where sequence_number < (
        select coalesce(min(sequence_number) filter (where occurred_at >= ${cutoff}), max(sequence_number))
        from first_events
      )
    `,
  );
}

/** `acquireRecordLocks` inserts a row again when an import needs it. */
export function deleteUnusedRecordLocks(database: Database, limit: number): Promise<number> {
  return runDeletion(
    database,
    sql`delete from record_locks where lock_key = any (array(
      select lock_key from record_locks limit ${limit} for update skip locked
    ))`,
  );
}
