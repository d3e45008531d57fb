import type {
  ConversationHeading,
  ConversationSubjectKind,
  SubjectReference,
} from '@portal/contract/conversations';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { QueryValue } from '../../database/query-value.ts';
import { buildVisibilityCondition, type ReadingProfile } from '../../profiles/record-visibility.ts';
import { buildListedItemCondition } from '../clinical-lists/clinical-item-repository.ts';

/** Only a visit has a `unitId`. */
type Subject = NonNullable<ConversationHeading['subject']> & { unitId?: string };

/** Yields null when the record does not exist, or `profile` cannot read it. */
export function buildSubject(
  profile: ReadingProfile,
  subjectKind: QueryValue<ConversationSubjectKind>,
  subjectId: QueryValue<string>,
): RawBuilder<Subject | null> {
  return sql`case ${subjectKind}::conversation_subject_kind
    when 'visit' then (
      select json_build_object('id', id, 'name', null, 'occurredAt', visited_at, 'unitId', unit_id)
      from visits where id = ${subjectId} and ${buildVisibilityCondition('visits', profile)}
    )
    when 'labReport' then (
      select json_build_object('id', id, 'name', name, 'occurredAt', effective_at)
      from lab_reports where id = ${subjectId} and ${buildVisibilityCondition('labReports', profile)}
    )
    when 'medication' then (
      select json_build_object('id', id, 'name', name, 'occurredAt', null)
      from clinical_items
      where id = ${subjectId} and kind = 'medication' and ${buildListedItemCondition(profile)}
    )
  end`;
}

export async function findSubject(
  database: Database,
  profile: ReadingProfile,
  { subjectKind, subjectId }: SubjectReference,
): Promise<Subject | undefined> {
  const { subject } = await database
    .selectNoFrom(buildSubject(profile, subjectKind, subjectId).as('subject'))
    .executeTakeFirstOrThrow();
  return subject ?? undefined;
}
