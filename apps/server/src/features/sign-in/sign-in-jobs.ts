import { deleteIdleCodeAttempts } from '../../access/code-attempt-repository.ts';
import { deleteExpiredQuotas } from '../../access/hourly-quota-repository.ts';
import { deleteExpiredSessions } from '../../access/sessions.ts';
import { deleteExpiredStaffSessions } from '../../access/staff-sessions.ts';
import { deleteExpiredCodes } from '../../access/verification-code-repository.ts';
import type { JobDefinition } from '../../jobs/job-queue.ts';
import { MAIL_JOB_OPTIONS } from '../../jobs/mail-job-options.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { deleteExpiredChallenges } from './challenge-repository.ts';
import { sendChallengeMail } from './send-challenge-mail.ts';
import { composeSignInCodeMail } from './sign-in-messages.ts';

export const signInMailJob: JobDefinition<{ challengeId: string }> = {
  name: 'send-sign-in-mail',
  ...MAIL_JOB_OPTIONS,
};

export const credentialCleanupJob: JobDefinition = {
  name: 'delete-expired-credentials',
  cron: '17 * * * *',
};

export function registerSignInJobs(dependencies: ServerDependencies): void {
  const { jobQueue, database, clock } = dependencies;

  jobQueue.registerJob(signInMailJob, ({ challengeId }) =>
    sendChallengeMail(dependencies, challengeId, composeSignInCodeMail),
  );

  jobQueue.registerJob(credentialCleanupJob, async () => {
    const now = clock.now();
    await deleteExpiredChallenges(database, now);
    await deleteExpiredCodes(database, now);
    await deleteIdleCodeAttempts(database, now);
    await deleteExpiredQuotas(database, now);
    await deleteExpiredSessions(database, now);
    await deleteExpiredStaffSessions(database, now);
  });
}
