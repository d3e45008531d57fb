import type { Transaction } from '../../database/database.ts';
import { findPatientIdsByNumber } from '../../imports/patient-number-repository.ts';

/** Blocks a change of the patient's identity until `transaction` ends. */
export async function lockPatientIdentity(
  transaction: Transaction,
  patientNumber: string,
): Promise<{ id: string; identityNumber: string | null; birthDate: string } | undefined> {
  const patientId = (await findPatientIdsByNumber(transaction, [patientNumber])).get(patientNumber);
  if (!patientId) return undefined;

  return transaction
    .selectFrom('patients')
    .select(['id', 'identityNumber', 'birthDate'])
    .where('id', '=', patientId)
    .forShare()
    .executeTakeFirst();
}

/** The profile's bookings without a `code` whose patient lacks the profile's identity number. */
export async function lockMisplacedBookingIds(
  transaction: Transaction,
  profileId: string,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('appointments')
    .innerJoin('profiles', 'profiles.id', 'appointments.profileId')
    .innerJoin('patients', 'patients.id', 'appointments.patientId')
    .select('appointments.id')
    .where('profiles.id', '=', profileId)
    .where('appointments.code', 'is', null)
    .whereRef('patients.identityNumber', 'is distinct from', 'profiles.identityNumber')
    .orderBy('appointments.id')
    .forNoKeyUpdate('appointments')
    .execute();
  return rows.map(({ id }) => id);
}

export async function detachBookings(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction
    .updateTable('appointments')
    .set({ patientId: null })
    .where('id', 'in', ids)
    .execute();
}

/** Violates a foreign key while the patient has published records, other than cancelled appointments. */
export async function deletePatient(transaction: Transaction, patientId: string): Promise<void> {
  // An app booking stays with its profile.
  await transaction
    .updateTable('appointments')
    .set({ patientId: null, code: null, importedRow: null })
    .where('patientId', '=', patientId)
    .where('profileId', 'is not', null)
    .execute();
  await transaction
    .deleteFrom('appointments')
    .where('patientId', '=', patientId)
    .where('status', '=', 'cancelled')
    .execute();

  await transaction.deleteFrom('patients').where('id', '=', patientId).execute();
}
