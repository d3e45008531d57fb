import { normalizeSearchText } from '@portal/contract/search-text';
import type { AppointmentKind, Slot, SlotFilter } from '@portal/contract/slots';
import { sql, type RawBuilder } from 'kysely';
import { defineQuery, type Placeholders, type QueryValue } from '../../database/compiled-query.ts';
import type { Database, Transaction } from '../../database/database.ts';
import { requireRecord } from '../../http/require-record.ts';

type TakenSlot = Slot & { unitId: string };

type SearchValues = {
  kind: AppointmentKind;
  now: Date;
  doctorId?: string;
  unitId?: string;
  unitSearchText?: string;
};
type PeriodValues = SearchValues & { firstDate: string };

const SLOT_COLUMNS = sql`slots.id, slots.doctor_id, slots.kind, slots.starts_at, slots.ends_at`;

// Picks one of several doctors who are free at the same time, without favouring any.
const TIE_BREAKER = sql`uuid_hash(slots.id)`;

/** The one definition of "available", for a query that joins `slots` and `doctors`. */
function buildAvailabilityCondition(now: QueryValue<Date>): RawBuilder<boolean> {
  return sql`(
    not slots.taken and not slots.withdrawn and slots.starts_at > ${now}
    and (slots.kind = 'inPerson' or doctors.video_enabled)
  )`;
}

/** Keeps only the most specific of the fields that select doctors. */
function buildSearchValues(filter: SlotFilter, now: Date): SearchValues {
  const { kind, doctorId, unitId, videoUnitName = '' } = filter;

  if (doctorId) return { kind, now, doctorId };
  if (unitId) return { kind, now, unitId };
  return { kind, now, unitSearchText: normalizeSearchText(videoUnitName) };
}

function buildDoctorCondition({
  doctorId,
  unitId,
  unitSearchText,
}: Placeholders<SearchValues>): RawBuilder<boolean> {
  if (doctorId) return sql`doctors.id = ${doctorId}`;
  if (unitId) return sql`doctors.unit_id = ${unitId}`;
  return sql`doctors.unit_id in (select id from units where search_text = ${unitSearchText})`;
}

/** A lateral subquery of `doctors`. */
function selectDoctorSlots({ kind, now }: Placeholders<SearchValues>): RawBuilder<Slot> {
  return sql`
    select ${SLOT_COLUMNS} from slots
    where doctor_id = doctors.id and kind = ${kind} and ${buildAvailabilityCondition(now)}
  `;
}

/** FROM and WHERE clauses. Without `order by`, the planner reads the doctor row once per slot. */
function buildPeriodClauses(
  values: Placeholders<PeriodValues>,
  duration: '1 day' | '1 month',
): RawBuilder<unknown> {
  return sql`
    from doctors cross join lateral (
      ${selectDoctorSlots(values)}
        and starts_at >= ${values.firstDate}::timestamptz
        and starts_at < ${values.firstDate}::timestamptz + interval ${sql.lit(duration)}
      order by starts_at
    ) as slots
    where ${buildDoctorCondition(values)}
  `;
}

const queryAvailableDates = defineQuery(
  (_database, values: Placeholders<PeriodValues>) => sql<{ date: string }>`
    select distinct starts_at::date as date
    ${buildPeriodClauses(values, '1 month')}
    order by date
  `,
);

export async function listAvailableDates(
  database: Database,
  filter: SlotFilter & { month: string },
  now: Date,
): Promise<string[]> {
  const firstDate = `${filter.month}-01`;
  const rows = await queryAvailableDates(database, {
    ...buildSearchValues(filter, now),
    firstDate,
  });

  return rows.map((row) => row.date);
}

const queryAvailableSlots = defineQuery(
  (_database, values: Placeholders<PeriodValues>) => sql<Slot>`
    select distinct on (starts_at) slots.*
    ${buildPeriodClauses(values, '1 day')}
    order by starts_at, ${TIE_BREAKER}
  `,
);

export function listAvailableSlots(
  database: Database,
  filter: SlotFilter & { date: string },
  now: Date,
): Promise<Slot[]> {
  return queryAvailableSlots(database, {
    ...buildSearchValues(filter, now),
    firstDate: filter.date,
  });
}

const queryEarliestSlot = defineQuery(
  (_database, values: Placeholders<SearchValues>) => sql<Slot>`
    select slots.*
    from doctors cross join lateral (${selectDoctorSlots(values)} order by starts_at limit 1) as slots
    where ${buildDoctorCondition(values)}
    order by starts_at, ${TIE_BREAKER} limit 1
  `,
);

export async function findEarliestSlot(
  database: Database,
  filter: SlotFilter,
  now: Date,
): Promise<Slot | undefined> {
  const [slot] = await queryEarliestSlot(database, buildSearchValues(filter, now));
  return slot;
}

export async function getSlot(database: Database, slotId: string): Promise<Slot> {
  const { rows } = await sql<Slot>`
    select ${SLOT_COLUMNS} from slots where id = ${slotId}
  `.execute(database);

  return requireRecord(rows[0], `slotId=${slotId}`);
}

const updateAvailableSlot = defineQuery(
  (_database, { slotId, now }: Placeholders<{ slotId: string; now: Date }>) => sql<TakenSlot>`
    update slots set taken = true
    from doctors
    where doctors.id = slots.doctor_id and slots.id = ${slotId} and ${buildAvailabilityCondition(now)}
    returning ${SLOT_COLUMNS}, doctors.unit_id
  `,
);

/** Sets `taken` if the slot is available, in one statement. Returns undefined otherwise. */
export async function takeSlot(
  transaction: Transaction,
  slotId: string,
  now: Date,
): Promise<TakenSlot | undefined> {
  const [slot] = await updateAvailableSlot(transaction, { slotId, now });
  return slot;
}

export async function releaseSlot(transaction: Transaction, slotId: string): Promise<void> {
  await transaction.updateTable('slots').set({ taken: false }).where('id', '=', slotId).execute();
}

/** Every transaction that locks several slots does so in id order, which rules out a deadlock. */
export async function lockSlots(transaction: Transaction, slotIds: string[]): Promise<void> {
  await transaction
    .selectFrom('slots')
    .select('id')
    .where(sql<boolean>`id = any (${slotIds}::uuid[])`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
