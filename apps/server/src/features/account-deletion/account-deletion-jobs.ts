import { DAY_MS } from '@portal/contract/durations';
import type { JobDefinition } from '../../jobs/job-queue.ts';
import { MAIL_JOB_OPTIONS } from '../../jobs/mail-job-options.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { sendChallengeMail } from '../sign-in/send-challenge-mail.ts';
import { listUsersAwaitingErasure } from './account-deletion-repository.ts';
import { deleteConfirmationsUntil } from './deletion-confirmation-repository.ts';
import { composeDeletionCodeMail } from './deletion-page-messages.ts';
import { eraseAccount } from './erase-account.ts';
import { sendDeletionConfirmation } from './send-deletion-confirmation.ts';

// The retries of deletionConfirmationJob end before its address is removed.
const UNSENT_CONFIRMATION_LIFETIME_MS = DAY_MS;

export const deletionCodeMailJob: JobDefinition<{ challengeId: string }> = {
  name: 'send-deletion-code-mail',
  ...MAIL_JOB_OPTIONS,
};

export const deletionConfirmationJob: JobDefinition<{ userId: string }> = {
  name: 'send-deletion-confirmation',
  ...MAIL_JOB_OPTIONS,
  // The user cannot request this email again, so its retries outlast an outage of several hours.
  queueOptions: { ...MAIL_JOB_OPTIONS.queueOptions, retryDelayMax: 60 * 60 },
};

export const accountErasureJob: JobDefinition<{ userId: string }> = { name: 'erase-account' };

/** Resumes each erasure that was postponed or has used up its retries. */
export const erasureResumptionJob: JobDefinition = {
  name: 'resume-account-erasures',
  cron: '43 * * * *',
};

export function registerAccountDeletionJobs(dependencies: ServerDependencies): void {
  const { jobQueue, database, clock } = dependencies;

  jobQueue.registerJob(deletionCodeMailJob, ({ challengeId }) =>
    sendChallengeMail(dependencies, challengeId, composeDeletionCodeMail),
  );

  jobQueue.registerJob(accountErasureJob, ({ userId }) => eraseAccount(dependencies, userId));

  jobQueue.registerJob(deletionConfirmationJob, ({ userId }) =>
    sendDeletionConfirmation(dependencies, userId),
  );

  jobQueue.registerJob(erasureResumptionJob, async () => {
    const maxCreatedAt = new Date(clock.now().getTime() - UNSENT_CONFIRMATION_LIFETIME_MS);
    await deleteConfirmationsUntil(database, maxCreatedAt);

    for (const user of await listUsersAwaitingErasure(database))
      await jobQueue.enqueueJob(database, accountErasureJob, { userId: user.id });
  });
}
