import type { IndicatorType } from '@portal/contract/indicator-rules';
import type { DayPart, IndicatorStatistics } from '@portal/contract/indicator-statistics';
import { LIMIT_NAMES, type IndicatorTarget } from '@portal/contract/indicator-targets';
import type { IndicatorChart } from '@portal/contract/indicators';
import { sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { requireRecord } from '../../http/require-record.ts';
import type { ReadingProfile } from '../../profiles/record-visibility.ts';

const FRACTION_DIGITS = 2;

const EXACT_MEANS = sql`
  sum(value_sum) / sum(entry_count) as mean,
  sum(diastolic_sum) / sum(entry_count) as diastolic_mean
`;

function selectRounded(value: RawBuilder<unknown>): RawBuilder<number | null> {
  return sql`round((${value})::numeric, ${sql.lit(FRACTION_DIGITS)})::float8`;
}

function selectDayPart(type: IndicatorType, dayPart: DayPart): RawBuilder<unknown> {
  // A step total covers its whole day, whatever its time.
  if (type === 'steps') return sql`null`;

  const count = sql`sum(${sql.id(`${dayPart}_count`)})`;
  return sql`case when ${count} > 0 then json_build_object(
    'count', ${count},
    'mean', ${selectRounded(sql`sum(${sql.id(`${dayPart}_value_sum`)}) / ${count}`)},
    'diastolicMean', ${selectRounded(sql`sum(${sql.id(`${dayPart}_diastolic_sum`)}) / ${count}`)}
  ) end`;
}

/**
 * Reads the daily rollup, so the cost does not depend on the number of entries. One statement reads
 * `target` and `inTargetCount`, so they agree.
 */
export async function getStatisticsAndTarget(
  database: Database,
  profile: ReadingProfile,
  type: IndicatorType,
  { startDate, previousStartDate }: { startDate: string; previousStartDate: string },
): Promise<Pick<IndicatorChart, 'statistics' | 'target'>> {
  const currentPeriod = sql`
    select
      ${EXACT_MEANS},
      coalesce(sum(entry_count), 0)::integer as count,
      coalesce(sum(entry_count - out_of_target_count), 0)::integer as in_target_count,
      min(value_min) as min,
      max(value_max) as max,
      min(diastolic_min) as diastolic_min,
      max(diastolic_max) as diastolic_max,
      ${selectDayPart(type, 'morning')} as morning,
      ${selectDayPart(type, 'evening')} as evening
    from indicator_days
    where profile_id = ${profile.id} and type = ${type} and local_date >= ${startDate}
  `;
  const previousPeriod = sql`
    select ${EXACT_MEANS} from indicator_days
    where profile_id = ${profile.id} and type = ${type}
      and local_date >= ${previousStartDate} and local_date < ${startDate}
  `;
  const storedTarget = database
    .selectFrom('indicatorTargets')
    .select(LIMIT_NAMES)
    .where('profileId', '=', profile.id)
    .where('type', '=', type);

  const { rows } = await sql<IndicatorStatistics & { target: IndicatorTarget | null }>`
    select
      count, min, max, diastolic_min, diastolic_max, morning, evening, in_target_count,
      ${selectRounded(sql`current.mean`)} as mean,
      ${selectRounded(sql`current.diastolic_mean`)} as diastolic_mean,
      case when count > 0 and previous.mean is not null then json_build_object(
        'mean', ${selectRounded(sql`current.mean - previous.mean`)},
        'diastolicMean', ${selectRounded(sql`current.diastolic_mean - previous.diastolic_mean`)}
      ) end as change,
      ${jsonObjectFrom(storedTarget)} as target
    from (${currentPeriod}) as current, (${previousPeriod}) as previous
  `.execute(database);

  const { target, inTargetCount, ...statistics } = requireRecord(
    rows[0],
    `The statistics of type=${type}`,
  );
  return { target, statistics: { ...statistics, inTargetCount: target ? inTargetCount : null } };
}
