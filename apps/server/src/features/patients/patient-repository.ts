import type { Transaction } from '../../database/database.ts';

/** Blocks a change of the patient's identity until `transaction` ends. */
export function lockPatientIdentity(
  transaction: Transaction,
  patientNumber: string,
): Promise<{ id: string; identityNumber: string; birthDate: string } | undefined> {
  return transaction
    .selectFrom('patients')
    .select(['id', 'identityNumber', 'birthDate'])
    .where('patientNumber', '=', patientNumber)
    .forShare()
    .executeTakeFirst();
}

/** Violates a foreign key while the patient has published records. */
export async function deletePatient(transaction: Transaction, patientId: string): Promise<void> {
  await transaction.deleteFrom('patients').where('id', '=', patientId).execute();
}
