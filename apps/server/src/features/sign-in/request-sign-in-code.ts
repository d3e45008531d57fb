import { MINUTE_MS } from '@portal/contract/durations';
import type { SignInCodeRequest } from '@portal/contract/sign-in';
import { requireHourlyQuota } from '../../access/require-quota.ts';
import { CODE_LIFETIME_MINUTES, MAX_CODE_SENDS_PER_HOUR } from '../../access/verification-codes.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { normalizePhoneNumber } from '../../text/phone-numbers.ts';
import { addMilliseconds } from '../../time/instants.ts';
import { insertChallenge } from './challenge-repository.ts';
import { signInMailJob } from './sign-in-jobs.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'jobQueue'>;

async function requireSendQuota(
  dependencies: Dependencies,
  field: 'phone' | 'email',
  value: string,
): Promise<void> {
  const quota = { name: `signInRequest:${field}`, subject: value, limit: MAX_CODE_SENDS_PER_HOUR };
  await requireHourlyQuota(dependencies, quota, 'too_many_codes');
}

/**
 * Only the mail job looks up the account. Neither the response nor its duration can therefore show
 * whether `request.phone` is registered.
 */
export async function requestSignInCode(
  dependencies: Dependencies,
  request: SignInCodeRequest,
): Promise<{ challengeId: string }> {
  const { database, clock, configuration, jobQueue } = dependencies;
  const phone = normalizePhoneNumber(request.phone, configuration.PHONE_NUMBER_REGION);

  await requireSendQuota(dependencies, 'phone', phone);
  if (request.email) await requireSendQuota(dependencies, 'email', request.email);

  return database.transaction().execute(async (transaction) => {
    const challengeId = await insertChallenge(transaction, {
      phone,
      registrationEmail: request.email ?? null,
      language: request.language,
      expiresAt: addMilliseconds(clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    await jobQueue.enqueueJob(transaction, signInMailJob, { challengeId });

    return { challengeId };
  });
}
