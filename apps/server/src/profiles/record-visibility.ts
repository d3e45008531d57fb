import { sql, type RawBuilder } from 'kysely';
import type { AuthorizedProfile } from '../access/profile-access.ts';
import type { ProfileParameters } from './profile-query.ts';

/** The row of `profiles` in a query that covers several profiles. The query must check consent. */
export const JOINED_PROFILE = {
  id: sql.ref<string>('profiles.id'),
  patientId: sql.ref<string | null>('profiles.patientId'),
};

export type ReadingProfile = AuthorizedProfile | ProfileParameters | typeof JOINED_PROFILE;

/** For a reader other than the account, such as a call's clinician. The caller must check consent. */
export function buildProfileLookup(profileId: string): ReadingProfile {
  return {
    id: sql<string>`${profileId}`,
    patientId: sql<string | null>`(select patient_id from profiles where id = ${profileId})`,
  };
}

/** Tables whose rows a profile creates. */
type ProfileRecordTable = 'appointments' | 'documents' | 'homeCareRequests';

/** Tables whose rows the hospital publishes to a patient. */
type HospitalRecordTable = 'documents' | 'labReports' | 'labValues' | 'visits';

export type RecordTable = ProfileRecordTable | HospitalRecordTable;

export function buildProfileRecordCondition(
  table: ProfileRecordTable,
  profile: ReadingProfile,
): RawBuilder<boolean> {
  return sql`${sql.id(table, 'profileId')} = ${profile.id}`;
}

/** The `patientId` of an unlinked profile is null, which equals no row. */
export function buildHospitalRecordCondition(
  table: HospitalRecordTable,
  profile: ReadingProfile,
): RawBuilder<boolean> {
  return sql`${sql.id(table, 'patientId')} = ${profile.patientId}`;
}

/** True for a row of `table` that `profile` may read. Every read for a patient applies it. */
export function buildVisibilityCondition(
  table: RecordTable,
  profile: ReadingProfile,
): RawBuilder<boolean> {
  switch (table) {
    case 'appointments':
    case 'homeCareRequests':
      return buildProfileRecordCondition(table, profile);
    case 'documents':
      return sql`(
        ${buildProfileRecordCondition(table, profile)}
        or ${buildHospitalRecordCondition(table, profile)}
      )`;
    default:
      return buildHospitalRecordCondition(table, profile);
  }
}
