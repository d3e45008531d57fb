import { calendarDateSchema, codeSchema } from '@portal/contract/fields';
import type { Page, PageQuery } from '@portal/contract/pagination';
import type { Absence, DoctorSummary } from '@portal/contract/staff-schedule';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { buildJsonObject } from '../../database/json-object.ts';
import { createPage, decodeCursor } from '../../database/pagination.ts';
import type { DB } from '../../database/tables.generated.ts';

const ABSENCE_ORDER = sql`starts_at::date, code`;
const absenceSortKeySchema = z.tuple([calendarDateSchema, codeSchema]);

function selectDoctors(
  database: Database,
): SelectQueryBuilder<DB, 'doctors' | 'units' | 'hospitals', DoctorSummary> {
  return database
    .selectFrom('doctors')
    .innerJoin('units', 'units.id', 'doctors.unitId')
    .innerJoin('hospitals', 'hospitals.id', 'units.hospitalId')
    .select(['doctors.id', 'doctors.code', 'doctors.name', 'doctors.title'])
    .select(buildJsonObject('units', ['code', 'name']).as('unit'))
    .select(buildJsonObject('hospitals', ['code', 'name']).as('hospital'));
}

/** Includes inactive doctors, who can still have appointments. */
export function listAllDoctors(database: Database): Promise<DoctorSummary[]> {
  return selectDoctors(database).orderBy('doctors.searchText').orderBy('doctors.id').execute();
}

export async function listUpcomingAbsences(
  database: Database,
  { cursor, limit }: PageQuery,
  now: Date,
): Promise<Page<Absence>> {
  const doctor = selectDoctors(database).where(sql<boolean>`doctors.id = doctor_id`);

  let query = database
    .selectFrom('doctorAbsences')
    .select(['code', 'reason', jsonObjectFrom(doctor).$notNull().as('doctor')])
    .select(sql<string>`starts_at::date`.as('startDate'))
    .select(sql<string>`ends_at::date - 1`.as('endDate'))
    .where('withdrawn', '=', false)
    .where('endsAt', '>', now.toISOString())
    .orderBy(ABSENCE_ORDER)
    .limit(limit + 1);

  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, absenceSortKeySchema));
    query = query.where(sql<boolean>`(${ABSENCE_ORDER}) > (${sortKey})`);
  }
  return createPage(await query.execute(), limit, ({ startDate, code }) => [startDate, code]);
}
