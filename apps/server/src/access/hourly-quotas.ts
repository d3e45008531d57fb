import { HOUR_MS } from '@portal/contract/durations';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { addMilliseconds } from '../time/instants.ts';
import { computeKeyedHash } from './signing.ts';

export interface HourlyQuota {
  name: string;
  /** What the quota is counted for, such as an email address. Only its keyed hash is stored. */
  subject: string;
  limit: number;
}

type QuotaDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration'>;

function computeQuotaKey(signingSecret: string, quota: HourlyQuota): string {
  return computeKeyedHash(signingSecret, ['hourlyQuota', quota.name, quota.subject]);
}

/**
 * Records one use, or returns false when `quota.limit` uses fall within the last hour. The check
 * and the write are one statement, so concurrent requests on any process cannot exceed the limit.
 * Call it outside a transaction: a rollback must not undo the use.
 */
export async function consumeHourlyQuota(
  { database, clock, configuration }: QuotaDependencies,
  quota: HourlyQuota,
): Promise<boolean> {
  const now = clock.now();
  const recentUses = sql`array(
    select use_time from unnest(hourly_quotas.use_times) as use_time
    where use_time > ${addMilliseconds(now, -HOUR_MS)}
  )`;

  const { rows } = await sql`
    insert into hourly_quotas (key, use_times)
    values (${computeQuotaKey(configuration.SIGNING_SECRET, quota)}, array[${now}::timestamptz])
    on conflict (key) do update set use_times = ${recentUses} || excluded.use_times
    where cardinality(${recentUses}) < ${quota.limit}
    returning key
  `.execute(database);

  return rows.length > 0;
}

/** Removes the latest use, for a quota that counts failed attempts only. */
export async function refundHourlyQuota(
  { database, configuration }: QuotaDependencies,
  quota: HourlyQuota,
): Promise<void> {
  await database
    .updateTable('hourlyQuotas')
    .set({ useTimes: sql`use_times[1 : cardinality(use_times) - 1]` })
    .where('key', '=', computeQuotaKey(configuration.SIGNING_SECRET, quota))
    .execute();
}

export async function deleteExpiredQuotas(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('hourlyQuotas')
    .where(sql<boolean>`${addMilliseconds(now, -HOUR_MS)} >= all (use_times)`)
    .execute();
}
