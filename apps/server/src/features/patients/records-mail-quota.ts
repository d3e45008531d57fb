import {
  consumeHourlyQuota,
  refundHourlyQuota,
  type HourlyQuota,
} from '../../access/hourly-quotas.ts';
import { MAX_CODE_SENDS_PER_HOUR } from '../../access/verification-codes.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

/**
 * Calls `sendMail` unless the hourly quota of `email` is used up. Any account can use that quota up,
 * so a reserve admits the first request of each other account, such as the patient's own.
 */
export async function sendWithinRecordsQuota(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration'>,
  userId: string,
  email: string,
  sendMail: () => Promise<void>,
): Promise<void> {
  const consumedQuotas: HourlyQuota[] = [];

  async function consumeQuota(quota: HourlyQuota): Promise<boolean> {
    const isConsumed = await consumeHourlyQuota(dependencies, quota);
    if (isConsumed) consumedQuotas.push(quota);
    return isConsumed;
  }

  const firstRequestQuota = { name: 'recordsMail:first', subject: `${userId}:${email}`, limit: 1 };
  const addressQuota = { name: 'recordsMail', subject: email, limit: MAX_CODE_SENDS_PER_HOUR };
  const reserveQuota = { ...addressQuota, name: 'recordsMail:reserve' };

  const isFirstRequest = await consumeQuota(firstRequestQuota);
  const canSend =
    (await consumeQuota(addressQuota)) || (isFirstRequest && (await consumeQuota(reserveQuota)));
  if (!canSend) return;

  try {
    await sendMail();
  } catch (error) {
    // The job is retried, and its failed runs must not use up a quota.
    for (const quota of consumedQuotas) await refundHourlyQuota(dependencies, quota);
    throw error;
  }
}
