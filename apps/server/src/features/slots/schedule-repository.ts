import type { AppointmentKind, SlotImport, SlotKey } from '@portal/contract/slots';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { splitIntoBatches, type StoredItem } from '../../imports/import-row.ts';
import { MAX_DURATION } from './availability-conditions.ts';

export interface SlotKeyRow {
  rowNumber: number;
  doctorId: string;
  startsAt: string;
}

export interface SlotRow extends SlotKeyRow {
  endsAt: string;
  kind: AppointmentKind;
}

interface StoredSlot extends Pick<SlotRow, 'rowNumber' | 'endsAt' | 'kind'> {
  id: string;
  taken: boolean;
}

interface Overlap {
  rowNumber: number;
  otherStartsAt: string;
}

/** Defines `imported` and `doctor_ranges`. A join with the latter avoids a scan of all slots. */
function buildImportCtes(rows: SlotKeyRow[]): RawBuilder<unknown> {
  return sql`
    imported (row_number, doctor_id, starts_at) as (
      select * from unnest(
        ${rows.map((row) => row.rowNumber)}::integer[],
        ${rows.map((row) => row.doctorId)}::uuid[],
        ${rows.map((row) => row.startsAt)}::timestamptz[]
      )
    ),
    doctor_ranges as (
      select doctor_id, min(starts_at) as first_start, max(starts_at) as last_start
      from imported group by doctor_id
    )
  `;
}

/** Locks the stored slots that have the keys of `rows`, in id order, and maps them by row number. */
export async function lockStoredSlots(
  transaction: Transaction,
  rows: SlotKeyRow[],
): Promise<Map<number, StoredSlot>> {
  const result = await sql<StoredSlot>`
    with ${buildImportCtes(rows)}
    select imported.row_number, slots.id, slots.ends_at, slots.kind, slots.taken
    from slots join doctor_ranges using (doctor_id) join imported using (doctor_id, starts_at)
    where slots.starts_at between first_start and last_start
    order by slots.id
    for no key update of slots
  `.execute(transaction);

  return new Map(result.rows.map((slot) => [slot.rowNumber, slot]));
}

export async function listStoredSlots(
  transaction: Transaction,
  keys: SlotKey[],
): Promise<StoredItem<SlotImport>[]> {
  const result = await sql<SlotImport>`
    select doctor_code, date, start_time, to_char(slots.ends_at, 'HH24:MI') as end_time, slots.kind,
      slots.withdrawn
    from unnest(
      ${keys.map((key) => key.doctorCode)}::text[],
      ${keys.map((key) => key.date)}::text[],
      ${keys.map((key) => key.startTime)}::text[]
    ) as keys (doctor_code, date, start_time)
    join doctors on doctors.code = doctor_code
    join slots on slots.doctor_id = doctors.id
      and slots.starts_at = (date::date + start_time::time)::timestamptz
  `.execute(transaction);

  return result.rows;
}

function buildSlotArrays(rows: SlotRow[]): RawBuilder<unknown> {
  return sql`
    ${rows.map((row) => row.doctorId)}::uuid[],
    ${rows.map((row) => row.startsAt)}::timestamptz[],
    ${rows.map((row) => row.endsAt)}::timestamptz[],
    ${rows.map((row) => row.kind)}::appointment_kind[]
  `;
}

/** Returns the rows that are new or differ from their stored slot. It locks no slot. */
export async function listChangedSlots(
  transaction: Transaction,
  rows: SlotRow[],
): Promise<SlotRow[]> {
  const changedRowNumbers = new Set<number>();

  for (const batch of splitIntoBatches(rows)) {
    const result = await sql<{ rowNumber: number }>`
      select row_number from unnest(
        ${batch.map((row) => row.rowNumber)}::integer[], ${buildSlotArrays(batch)}
      ) as imported (row_number, doctor_id, starts_at, ends_at, kind)
      where (
        select (ends_at, kind, withdrawn) = (imported.ends_at, imported.kind, false) from slots
        where doctor_id = imported.doctor_id and starts_at = imported.starts_at
      ) is not true
    `.execute(transaction);
    for (const { rowNumber } of result.rows) changedRowNumbers.add(rowNumber);
  }
  return rows.filter(({ rowNumber }) => changedRowNumbers.has(rowNumber));
}

export async function upsertSlots(transaction: Transaction, rows: SlotRow[]): Promise<void> {
  await sql`
    insert into slots (doctor_id, starts_at, ends_at, kind)
    select * from unnest(${buildSlotArrays(rows)})
    on conflict (doctor_id, starts_at) do update
    set ends_at = excluded.ends_at, kind = excluded.kind, withdrawn = false
  `.execute(transaction);
}

/**
 * Call it after `upsertSlots`. In start order, a schedule has an overlap only if two adjacent slots
 * overlap. No slot is longer than a day, which bounds the range to read.
 */
export async function listOverlaps(
  transaction: Transaction,
  rows: SlotKeyRow[],
): Promise<Overlap[]> {
  const result = await sql<Overlap>`
    with ${buildImportCtes(rows)},
    adjacent_slots as (
      select doctor_id, starts_at, ends_at,
        lead(starts_at) over (partition by doctor_id order by starts_at) as next_starts_at
      from slots join doctor_ranges using (doctor_id)
      where not withdrawn
        and starts_at between first_start - interval '1 day' and last_start + interval '1 day'
    ),
    overlapping_pairs as (select * from adjacent_slots where next_starts_at < ends_at),
    overlapping_slots as (
      select doctor_id, starts_at, next_starts_at as other_starts_at from overlapping_pairs
      union all
      select doctor_id, next_starts_at, starts_at from overlapping_pairs
    )
    select row_number, other_starts_at
    from overlapping_slots join imported using (doctor_id, starts_at)
    order by row_number
  `.execute(transaction);

  return result.rows;
}

export async function markSlotsWithdrawn(
  transaction: Transaction,
  slotIds: string[],
): Promise<void> {
  await transaction
    .updateTable('slots')
    .set({ withdrawn: true })
    .where(sql<boolean>`id = any (${slotIds}::uuid[])`)
    .execute();
}

export function lockOverlappingSlots(
  transaction: Transaction,
  doctorId: string,
  { startsAt, endsAt }: Pick<SlotRow, 'startsAt' | 'endsAt'>,
): Promise<Pick<StoredSlot, 'id' | 'taken'>[]> {
  return transaction
    .selectFrom('slots')
    .select(['id', 'taken'])
    .where('doctorId', '=', doctorId)
    .where('startsAt', '>', sql<string>`${startsAt}::timestamptz - ${MAX_DURATION}`)
    .where('startsAt', '<', endsAt)
    .where('endsAt', '>', startsAt)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
