import { sql, type RawBuilder } from 'kysely';
import { buildJsonObject } from '../database/json-object.ts';
import {
  buildVisibilityCondition,
  JOINED_PROFILE,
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

const SUBJECT_SOURCES: SubjectSource[] = [
  {
    kind: 'appointment',
    table: 'appointments',
    details: sql`json_build_object(
      'kind', kind,
      'startsAt', starts_at,
      'cancellationReason', cancellation_reason,
      'doctor', (select json_build_object('title', title, 'name', name) from doctors where id = doctor_id),
      'unitName', (select name from units where id = unit_id),
      'hospitalName', (
        select hospitals.name from units join hospitals on hospitals.id = hospital_id
        where units.id = unit_id
      )
    )`,
    isCurrent: sql`
      starts_at = (notifications.parameters ->> 'startsAt')::timestamptz
      and (status = 'cancelled') = (notifications.type = 'appointment-cancelled')
    `,
  },
  {
    kind: 'document',
    table: 'documents',
    details: buildJsonObject('documents', ['category', 'facility', 'date']),
  },
  {
    kind: 'labReport',
    table: 'labReports',
    details: buildJsonObject('labReports', ['name', 'effectiveAt']),
    // stored_text can name further reports, and a retracted one may have been another person's.
    isCurrent: sql`not exists (
      select from jsonb_array_elements_text(notifications.parameters -> 'namedReportIds') as named_id
      where not exists (
        select from lab_reports as named
        where named.id = named_id::uuid and named.patient_id = lab_reports.patient_id
      )
    )`,
  },
  {
    kind: 'homeCareRequest',
    table: 'homeCareRequests',
    details: buildJsonObject('homeCareRequests', [
      'type',
      'preferredDate',
      'timeWindow',
      'price',
      'currency',
    ]),
  },
];

/** A `when` clause that yields `value`, or null when the joined profile cannot see the subject. */
function buildSubjectCase(
  { kind, table, isCurrent }: SubjectSource,
  value: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`when ${sql.lit(kind)} then (
    select ${value} from ${sql.table(table)}
    where id = notifications.subject_id
      and ${buildVisibilityCondition(table, JOINED_PROFILE)}
      and ${isCurrent ?? sql`true`}
  )`;
}

/** True for a row of `notifications`, joined with its profile, whose subject is visible and current. */
export function buildSubjectCondition(): RawBuilder<boolean> {
  const cases = SUBJECT_SOURCES.map((source) => buildSubjectCase(source, sql`true`));

  return sql`case subject_kind when 'profile' then true ${sql.join(cases, sql` `)} end`;
}

export function buildSubjectDetails(): RawBuilder<SubjectDetails[SubjectKind]> {
  const cases = SUBJECT_SOURCES.map((source) => buildSubjectCase(source, source.details));

  return sql`case subject_kind
    when 'profile' then ${buildJsonObject('profiles', ['birthDate'])}
    ${sql.join(cases, sql` `)}
  end`;
}
