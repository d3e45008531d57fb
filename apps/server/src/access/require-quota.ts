import { ApiError } from '@portal/contract/errors';
import type { ServerDependencies } from '../server-dependencies.ts';
import { consumeHourlyQuota, type HourlyQuota } from './hourly-quotas.ts';

/** Commits one use of `quota`, or throws `errorCode`. Call it outside a transaction. */
export async function requireHourlyQuota(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration'>,
  quota: HourlyQuota,
  errorCode: 'too_many_codes' | 'too_many_attempts',
): Promise<void> {
  if (await consumeHourlyQuota(dependencies, quota)) return;

  throw new ApiError(
    errorCode,
    `quota=${quota.name} has reached its limit of ${quota.limit} per hour`,
  );
}
