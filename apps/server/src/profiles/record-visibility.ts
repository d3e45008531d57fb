import { UNLISTED_STATUSES } from '@portal/contract/clinical-status';
import { sql, type RawBuilder } from 'kysely';
import type { AuthorizedProfile } from '../access/profile-access.ts';
import type { QueryValue } from '../database/query-value.ts';
import type { ProfileParameters } from './profile-query.ts';

/** The row of `profiles` in a query that covers several profiles. The query must check consent. */
export function buildJoinedProfile(now: QueryValue<Date>): ProfileParameters {
  return {
    id: sql.ref('profiles.id'),
    ownerUserId: sql.ref('profiles.ownerUserId'),
    patientId: sql.ref('profiles.patientId'),
    isSelf: sql`(profiles.relation = 'self')`,
    authorizedAt: sql`${now}`,
  };
}

export type ReadingProfile = AuthorizedProfile | ProfileParameters;

/** For a reader other than the account, such as a call's clinician. The caller must check consent. */
export function buildProfileLookup(profileId: string, now: Date): ReadingProfile {
  const { ownerUserId, patientId, isSelf, authorizedAt } = buildJoinedProfile(now);
  const fromProfile = sql`from profiles where id = ${profileId}`;

  return {
    id: sql<string>`${profileId}`,
    ownerUserId: sql<string>`(select ${ownerUserId} ${fromProfile})`,
    patientId: sql<string | null>`(select ${patientId} ${fromProfile})`,
    isSelf: sql<boolean>`(select ${isSelf} ${fromProfile})`,
    authorizedAt,
  };
}

/** Tables whose rows a profile creates. */
type ProfileRecordTable =
  'appointments' | 'clinicalItems' | 'documents' | 'homeCareRequests' | 'waitlistEntries';

/** Tables whose rows the hospital publishes to a patient. */
export type HospitalRecordTable =
  'appointments' | 'clinicalItems' | 'documents' | 'labReports' | 'visits';

export type RecordTable = ProfileRecordTable | HospitalRecordTable | 'conversations' | 'labValues';

export function buildProfileRecordCondition(
  table: ProfileRecordTable,
  profile: ReadingProfile,
): RawBuilder<boolean> {
  return sql`${sql.id(table, 'profileId')} = ${profile.id}`;
}

// The subqueries below are scalar, so that each is an index probe in every plan.

/** True when the unit that `unitIdColumn` references is confidential. */
function buildConfidentialUnitCondition(unitIdColumn: string): RawBuilder<boolean> {
  return sql`(select confidential from units where units.id = ${sql.ref(unitIdColumn)})`;
}

/** A document of a visit has the restrictions of that visit as well as its own. */
function selectFromDocumentVisit(expression: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select ${expression} from visits where visits.id = documents.visit_id)`;
}

/**
 * Joins `visits` to `appointments`. The hospital has no `appointmentId` for its own bookings, so a
 * visit without one belongs to its patient's appointments with the same doctor on the same day.
 */
export const IS_VISIT_OF_APPOINTMENT = sql<boolean>`(
  visits.appointment_id = appointments.id or (
    visits.appointment_id is null
    and visits.patient_id = appointments.patient_id and visits.doctor_id = appointments.doctor_id
    and visits.visited_at >= date_trunc('day', appointments.starts_at)
    and visits.visited_at < date_trunc('day', appointments.starts_at) + interval '1 day'
  )
)`;

/** Null for a row of `table` that was released when it was published. */
export function buildReleaseTime(table: HospitalRecordTable): RawBuilder<string | null> {
  if (table === 'appointments') return sql`null::timestamptz`;
  if (table !== 'documents') return sql`${sql.id(table, 'releaseAt')}`;

  return sql`greatest(documents.release_at, ${selectFromDocumentVisit(buildReleaseTime('visits'))})`;
}

/** True for a visit that only holds a call's follow-ups. A published visit always has a summary. */
export const IS_UNPUBLISHED_VISIT = sql<boolean>`visits.summary = ''`;

/** Until the hospital publishes a visit, it can restrict that visit only through its appointment. */
export const HAS_SELF_ONLY_CALL = sql<boolean>`(
  ${IS_UNPUBLISHED_VISIT} and (
    select self_only or withheld from appointments where appointments.id = visits.appointment_id
  ) is true
)`;

export function buildSelfOnlyCondition(table: HospitalRecordTable): RawBuilder<boolean> {
  switch (table) {
    case 'appointments':
      return sql`(
        appointments.self_only or ${buildConfidentialUnitCondition('appointments.unitId')} or (
          select bool_or(${buildSelfOnlyCondition('visits')}) from visits
          where ${IS_VISIT_OF_APPOINTMENT}
        ) is true
      )`;
    case 'visits':
      return sql`(
        visits.self_only or ${buildConfidentialUnitCondition('visits.unitId')} or ${HAS_SELF_ONLY_CALL}
      )`;
    case 'documents':
      return sql`(
        documents.self_only or ${selectFromDocumentVisit(buildSelfOnlyCondition('visits'))} is true
      )`;
    case 'clinicalItems':
    case 'labReports':
      return sql`${sql.id(table, 'selfOnly')}`;
  }
}

/**
 * The `patientId` of an unlinked profile is null, which equals no row. Known values of `profile` are
 * resolved here, because PostgreSQL plans a statement on every call when a parameter removes a branch.
 */
export function buildHospitalRecordCondition(
  table: HospitalRecordTable,
  profile: ReadingProfile,
): RawBuilder<boolean> {
  if (profile.patientId === null) return sql`false`;

  const isReleasedRecord = sql<boolean>`(
    ${sql.id(table, 'patientId')} = ${profile.patientId}
    and (${buildReleaseTime(table)} > ${profile.authorizedAt}) is not true
  )`;
  if (profile.isSelf === true) return isReleasedRecord;

  return sql`(${isReleasedRecord} and (${profile.isSelf} or not ${buildSelfOnlyCondition(table)}))`;
}

/** An entry is shared like a booking, and is hidden with the appointment that it would move. */
function buildWaitlistEntryCondition(profile: ReadingProfile): RawBuilder<boolean> {
  const isShared = sql`(
    waitlist_entries.patient_id = ${profile.patientId}
    and (${profile.isSelf} or not ${buildConfidentialUnitCondition('waitlistEntries.unitId')})
  )`;

  return sql`(
    (${buildProfileRecordCondition('waitlistEntries', profile)} or ${isShared})
    and (waitlist_entries.appointment_id is null or (
      select ${buildVisibilityCondition('appointments', profile)}
      from appointments where appointments.id = waitlist_entries.appointment_id
    ))
  )`;
}

function selectSubjectSelfOnly(table: HospitalRecordTable): RawBuilder<boolean | null> {
  return sql`(
    select ${buildSelfOnlyCondition(table)} from ${sql.table(table)}
    where ${sql.id(table, 'id')} = conversations.subject_id
  )`;
}

/** Replies discuss the patient's records, so a conversation needs the link and has their restrictions. */
function buildConversationCondition(profile: ReadingProfile): RawBuilder<boolean> {
  const isSubjectSelfOnly = sql`case conversations.subject_kind
    when 'visit' then ${selectSubjectSelfOnly('visits')}
    when 'labReport' then ${selectSubjectSelfOnly('labReports')}
    when 'medication' then ${selectSubjectSelfOnly('clinicalItems')}
  end`;
  const isSelfOnly = sql`(
    ${buildConfidentialUnitCondition('conversations.unitId')}
    or coalesce(${isSubjectSelfOnly}, conversations.was_subject_self_only)
  )`;

  return sql`(
    conversations.profile_id = ${profile.id}
    and conversations.patient_id = ${profile.patientId}
    and (${profile.isSelf} or ${isSelfOnly} is not true)
  )`;
}

/** True for a row of `table` that `profile` may read. Every read for a patient applies it. */
export function buildVisibilityCondition(
  table: RecordTable,
  profile: ReadingProfile,
): RawBuilder<boolean> {
  switch (table) {
    case 'appointments':
      return sql`(
        ${buildProfileRecordCondition(table, profile)}
        or (${buildHospitalRecordCondition(table, profile)} and not appointments.withheld)
      )`;
    case 'clinicalItems':
      return sql`(
        (${buildProfileRecordCondition(table, profile)} or ${buildHospitalRecordCondition(table, profile)})
        and clinical_items.status <> all (${UNLISTED_STATUSES})
      )`;
    case 'homeCareRequests':
      return buildProfileRecordCondition(table, profile);
    case 'documents':
      return sql`(
        ${buildProfileRecordCondition(table, profile)}
        or ${buildHospitalRecordCondition(table, profile)}
      )`;
    case 'waitlistEntries':
      return buildWaitlistEntryCondition(profile);
    case 'conversations':
      return buildConversationCondition(profile);
    case 'labValues':
      return sql`(lab_values.patient_id = ${profile.patientId} and exists (
        select from lab_report_observations as listing
        join lab_reports on lab_reports.id = listing.report_id
        where listing.observation_id = lab_values.observation_id
          and ${buildHospitalRecordCondition('labReports', profile)}
      ))`;
    default:
      return buildHospitalRecordCondition(table, profile);
  }
}
