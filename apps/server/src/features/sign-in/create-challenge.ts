import type { SignInChallenge, SignInCodeRequest } from '@portal/contract/sign-in';
import { getCodeLength } from '../../access/code-attempts.ts';
import type { HourlyQuota } from '../../access/hourly-quotas.ts';
import { requireHourlyQuota } from '../../access/require-quota.ts';
import { getCodeExpiry, MAX_CODE_SENDS_PER_HOUR } from '../../access/verification-codes.ts';
import type { CodePurpose } from '../../database/tables.generated.ts';
import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { formatPhoneNumber, normalizePhoneNumber } from '../../text/phone-numbers.ts';
import { insertChallenge } from './challenge-repository.ts';

interface ChallengeKind {
  purpose: CodePurpose;
  /** Its handler calls `sendChallengeMail`. */
  mailJob: JobDefinition<{ challengeId: string }>;
}

/** A request uses one quota, so knowing only the number or only the address cannot exhaust both. */
function selectSendQuota(
  purpose: CodePurpose,
  phone: string,
  email: string | undefined,
): HourlyQuota {
  if (email)
    return { name: `${purpose}Request:email`, subject: email, limit: MAX_CODE_SENDS_PER_HOUR };
  return { name: `${purpose}Request:phone`, subject: phone, limit: MAX_CODE_SENDS_PER_HOUR };
}

/**
 * Only the mail job looks up the account. Neither the response nor its duration can therefore show
 * whether `request.phone` is registered.
 */
export async function createChallenge(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'configuration' | 'jobQueue'>,
  { purpose, mailJob }: ChallengeKind,
  request: SignInCodeRequest,
): Promise<SignInChallenge> {
  const { database, clock, configuration, jobQueue } = dependencies;
  const phone = normalizePhoneNumber(request.phone, configuration.PHONE_NUMBER_REGION);

  const quota = selectSendQuota(purpose, phone, request.email ?? request.accountEmail);
  await requireHourlyQuota(dependencies, quota, 'too_many_codes');
  const codeLength = await getCodeLength(dependencies, { purpose, target: phone });

  return database.transaction().execute(async (transaction) => {
    const challengeId = await insertChallenge(transaction, {
      purpose,
      phone,
      registrationEmail: request.email ?? null,
      accountEmail: request.accountEmail ?? null,
      language: request.language,
      expiresAt: getCodeExpiry(clock.now()),
    });
    await jobQueue.enqueueJob(transaction, mailJob, { challengeId });

    return { challengeId, codeLength, formattedPhone: formatPhoneNumber(phone) };
  });
}
