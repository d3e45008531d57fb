import type { ServerDependencies } from '../server-dependencies.ts';
import { deleteLatestQuotaUse, insertQuotaUse } from './hourly-quota-repository.ts';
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
 * Records one use, or returns false when `quota.limit` uses fall within the last hour. Call it
 * outside a transaction: a rollback must not undo the use.
 */
export function consumeHourlyQuota(
  { database, clock, configuration }: QuotaDependencies,
  quota: HourlyQuota,
): Promise<boolean> {
  const key = computeQuotaKey(configuration.SIGNING_SECRET, quota);
  return insertQuotaUse(database, key, quota.limit, clock.now());
}

/** Removes the latest use, for a quota that counts only some outcomes. */
export function refundHourlyQuota(
  { database, configuration }: QuotaDependencies,
  quota: HourlyQuota,
): Promise<void> {
  return deleteLatestQuotaUse(database, computeQuotaKey(configuration.SIGNING_SECRET, quota));
}
