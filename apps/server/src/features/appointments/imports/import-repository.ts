import type { AppointmentImport } from '@portal/contract/appointment-imports';
import { sql } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import type { StoredItem } from '../../../imports/import-row.ts';
import { matchCodes } from '../../../imports/reference-repository.ts';
import type { RecordScope } from '../../../profiles/record-reader-repository.ts';
import type { AppointmentState, HospitalRow } from './import-types.ts';

type LastImport = Pick<HospitalRow, 'code' | 'patientId' | 'instructions' | 'importedRow'> & {
  patientNumber: string;
};

/** A stored appointment that a row may describe. */
export interface MatchCandidate extends Pick<
  AppointmentState,
  'id' | 'code' | 'status' | 'patientId'
> {
  rowCode: string;
  matchedBy: 'code' | 'appointmentId' | 'start';
  /** The patient for whom it was booked in the app, when that is known. */
  bookedPatientId: string | null;
}

export function buildAppointmentScope(appointmentIds: string[]): RecordScope {
  return {
    table: 'appointments',
    condition: sql`appointments.id in (select unnest(${appointmentIds}::uuid[]))`,
  };
}

export function listLastImports(
  transaction: Transaction,
  keys: { code: string }[],
): Promise<LastImport[]> {
  const codes = keys.map((key) => key.code);

  return transaction
    .selectFrom('appointments')
    .innerJoin('patients', 'patients.id', 'appointments.patientId')
    .select(['code', 'patientId', 'patientNumber', 'instructions', 'importedRow'])
    .where(matchCodes('code', codes))
    .$castTo<LastImport>()
    .execute();
}

/** An omitted field keeps the value that the hospital last sent, so that it is not seen as a change. */
export async function listStoredAppointments(
  transaction: Transaction,
  keys: { code: string }[],
): Promise<StoredItem<AppointmentImport>[]> {
  const lastImports = await listLastImports(transaction, keys);

  return lastImports.map(({ code, patientNumber, instructions, importedRow }) => ({
    ...importedRow,
    code,
    patientNumber,
    instructions,
    appointmentId: importedRow.appointmentId ?? null,
  }));
}

export async function findUnitIdsByDoctor(
  transaction: Transaction,
  doctorIds: string[],
): Promise<Map<string, string>> {
  const doctors = await transaction
    .selectFrom('doctors')
    .select(['id', 'unitId'])
    .where(sql<boolean>`id = any (${[...new Set(doctorIds)]})`)
    .execute();
  return new Map(doctors.map(({ id, unitId }) => [id, unitId]));
}

/** Latest booking first. */
export async function listMatchCandidates(
  transaction: Transaction,
  rows: HospitalRow[],
): Promise<MatchCandidate[]> {
  // An unlinked profile has only a typed identity. Its booking must still hold the time, or else
  // anyone could book and cancel a doctor's slots to capture another person's later rows.
  const hasSamePatient = sql`coalesce(appointments.patient_id = sent.patient_id, status <> 'cancelled' and exists (
    select from profiles join patients using (identity_number, birth_date)
    join users on users.id = profiles.owner_user_id
    where profiles.id = appointments.profile_id and patients.id = sent.patient_id and not is_reviewer
  ))`;

  const result = await sql<MatchCandidate>`
    select sent.code as row_code, matched_by, appointments.id, appointments.code, status,
      appointments.patient_id,
      case
        when appointments.code is null then appointments.patient_id
        else (select patient_id from profiles where profiles.id = appointments.profile_id)
      end as booked_patient_id
    from unnest(
      ${rows.map((row) => row.code)}::text[],
      ${rows.map((row) => row.importedRow.appointmentId ?? null)}::uuid[],
      ${rows.map((row) => row.patientId)}::uuid[],
      ${rows.map((row) => row.doctorId)}::uuid[],
      ${rows.map((row) => row.startsAt)}::timestamptz[]
    ) as sent (code, appointment_id, patient_id, doctor_id, starts_at)
    cross join lateral (
      select id, 'code' as matched_by from appointments where code = sent.code
      union all
      select id, 'appointmentId' from appointments where id = sent.appointment_id
      union all
      select id, 'start' from appointments
      where doctor_id = sent.doctor_id and starts_at = sent.starts_at and code is null
        and ${hasSamePatient}
    ) as matches
    join appointments on appointments.id = matches.id
    order by booked_at desc, appointments.id
  `.execute(transaction);
  return result.rows;
}

export function lockAppointmentStates(
  transaction: Transaction,
  appointmentIds: string[],
): Promise<AppointmentState[]> {
  return transaction
    .selectFrom('appointments')
    .select(['id', 'code', 'patientId', 'isHospitalBooked', 'instructions', 'importedRow'])
    .select(['doctorId', 'unitId', 'kind', 'startsAt', 'endsAt', 'slotId', 'callRoomId'])
    .select(['status', 'statusActor', 'isAttendanceUnconfirmed', 'bookedAt'])
    .select(['cancelledBy', 'cancellationReason', 'selfOnly'])
    .select(sql<string[]>`to_json(superseded_starts)`.as('supersededStarts'))
    .where(sql<boolean>`id = any (${appointmentIds})`)
    .orderBy('id')
    .forUpdate()
    .$castTo<AppointmentState>()
    .execute();
}
