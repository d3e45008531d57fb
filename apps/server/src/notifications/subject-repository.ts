import { sql, type RawBuilder } from 'kysely';
import { buildRequestPreparation, HOME_VISIT_ARRIVAL } from '../database/home-visit-columns.ts';
import { buildJsonObject } from '../database/json-object.ts';
import { buildAccountLanguage, buildJoinedUnitName } from '../database/localized-text.ts';
import type { QueryValue } from '../database/query-value.ts';
import {
  buildJoinedProfile,
  buildVisibilityCondition,
  type RecordTable,
} from '../profiles/record-visibility.ts';
import type { SubjectDetails, SubjectKind } from './notification-types.ts';

interface SubjectSource {
  kind: Exclude<SubjectKind, 'profile'>;
  table: RecordTable;
  /** Builds the `SubjectDetails` of `kind` from a row of `table`. */
  details: RawBuilder<unknown>;
  /** False when what the item states about its subject no longer holds. */
  isCurrent?: RawBuilder<boolean>;
}

const CONSULTATION_FIELDS = sql`
  'kind', kind,
  'doctor', (select json_build_object('title', title, 'name', name) from doctors where id = doctor_id),
  'unitName', ${buildJoinedUnitName()},
  'hospitalName', (
    select hospitals.name from units join hospitals on hospitals.id = hospital_id
    where units.id = unit_id
  )
`;

const FROM_PLANNED_FOLLOW_UP = sql`
  from follow_ups
  where visit_id = visits.id and follow_ups.status = 'planned'
    and follow_ups.id = (notifications.parameters ->> 'followUpId')::uuid
    and due_date = (notifications.parameters ->> 'dueDate')::date
`;

const SUBJECT_SOURCES: SubjectSource[] = [
  {
    kind: 'appointment',
    table: 'appointments',
    details: sql`json_build_object(
      ${CONSULTATION_FIELDS},
      'startsAt', starts_at,
      'cancellationReason', cancellation_reason,
      'instructions', instructions
    )`,
    isCurrent: sql`
      starts_at = (notifications.parameters ->> 'startsAt')::timestamptz
      and (status = 'cancelled') = (notifications.type = 'appointment-cancelled')
      and (notifications.type = 'appointment-reminder' or notifications.created_at >= booked_at)
    `,
  },
  {
    kind: 'waitlistEntry',
    table: 'waitlistEntries',
    details: sql`json_build_object(${CONSULTATION_FIELDS}, 'hasAppointment', appointment_id is not null)`,
    isCurrent: sql`status = 'waiting' and (
      select not taken and slots.id = any (slot_ids)
      from slots join free_slot_snapshots using (doctor_id, kind)
      where slots.id = (notifications.parameters ->> 'slotId')::uuid
    )`,
  },
  {
    kind: 'clinicalItem',
    table: 'clinicalItems',
    details: buildJsonObject('clinicalItems', ['name']),
  },
  {
    kind: 'conversation',
    table: 'conversations',
    details: sql`json_build_object('unitName', ${buildJoinedUnitName()})`,
  },
  {
    kind: 'document',
    table: 'documents',
    details: buildJsonObject('documents', ['category', 'facility', 'date']),
  },
  {
    kind: 'labReport',
    table: 'labReports',
    details: buildJsonObject('labReports', ['name', 'effectiveAt', 'category']),
    // stored_text can name further reports, which may have been retracted or restricted since.
    isCurrent: sql`not exists (
      select from jsonb_array_elements_text(notifications.parameters -> 'namedReportIds') as named_id
      where not exists (
        select from lab_reports as named
        where named.id = named_id::uuid and named.patient_id = lab_reports.patient_id
          and (named.id = lab_reports.id or (named.release_at is null and not named.self_only))
      )
    )`,
  },
  {
    kind: 'visit',
    table: 'visits',
    details: sql`(select json_build_object('followUpDescription', description) ${FROM_PLANNED_FOLLOW_UP})`,
    isCurrent: sql`exists (select ${FROM_PLANNED_FOLLOW_UP})`,
  },
  {
    kind: 'homeCareRequest',
    table: 'homeCareRequests',
    details: sql`json_build_object(
      'type', home_care_requests.type,
      'preferredDate', preferred_date,
      'timeWindow', time_window,
      'arrival', ${HOME_VISIT_ARRIVAL},
      'preparation', ${buildRequestPreparation(buildAccountLanguage(sql.ref('profiles.ownerUserId')))},
      'price', price,
      'currency', currency
    )`,
    isCurrent: sql`(notifications.type <> 'homecare-reminder' or (
      status <> 'cancelled'
      and arrival_starts_at = (notifications.parameters ->> 'startsAt')::timestamptz
    ))`,
  },
];

/** A `when` clause that yields `value`, or null when the joined profile cannot see the subject. */
function buildSubjectCase(
  { kind, table, isCurrent }: SubjectSource,
  value: RawBuilder<unknown>,
  now: QueryValue<Date>,
): RawBuilder<unknown> {
  return sql`when ${sql.lit(kind)} then (
    select ${value} from ${sql.table(table)}
    where id = notifications.subject_id
      and ${buildVisibilityCondition(table, buildJoinedProfile(now))}
      and ${isCurrent ?? sql`true`}
  )`;
}

/** True for a row of `notifications`, joined with its profile, whose subject is visible and current. */
export function buildSubjectCondition(now: QueryValue<Date>): RawBuilder<boolean> {
  const cases = SUBJECT_SOURCES.map((source) => buildSubjectCase(source, sql`true`, now));

  return sql`case subject_kind when 'profile' then true ${sql.join(cases, sql` `)} end`;
}

export function buildSubjectDetails(now: Date): RawBuilder<SubjectDetails[SubjectKind]> {
  const cases = SUBJECT_SOURCES.map((source) => buildSubjectCase(source, source.details, now));

  return sql`case subject_kind
    when 'profile' then ${buildJsonObject('profiles', ['birthDate'])}
    ${sql.join(cases, sql` `)}
  end`;
}
