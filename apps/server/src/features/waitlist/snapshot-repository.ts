import type { WaitlistRequest } from '@portal/contract/waitlist';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { buildAvailabilityCondition } from '../slots/availability-conditions.ts';

// A snapshot lists the first free slots of a doctor and kind. Comparing it with the schedule finds a
// freed slot whatever freed it, and adds no work to bookings or imports.

/** Bounds the cost of a comparison. A later slot suits only patients who have this many earlier ones. */
const MAX_SNAPSHOT_SIZE = 100;

export interface SnapshotChange {
  freedSlotIds: string[];
  removedSlotIds: string[];
}

// These two are for a row named `waitlist`, which has a doctor_id and a kind.

const HAS_WAITING_ENTRY = sql`exists (
  select from waitlist_entries
  where doctor_id = waitlist.doctor_id and kind = waitlist.kind and status = 'waiting'
)`;

function selectCurrentSnapshot(now: Date): RawBuilder<unknown> {
  return sql`
    select coalesce(array_agg(id order by starts_at), '{}') as slot_ids,
      case when count(*) = ${sql.lit(MAX_SNAPSHOT_SIZE)} then max(starts_at) end as truncated_at
    from (
      select slots.id, starts_at from slots join doctors on doctors.id = slots.doctor_id
      where doctor_id = waitlist.doctor_id and kind = waitlist.kind and ${buildAvailabilityCondition(now)}
      order by starts_at limit ${sql.lit(MAX_SNAPSHOT_SIZE)}
    ) as free_slots
  `;
}

/** Call it before inserting an entry. It has no effect while other entries keep the snapshot current. */
export async function initializeSnapshot(
  transaction: Transaction,
  { doctorId, kind }: WaitlistRequest,
  now: Date,
): Promise<void> {
  await sql`
    insert into free_slot_snapshots (doctor_id, kind, slot_ids, truncated_at)
    select doctor_id, kind, slot_ids, truncated_at
    from (values (${doctorId}::uuid, ${kind}::appointment_kind)) as waitlist (doctor_id, kind)
    cross join lateral (${selectCurrentSnapshot(now)}) as latest
    where not ${HAS_WAITING_ENTRY}
    on conflict (doctor_id, kind) do update
    set slot_ids = excluded.slot_ids, truncated_at = excluded.truncated_at
  `.execute(transaction);
}

/** Updates the snapshots that have a waiting entry. As one statement, it sees an import whole or not at all. */
export async function refreshSnapshots(
  transaction: Transaction,
  now: Date,
): Promise<SnapshotChange[]> {
  const { rows } = await sql<SnapshotChange>`
    with waitlist as materialized (
      select doctor_id, kind, slot_ids, truncated_at from free_slot_snapshots as waitlist
      where ${HAS_WAITING_ENTRY}
    )
    update free_slot_snapshots as snapshots
    set slot_ids = latest.slot_ids, truncated_at = latest.truncated_at
    from waitlist cross join lateral (${selectCurrentSnapshot(now)}) as latest
    where snapshots.doctor_id = waitlist.doctor_id and snapshots.kind = waitlist.kind
      and latest.slot_ids <> waitlist.slot_ids
    returning
      array(
        select id from slots
        where id = any (array(select unnest(latest.slot_ids) except select unnest(waitlist.slot_ids)))
          and starts_at < coalesce(waitlist.truncated_at, 'infinity')
      ) as freed_slot_ids,
      array(select unnest(waitlist.slot_ids) except select unnest(latest.slot_ids)) as removed_slot_ids
  `.execute(transaction);
  return rows;
}
