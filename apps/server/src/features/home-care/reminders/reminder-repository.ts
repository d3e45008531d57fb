import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';

// 18:00 hospital time on the day before the visit.
const REMINDER_TIME = sql<Date>`((arrival_starts_at::date - 1) + time '18:00')::timestamptz`;

interface DueVisit {
  id: string;
  profileId: string;
  startsAt: string;
}

export function listDueVisits(database: Database, now: Date): Promise<DueVisit[]> {
  const hasReminder = sql<boolean>`exists (
    select from notifications
    where subject_id = home_care_requests.id and notifications.type = 'homecare-reminder'
      and (parameters ->> 'startsAt')::timestamptz = arrival_starts_at
  )`;

  return database
    .selectFrom('homeCareRequests')
    .select(['id', 'profileId', sql<string>`arrival_starts_at`.as('startsAt')])
    .where('status', '=', sql.lit('confirmed'))
    .where('arrivalStartsAt', '>', now.toISOString())
    .where(sql<boolean>`${REMINDER_TIME} between arrival_set_at and ${now}`)
    .where((eb) => eb.not(hasReminder))
    .execute();
}
