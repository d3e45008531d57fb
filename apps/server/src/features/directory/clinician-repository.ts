import type { StaffMember } from '@portal/contract/staff-sessions';
import type { Database } from '../../database/database.ts';

/** The doctors whose appointments `clinician` may read and join. Empty without an email. */
export async function listOwnDoctorIds(
  database: Database,
  clinician: StaffMember,
): Promise<string[]> {
  if (!clinician.email) return [];

  const doctors = await database
    .selectFrom('doctors')
    .select('id')
    .where('email', '=', clinician.email)
    .execute();
  return doctors.map(({ id }) => id);
}

/** The units whose conversations `clinician` may handle. A doctor who has left a unit is inactive. */
export async function listOwnUnitIds(
  database: Database,
  clinician: StaffMember,
): Promise<string[]> {
  if (!clinician.email) return [];

  const doctors = await database
    .selectFrom('doctors')
    .select('unitId')
    .where('email', '=', clinician.email)
    .where('active', '=', true)
    .execute();
  return doctors.map(({ unitId }) => unitId);
}
