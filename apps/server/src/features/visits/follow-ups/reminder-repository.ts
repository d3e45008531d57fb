import type { FollowUp } from '@portal/contract/visits';
import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';
import { buildActiveConsentCondition } from '../../../profiles/consent-conditions.ts';
import {
  buildJoinedProfile,
  buildVisibilityCondition,
} from '../../../profiles/record-visibility.ts';
import { buildFollowUp } from './follow-up-repository.ts';

const REMINDER_LEAD_DAYS = sql.lit(7);

/** Returns each planned follow-up of the coming week, for each reader who has not been reminded. */
export function listUnremindedFollowUps(
  database: Database,
  now: Date,
): Promise<{ profileId: string; followUp: FollowUp }[]> {
  const profile = buildJoinedProfile(now);
  const today = sql`${now}::timestamptz::date`;
  const hasReminder = sql<boolean>`exists (
    select from notifications
    where subject_id = visits.id and notifications.profile_id = profiles.id
      and parameters = jsonb_build_object('followUpId', follow_ups.id, 'dueDate', due_date)
      and notifications.created_at >= due_date - ${REMINDER_LEAD_DAYS}
  )`;

  return database
    .selectFrom('followUps')
    .innerJoin('visits', 'visits.id', 'followUps.visitId')
    .innerJoin('profiles', (join) => join.on(buildVisibilityCondition('visits', profile)))
    .select(['profiles.id as profileId', buildFollowUp(profile).as('followUp')])
    .where('followUps.status', '=', sql.lit('planned'))
    .where(sql<boolean>`due_date between ${today} and ${today} + ${REMINDER_LEAD_DAYS}`)
    .where(buildActiveConsentCondition(now))
    .where((eb) => eb.not(hasReminder))
    .execute();
}
