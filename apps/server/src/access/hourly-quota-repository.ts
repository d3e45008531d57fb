import { HOUR_MS } from '@portal/contract/durations';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { addMilliseconds } from '../time/instants.ts';

/**
 * Returns false when `limit` uses fall within the last hour. The check and the write are one
 * statement, so concurrent requests on any process cannot exceed `limit`.
 */
export async function insertQuotaUse(
  database: Database,
  key: string,
  limit: number,
  now: Date,
): Promise<boolean> {
  const recentUses = sql`array(
    select use_time from unnest(hourly_quotas.use_times) as use_time
    where use_time > ${addMilliseconds(now, -HOUR_MS)}
  )`;

  const { rows } = await sql`
    insert into hourly_quotas (key, use_times) values (${key}, array[${now}::timestamptz])
    on conflict (key) do update set use_times = ${recentUses} || excluded.use_times
    where cardinality(${recentUses}) < ${limit}
    returning key
  `.execute(database);

  return rows.length > 0;
}

export async function deleteLatestQuotaUse(database: Database, key: string): Promise<void> {
  await database
    .updateTable('hourlyQuotas')
    .set({ useTimes: sql`use_times[1 : cardinality(use_times) - 1]` })
    .where('key', '=', key)
    .execute();
}

export async function deleteExpiredQuotas(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('hourlyQuotas')
    .where(sql<boolean>`${addMilliseconds(now, -HOUR_MS)} >= all (use_times)`)
    .execute();
}
