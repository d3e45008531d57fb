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
