import type { FollowUpImport, VisitImport } from '@portal/contract/visits';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Visits } from '../../database/tables.generated.ts';
import type { PartialItem, StoredItem } from '../../imports/import-row.ts';
import { matchCodes } from '../../imports/reference-repository.ts';
import {
  buildReleaseTime,
  buildSelfOnlyCondition,
  IS_UNPUBLISHED_VISIT,
  IS_VISIT_OF_APPOINTMENT,
} from '../../profiles/record-visibility.ts';

export type VisitTable = 'visits' | 'followUps';

/** True for a visit that is, or that has, a row of `table` with one of `codes`. */
export function buildVisitCodeCondition(table: VisitTable, codes: string[]): RawBuilder<boolean> {
  if (table === 'visits') return matchCodes('visits.code', codes);

  return sql`visits.id in (select visit_id from follow_ups where ${matchCodes('followUps.code', codes)})`;
}

/** Call it before the visits are deleted, which would otherwise disclose their documents and appointments. */
export async function copyVisitRestrictions(
  transaction: Transaction,
  visitIds: string[],
): Promise<void> {
  await transaction
    .updateTable('documents')
    .set({
      releaseAt: buildReleaseTime('documents'),
      selfOnly: buildSelfOnlyCondition('documents'),
    })
    .where(sql<boolean>`visit_id = any (${visitIds})`)
    .execute();

  await sql`
    update appointments set self_only = true from visits
    where visits.id = any (${visitIds}) and ${buildSelfOnlyCondition('visits')}
      and appointments.patient_id = visits.patient_id and ${IS_VISIT_OF_APPOINTMENT}
  `.execute(transaction);
}

export function listDoctorUnitCodes(
  database: Database,
  doctorCodes: string[],
): Promise<{ code: string; unitCode: string }[]> {
  return database
    .selectFrom('doctors')
    .innerJoin('units', 'units.id', 'doctors.unitId')
    .select(['doctors.code', 'units.code as unitCode'])
    .where(sql<boolean>`doctors.code = any (${doctorCodes})`)
    .execute();
}

export function listConfidentialUnitVisits(
  database: Database,
  codes: string[],
): Promise<{ code: string; doctorCode: string; unitCode: string }[]> {
  return database
    .selectFrom('visits')
    .innerJoin('doctors', 'doctors.id', 'visits.doctorId')
    .innerJoin('units', 'units.id', 'visits.unitId')
    .select(['visits.code', 'doctors.code as doctorCode', 'units.code as unitCode'])
    .where(matchCodes('visits.code', codes))
    .where('units.confidential', '=', true)
    .execute();
}

/** `patientId` is null for an appointment whose profile is not linked. */
export function listAppointmentPatients(
  database: Database,
  appointmentIds: string[],
): Promise<{ id: string; startsAt: string; patientId: string | null }[]> {
  return database
    .selectFrom('appointments')
    .select(['id', 'startsAt', 'patientId'])
    .where(sql<boolean>`appointments.id = any (${appointmentIds})`)
    .execute();
}

/** Returns the appointments of the visits with `codes` that no other published visit has. */
export async function listExclusiveAppointmentIds(
  database: Database,
  codes: string[],
): Promise<string[]> {
  const { rows } = await sql<{ appointmentId: string }>`
    select appointment_id from visits
    where appointment_id in (select appointment_id from visits where ${matchCodes('code', codes)})
      and not ${IS_UNPUBLISHED_VISIT}
    group by appointment_id having bool_and(${matchCodes('code', codes)})
  `.execute(database);
  return rows.map(({ appointmentId }) => appointmentId);
}

/** Returns the ids of the appointments that `visits` will hide from caregivers once they are stored. */
export async function listRestrictedAppointmentIds(
  database: Database,
  visits: Insertable<Visits>[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select appointments.id
    from unnest(
      ${visits.map((visit) => visit.appointmentId)}::uuid[],
      ${visits.map((visit) => visit.patientId)}::uuid[],
      ${visits.map((visit) => visit.doctorId)}::uuid[],
      ${visits.map((visit) => visit.unitId)}::uuid[],
      ${visits.map((visit) => visit.visitedAt)}::timestamptz[],
      ${visits.map((visit) => visit.selfOnly)}::boolean[],
      ${visits.map((visit) => visit.summary)}::text[]
    ) as visits (appointment_id, patient_id, doctor_id, unit_id, visited_at, self_only, summary)
    join appointments on appointments.patient_id = visits.patient_id and ${IS_VISIT_OF_APPOINTMENT}
    where ${buildSelfOnlyCondition('visits')}
  `.execute(database);
  return rows.map(({ id }) => id);
}

export async function deleteRecords(
  transaction: Transaction,
  table: VisitTable,
  ids: string[],
): Promise<void> {
  await transaction
    .deleteFrom(table)
    .where(sql<boolean>`id = any (${ids})`)
    .execute();
}

/** A unit that is only the default of the stored doctor is not kept when the doctor is corrected. */
export async function listStoredVisits(
  database: Database,
  items: PartialItem<VisitImport, 'code'>[],
): Promise<StoredItem<VisitImport>[]> {
  const doctorCodeByVisitCode = new Map(items.map(({ code, doctorCode }) => [code, doctorCode]));
  const visits = await database
    .selectFrom('visits')
    .innerJoin('patients', 'patients.id', 'visits.patientId')
    .innerJoin('doctors', 'doctors.id', 'visits.doctorId')
    .innerJoin('units', 'units.id', 'visits.unitId')
    .select(['visits.code', 'patientNumber', 'summary', 'appointmentId', 'releaseAt', 'selfOnly'])
    .select(['doctors.code as doctorCode', 'units.code as unitCode'])
    .select(sql<string>`visited_at::date`.as('date'))
    .select(sql<string>`to_char(visited_at, 'HH24:MI')`.as('time'))
    .select(sql<boolean>`visits.unit_id = doctors.unit_id`.as('hasDefaultUnit'))
    .where(matchCodes('visits.code', [...doctorCodeByVisitCode.keys()]))
    .execute();

  return visits.map(({ hasDefaultUnit, ...visit }) => {
    const doctorCode = doctorCodeByVisitCode.get(visit.code) ?? visit.doctorCode;
    return hasDefaultUnit && doctorCode !== visit.doctorCode ? { ...visit, unitCode: null } : visit;
  });
}

export function listStoredFollowUps(
  database: Database,
  keys: { code: string }[],
): Promise<StoredItem<FollowUpImport>[]> {
  const codes = keys.map((key) => key.code);

  return database
    .selectFrom('followUps')
    .innerJoin('visits', 'visits.id', 'followUps.visitId')
    .select(['followUps.code', 'visits.code as visitCode', 'dueDate', 'description', 'status'])
    .select('testCodes')
    .where(matchCodes('followUps.code', codes))
    .execute();
}

/** Returns the home care requests for the follow-ups of the visits that meet `visitCondition`. */
export function listFollowUpRequests(
  transaction: Transaction,
  visitCondition: RawBuilder<boolean>,
): Promise<{ id: string; patientId: string }[]> {
  return transaction
    .selectFrom('homeCareRequests')
    .innerJoin('followUps', 'followUps.id', 'followUpId')
    .innerJoin('visits', 'visits.id', 'visitId')
    .select(['homeCareRequests.id', 'visits.patientId'])
    .where(visitCondition)
    .execute();
}

/** Detaches each of `requests` whose follow-up no longer belongs to its `patientId`. */
export async function detachMovedRequests(
  transaction: Transaction,
  requests: { id: string; patientId: string }[],
): Promise<void> {
  await sql`
    update home_care_requests set follow_up_id = null
    from follow_ups, unnest(
      ${requests.map(({ id }) => id)}::uuid[], ${requests.map(({ patientId }) => patientId)}::uuid[]
    ) as previous (request_id, patient_id)
    where home_care_requests.id = request_id and follow_ups.id = follow_up_id
      and follow_ups.patient_id <> previous.patient_id
  `.execute(transaction);
}
