import { CRITICAL_FLAGS, type LabFlag, type LabValue } from '@portal/contract/lab-results';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { ReadingProfile } from '../../profiles/record-visibility.ts';
import { selectValidLabValues, VALUE_COLUMNS } from './lab-result-repository.ts';

type LaterResult = Pick<
  LabValue,
  'id' | 'effectiveAt' | 'value' | 'valueDigits' | 'comparator' | 'valueText'
>;

export interface FlaggedValue extends LabValue {
  flag: Exclude<LabFlag, 'normal'>;
  /** The latest result of the same test, when that is a later one. */
  laterResult: LaterResult | null;
}

export interface FlaggedResults {
  values: FlaggedValue[];
  normalCount: number;
  /** Values for which neither the laboratory nor a range gives a flag. */
  unassessedCount: number;
  flaggedCount: number;
  criticalCount: number;
}

const IS_CRITICAL = sql<boolean>`flag = any (${CRITICAL_FLAGS})`;
const SAME_TEST = sql`partition by test_key, unit_key, name`;
const LATEST_FIRST = sql`order by effective_at desc, id desc`;

// Without a code, two values of one name can be of different specimens.
const LATER_RESULT = sql<LaterResult | null>`
  case when code is not null and effective_at < max(effective_at) over (${SAME_TEST}) then
    first_value(json_build_object(
      'id', id, 'effectiveAt', effective_at, 'value', value, 'valueDigits', value_digits,
      'comparator', comparator, 'valueText', value_text
    )) over (${SAME_TEST} ${LATEST_FIRST})
  end
`;

/**
 * `values` has at most `limit` items: the latest of each test and flag, critical ones first, and
 * then the earlier ones, so that a repeated test does not displace the others.
 */
export async function getFlaggedResults(
  database: Database,
  profile: ReadingProfile,
  startDate: string,
  limit: number,
): Promise<FlaggedResults> {
  const periodValues = selectValidLabValues(database, profile)
    .where(sql<boolean>`effective_at >= ${startDate}::date`)
    .where(sql<boolean>`num_nonnulls(value, value_text, flag) > 0`);

  const counts = await periodValues
    .select([
      sql<number>`(count(*) filter (where flag = 'normal'))::int`.as('normalCount'),
      sql<number>`(count(*) filter (where flag is null))::int`.as('unassessedCount'),
      sql<number>`(count(*) filter (where flag <> 'normal'))::int`.as('flaggedCount'),
      sql<number>`(count(*) filter (where ${IS_CRITICAL}))::int`.as('criticalCount'),
    ])
    .executeTakeFirstOrThrow();

  const rankedValues = periodValues
    .select('id as valueId')
    .select(LATER_RESULT.as('laterResult'))
    .select(sql`row_number() over (${SAME_TEST}, flag ${LATEST_FIRST})`.as('repeatNumber'));
  const values = await database
    .selectFrom(rankedValues.as('rankedValues'))
    .innerJoin('labValues', 'labValues.id', 'valueId')
    .select([...VALUE_COLUMNS, 'laterResult'])
    .where('flag', '<>', 'normal')
    .orderBy(sql`repeat_number, ${IS_CRITICAL} desc, effective_at desc, name, id`)
    .limit(limit)
    .$narrowType<Pick<FlaggedValue, 'flag'>>()
    .execute();

  return { ...counts, values };
}
