import { addDays } from '@portal/contract/calendar-dates';
import { SHARED_PERIOD_DAYS, type SharedIndicator } from '@portal/contract/sharing';
import { sql } from 'kysely';
import type { CallRoom } from '../../access/call-room-repository.ts';
import type { Database } from '../../database/database.ts';

/** Reads the daily rollup, so the cost does not depend on the number of entries. */
export async function listSharedIndicators(
  database: Database,
  { appointmentId, profileId }: CallRoom,
  today: string,
): Promise<SharedIndicator[]> {
  const statistics = sql`
    select
      coalesce(sum(entry_count), 0)::integer as count,
      case when count(value_sum) > 0 then json_build_object(
        'mean', sum(value_sum) / sum(entry_count),
        'min', min(value_min),
        'max', max(value_max)
      ) end as value,
      case when count(diastolic_sum) > 0 then json_build_object(
        'mean', sum(diastolic_sum) / sum(entry_count),
        'min', min(diastolic_min),
        'max', max(diastolic_max)
      ) end as diastolic
    from indicator_days
    where profile_id = ${profileId}
      and type = shared_indicators.type
      and local_date > ${addDays(today, -SHARED_PERIOD_DAYS)}
  `;

  const latestEntry = sql`
    select json_build_object('value', entry.value, 'diastolic', entry.diastolic, 'measuredAt', local_instant)
    from indicator_entries as entry
    where profile_id = ${profileId} and type = shared_indicators.type and not is_redundant
    order by measured_at desc, id desc
    limit 1
  `;

  const { rows } = await sql<SharedIndicator>`
    select type, statistics.*, (${latestEntry}) as latest
    from shared_indicators
    cross join lateral (${statistics}) as statistics
    where appointment_id = ${appointmentId}
    order by type
  `.execute(database);
  return rows;
}
