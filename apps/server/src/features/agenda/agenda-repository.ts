import type { AgendaItem } from '@portal/contract/agenda';
import { buildRecordLink, type LinkedRecordKind } from '@portal/contract/record-links';
import { sql, type RawBuilder } from 'kysely';
import { RELATIVE_SUBJECT_ID } from '../../access/log/subject-repository.ts';
import { createPlaceholder, defineCompiledQuery } from '../../database/compiled-query.ts';
import type { Database } from '../../database/database.ts';
import { HOME_VISIT_ARRIVAL } from '../../database/home-visit-columns.ts';
import { buildJoinedUnitName } from '../../database/localized-text.ts';
import { buildActiveConsentCondition } from '../../profiles/consent-conditions.ts';
import { buildJoinedProfile, buildVisibilityCondition } from '../../profiles/record-visibility.ts';
import { buildUpcomingCondition } from '../appointments/appointment-repository.ts';
import { IS_UNREAD_CONVERSATION } from '../conversations/conversation-conditions.ts';
import { IS_ACTIVE_REQUEST } from '../home-care/request-repository.ts';
import { REPORT_COUNTS } from '../../profiles/lab-count-repository.ts';
import { buildFollowUp } from '../visits/follow-ups/follow-up-repository.ts';
import { buildWaitingCondition, selectOfferedSlots } from '../waitlist/waitlist-conditions.ts';

const APPOINTMENT_HORIZON_DAYS = 7;
const FOLLOW_UP_HORIZON_DAYS = 14;

/** Per profile, for the kinds that a hospital's import can create in any number. */
const MAX_RECORD_COUNT = 20;

interface AgendaInput {
  userId: string;
  now: Date;
}

const USER_ID = createPlaceholder<string>('userId');
const NOW = createPlaceholder<Date>('now');
const JOINED_PROFILE = buildJoinedProfile(NOW);

/** `recordKind` and `recordId` name the record that `link` opens. */
type AgendaRow = Omit<AgendaItem, 'profileId' | 'link'> & {
  recordKind: LinkedRecordKind;
  recordId: string;
};

function selectAppointments(): RawBuilder<AgendaRow> {
  return sql`
    select 'appointment' as kind, id, 'appointment' as record_kind, id as record_id,
      appointments.kind as type, starts_at, ends_at, array[]::uuid[] as overlapping_profile_ids,
      ${buildJoinedUnitName()} as unit_name
    from appointments
    where ${buildVisibilityCondition('appointments', JOINED_PROFILE)}
      and ${buildUpcomingCondition(NOW)}
      and starts_at <= ${NOW}::timestamptz + make_interval(days => ${sql.lit(APPOINTMENT_HORIZON_DAYS)})
  `;
}

function selectWaitlistEntries(): RawBuilder<AgendaRow> {
  return sql`
    select 'waitlistEntry' as kind, id, 'waitlistEntry' as record_kind, id as record_id,
      waitlist_entries.kind as type, appointment_id is not null as has_appointment,
      ${buildJoinedUnitName()} as unit_name,
      (select min(starts_at) from (${selectOfferedSlots(JOINED_PROFILE)}) as slots) as offered_starts_at
    from waitlist_entries
    where ${buildVisibilityCondition('waitlistEntries', JOINED_PROFILE)} and ${buildWaitingCondition(NOW)}
  `;
}

/** One row per subject, because each correction adds a notification. */
function selectUnreadSubjects(subjectKind: 'labReport' | 'document'): RawBuilder<unknown> {
  return sql`(
    select subject_id, max(notifications.created_at) as published_at,
      bool_and(parameters @> '{"isCorrection": true}') as is_correction
    from notifications
    where user_id = profiles.owner_user_id and profile_id = profiles.id and read_at is null
      and type = 'result-ready' and subject_kind = ${sql.lit(subjectKind)}
    group by subject_id
  )`;
}

function selectUnreadLabReports(): RawBuilder<AgendaRow> {
  return sql`
    select 'labReport' as kind, id, 'labReport' as record_kind, id as record_id,
      published_at, is_correction, name, is_critical
    from ${selectUnreadSubjects('labReport')} as unread, lateral (
      select id, name, ${REPORT_COUNTS.criticalCount} > 0 as is_critical from lab_reports
      where id = subject_id and ${buildVisibilityCondition('labReports', JOINED_PROFILE)}
      limit 1
    ) as report
    order by is_critical desc, published_at desc, id
    limit ${sql.lit(MAX_RECORD_COUNT)}
  `;
}

function selectUnreadDocuments(): RawBuilder<AgendaRow> {
  return sql`
    select 'document' as kind, id, 'document' as record_kind, id as record_id,
      published_at, is_correction, category as type
    from ${selectUnreadSubjects('document')} as unread, lateral (
      select id, category from documents
      where id = subject_id and ${buildVisibilityCondition('documents', JOINED_PROFILE)}
      limit 1
    ) as document
    order by published_at desc, id
    limit ${sql.lit(MAX_RECORD_COUNT)}
  `;
}

function selectConversations(): RawBuilder<AgendaRow> {
  return sql`
    select 'conversation' as kind, id, 'conversation' as record_kind, id as record_id,
      subject_kind as type, status, updated_at, ${IS_UNREAD_CONVERSATION} as is_unread,
      ${buildJoinedUnitName()} as unit_name
    from conversations
    where ${buildVisibilityCondition('conversations', JOINED_PROFILE)}
      and (status = 'awaitingReply' or ${IS_UNREAD_CONVERSATION})
  `;
}

function selectDueFollowUps(): RawBuilder<AgendaRow> {
  const today = sql`${NOW}::timestamptz::date`;

  return sql`
    select 'followUp' as kind, id, 'visit' as record_kind, visit_id as record_id,
      description, due_date, details -> 'isOverdue' as is_overdue, details -> 'doctor' as doctor,
      details -> 'tests' as tests, details -> 'canOrderTests' as can_order_tests,
      details -> 'appointment' as appointment, details -> 'request' as request
    from follow_ups, lateral (
      select ${buildFollowUp(JOINED_PROFILE)} as details from visits
      where visits.id = visit_id and ${buildVisibilityCondition('visits', JOINED_PROFILE)}
      limit 1
    ) as visit
    where follow_ups.patient_id = profiles.patient_id and status = 'planned'
      and due_date <= ${today} + ${sql.lit(FOLLOW_UP_HORIZON_DAYS)}
      and details -> 'request' ->> 'status' is distinct from 'completed'
    order by due_date desc, id
    limit ${sql.lit(MAX_RECORD_COUNT)}
  `;
}

function selectActiveRequests(): RawBuilder<AgendaRow> {
  return sql`
    select 'homeCare' as kind, id, 'homeCareRequest' as record_kind, id as record_id,
      type, status, preferred_date, ${HOME_VISIT_ARRIVAL} as arrival, price, currency
    from home_care_requests
    where ${buildVisibilityCondition('homeCareRequests', JOINED_PROFILE)} and ${IS_ACTIVE_REQUEST}
  `;
}

/**
 * Each source selects the items of one kind for the joined row of `profiles`. A lateral subquery with
 * `limit 1` forces a primary key probe, where a join could read the patient's whole history.
 */
const ITEM_SOURCES = [
  selectAppointments(),
  selectWaitlistEntries(),
  selectUnreadLabReports(),
  selectUnreadDocuments(),
  selectConversations(),
  selectDueFollowUps(),
  selectActiveRequests(),
];

// One statement, because every launch of the app requests it.
const queryAgenda = defineCompiledQuery<
  AgendaInput,
  { profileId: string; relativeSubjectId: string | null; item: AgendaRow }
>((database) => {
  const selections = ITEM_SOURCES.map(
    (source) => sql`select to_json(source) as item from (${source}) as source`,
  );
  const items = sql<{ item: AgendaRow }>`(${sql.join(selections, sql` union all `)})`;

  return database
    .selectFrom('profiles')
    .crossJoinLateral(items.as('items'))
    .select(['profiles.id as profileId', RELATIVE_SUBJECT_ID.as('relativeSubjectId'), 'item'])
    .where('profiles.ownerUserId', '=', USER_ID)
    .where(buildActiveConsentCondition(NOW));
});

export interface Agenda {
  items: AgendaItem[];
  /** The relatives that `items` are about, for the access log. */
  subjectIds: string[];
}

/** The items are unordered, and `overlappingProfileIds` is empty. */
export async function readAgenda(database: Database, input: AgendaInput): Promise<Agenda> {
  const rows = await queryAgenda(database, input);

  const items = rows.map(({ profileId, item: { recordKind, recordId, ...item } }) => {
    const link = buildRecordLink(recordKind, recordId, profileId);
    return { ...item, profileId, link } as AgendaItem;
  });
  return { items, subjectIds: rows.flatMap((row) => row.relativeSubjectId ?? []) };
}
