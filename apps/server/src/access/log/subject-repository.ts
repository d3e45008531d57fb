import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';

/** The names of the path parameters that identify whose data a request handles. */
export const REFERENCE_NAMES = [
  'patientId',
  'profileId',
  'userId',
  'appointmentId',
  'callRoomId',
  'conversationId',
  'waitlistEntryId',
  'requestId',
  'paymentId',
] as const;
type ReferenceName = (typeof REFERENCE_NAMES)[number];

export type RecordReferences = Partial<Record<ReferenceName, string[]>>;

/** A subject of the access log is a patient, or else a profile that is not linked. */
const PROFILE_SUBJECT_ID = sql`coalesce(profiles.patient_id, profiles.id)`;

/** For a row of `profiles`. Null for the account holder, whose own reads are not logged. */
export const RELATIVE_SUBJECT_ID = sql<string | null>`
  case when profiles.relation <> 'self' then ${PROFILE_SUBJECT_ID} end
`;

function selectSubjectIds(name: ReferenceName, ids: string[]): RawBuilder<unknown> {
  const fromProfiles = sql`select ${PROFILE_SUBJECT_ID} from profiles`;
  const fromAppointments = sql`select coalesce(patient_id, profile_id) from appointments`;
  const fromRequests = sql`${fromProfiles} join home_care_requests as requests on profile_id = profiles.id`;

  switch (name) {
    case 'patientId':
      return sql`select id from patients where id = any (${ids})`;
    case 'profileId':
      return sql`${fromProfiles} where id = any (${ids})`;
    case 'userId':
      return sql`${fromProfiles} where owner_user_id = any (${ids}) and not is_removed`;
    case 'appointmentId':
      return sql`${fromAppointments} where id = any (${ids})`;
    case 'callRoomId':
      return sql`${fromAppointments} where call_room_id = any (${ids})`;
    case 'waitlistEntryId':
      return sql`select coalesce(patient_id, profile_id) from waitlist_entries where id = any (${ids})`;
    case 'conversationId':
      return sql`select patient_id from conversations where id = any (${ids})`;
    case 'requestId':
      return sql`${fromRequests} where requests.id = any (${ids})`;
    case 'paymentId':
      return sql`${fromRequests} join payments on request_id = requests.id where payments.id = any (${ids})`;
  }
}

/** Returns the subjects that the records of `references` belong to. An unknown id has none. */
export async function listSubjectIds(
  database: Database,
  references: RecordReferences,
): Promise<string[]> {
  const selections = REFERENCE_NAMES.flatMap((name) => {
    const ids = references[name] ?? [];
    return ids.length > 0 ? selectSubjectIds(name, ids) : [];
  });
  if (selections.length === 0) return [];

  const { rows } = await sql<{ id: string }>`
    select distinct id from (${sql.join(selections, sql` union all `)}) as subjects (id)
  `.execute(database);
  return rows.map(({ id }) => id);
}
