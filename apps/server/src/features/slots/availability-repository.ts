import { normalizeSearchText } from '@portal/contract/search-text';
import type { Slot, SlotFilter } from '@portal/contract/slots';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { DB } from '../../database/tables.generated.ts';
import { requireRecord } from '../../http/require-record.ts';

type TakenSlot = Slot & { unitId: string };

const SLOT_COLUMNS = [
  'slots.id',
  'slots.doctorId',
  'slots.kind',
  'slots.startsAt',
  'slots.endsAt',
] as const;

/** The one definition of "available", for a query that joins `slots` and `doctors`. */
function buildAvailabilityCondition(now: Date): RawBuilder<boolean> {
  return sql`(
    not slots.taken and not slots.withdrawn and slots.starts_at > ${now}
    and (slots.kind = 'inPerson' or doctors.video_enabled)
  )`;
}

function selectAvailableSlots(
  database: Database,
  filter: SlotFilter,
  now: Date,
): SelectQueryBuilder<DB, 'slots' | 'doctors', object> {
  let query = database
    .selectFrom('slots')
    .innerJoin('doctors', 'doctors.id', 'slots.doctorId')
    .where(buildAvailabilityCondition(now))
    .where('slots.kind', '=', filter.kind);

  if (filter.doctorId) query = query.where('slots.doctorId', '=', filter.doctorId);
  if (filter.unitId) query = query.where('doctors.unitId', '=', filter.unitId);
  if (filter.videoUnitName) {
    const unitIds = database
      .selectFrom('units')
      .select('id')
      .where('searchText', '=', normalizeSearchText(filter.videoUnitName));
    query = query.where('doctors.unitId', 'in', unitIds);
  }
  return query;
}

export async function listAvailableDates(
  database: Database,
  filter: SlotFilter & { month: string },
  now: Date,
): Promise<string[]> {
  const firstDate = `${filter.month}-01`;
  const rows = await selectAvailableSlots(database, filter, now)
    .select(sql<string>`slots.starts_at::date`.as('date'))
    .distinct()
    .where('slots.startsAt', '>=', sql<string>`${firstDate}::date`)
    .where('slots.startsAt', '<', sql<string>`${firstDate}::date + interval '1 month'`)
    .orderBy('date')
    .execute();

  return rows.map((row) => row.date);
}

/** Where several doctors are free at one time, the order of their random slot ids picks one. */
export function listAvailableSlots(
  database: Database,
  filter: SlotFilter & { date: string },
  now: Date,
): Promise<Slot[]> {
  return selectAvailableSlots(database, filter, now)
    .select(SLOT_COLUMNS)
    .distinctOn('slots.startsAt')
    .where('slots.startsAt', '>=', sql<string>`${filter.date}::date`)
    .where('slots.startsAt', '<', sql<string>`${filter.date}::date + 1`)
    .orderBy('slots.startsAt')
    .orderBy('slots.id')
    .execute();
}

export function findEarliestSlot(
  database: Database,
  filter: SlotFilter,
  now: Date,
): Promise<Slot | undefined> {
  return selectAvailableSlots(database, filter, now)
    .select(SLOT_COLUMNS)
    .orderBy('slots.startsAt')
    .orderBy('slots.id')
    .limit(1)
    .executeTakeFirst();
}

export async function getSlot(database: Database, slotId: string): Promise<Slot> {
  const slot = await database
    .selectFrom('slots')
    .select(SLOT_COLUMNS)
    .where('id', '=', slotId)
    .executeTakeFirst();
  return requireRecord(slot, `slotId=${slotId}`);
}

/** Sets `taken` if the slot is available, in one statement. Returns undefined otherwise. */
export function takeSlot(
  transaction: Transaction,
  slotId: string,
  now: Date,
): Promise<TakenSlot | undefined> {
  return transaction
    .updateTable('slots')
    .from('doctors')
    .set({ taken: true })
    .whereRef('doctors.id', '=', 'slots.doctorId')
    .where('slots.id', '=', slotId)
    .where(buildAvailabilityCondition(now))
    .returning([...SLOT_COLUMNS, 'doctors.unitId'])
    .executeTakeFirst();
}

export async function releaseSlot(transaction: Transaction, slotId: string): Promise<void> {
  await transaction.updateTable('slots').set({ taken: false }).where('id', '=', slotId).execute();
}

/** Every transaction that locks several slots does so in id order, which rules out a deadlock. */
export async function lockSlots(transaction: Transaction, slotIds: string[]): Promise<void> {
  await transaction
    .selectFrom('slots')
    .select('id')
    .where('id', 'in', slotIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
