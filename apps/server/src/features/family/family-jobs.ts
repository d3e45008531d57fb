import type { JobDefinition } from '../../jobs/job-queue.ts';
import { MAIL_JOB_OPTIONS } from '../../jobs/mail-job-options.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { sendConsentMail } from './consent-codes.ts';
import { revokeExpiredGuardianLinks, sendGuardianExpiryNotices } from './guardian-expiry.ts';

export const consentMailJob: JobDefinition<{ profileId: string }> = {
  name: 'send-consent-mail',
  ...MAIL_JOB_OPTIONS,
};

export const guardianExpiryJob: JobDefinition = {
  name: 'expire-guardian-links',
  cron: '0 * * * *',
};

// In the daytime, because the notice is pushed to the phone.
export const guardianNoticeJob: JobDefinition = {
  name: 'send-guardian-notices',
  cron: '0 10 * * *',
};

export function registerFamilyJobs(dependencies: ServerDependencies): void {
  const { jobQueue } = dependencies;

  jobQueue.registerJob(consentMailJob, ({ profileId }) => sendConsentMail(dependencies, profileId));
  jobQueue.registerJob(guardianExpiryJob, () => revokeExpiredGuardianLinks(dependencies));
  jobQueue.registerJob(guardianNoticeJob, () => sendGuardianExpiryNotices(dependencies));
}
