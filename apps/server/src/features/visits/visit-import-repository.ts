import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';

export type VisitTable = 'visits' | 'followUps';

/** Lists the patients that have a linked profile and a row of `table` with one of `codes`. */
export async function listLinkedPatientIds(
  transaction: Transaction,
  table: VisitTable,
  codes: string[],
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('visits')
    .innerJoin('profiles', 'profiles.patientId', 'visits.patientId')
    .leftJoin('followUps', 'followUps.visitId', 'visits.id')
    .select('visits.patientId')
    .distinct()
    .where(sql<boolean>`${sql.id(table, 'code')} = any (${codes})`)
    .execute();
  return rows.map(({ patientId }) => patientId);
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

/** `patientId` is null for an appointment whose profile is not linked. */
export function listAppointmentPatients(
  database: Database,
  appointmentIds: string[],
): Promise<{ id: string; patientId: string | null }[]> {
  return database
    .selectFrom('appointments')
    .innerJoin('profiles', 'profiles.id', 'appointments.profileId')
    .select(['appointments.id', 'profiles.patientId'])
    .where(sql<boolean>`appointments.id = any (${appointmentIds})`)
    .execute();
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
