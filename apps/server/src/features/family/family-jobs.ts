import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { sendConsentMail } from './consent-codes.ts';
import { revokeExpiredGuardianLinks, sendGuardianExpiryNotices } from './guardian-expiry.ts';

export const consentMailJob: JobDefinition<{ profileId: string }> = { name: 'send-consent-mail' };

export const guardianExpiryJob: JobDefinition = {
  name: 'expire-guardian-links',
  cron: '0 * * * *',
};

export function registerFamilyJobs(dependencies: ServerDependencies): void {
  const { jobQueue } = dependencies;

  jobQueue.registerJob(consentMailJob, ({ profileId }) => sendConsentMail(dependencies, profileId));

  jobQueue.registerJob(guardianExpiryJob, async () => {
    await revokeExpiredGuardianLinks(dependencies);
    await sendGuardianExpiryNotices(dependencies);
  });
}
