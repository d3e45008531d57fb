import type { Transaction } from '../../database/database.ts';

/** The profile's bookings without a `code` whose patient lacks the profile's identity number. */
export async function lockMismatchedBookingIds(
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
