import type { JobDefinition } from '../../jobs/job-queue.ts';
import { MAIL_JOB_OPTIONS } from '../../jobs/mail-job-options.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { deleteExpiredContactChanges } from './contact-change-repository.ts';
import { sendChangeMail, type ChangeMail } from './send-change-mail.ts';

export const contactChangeMailJob: JobDefinition<ChangeMail> = {
  name: 'send-contact-change-mail',
  ...MAIL_JOB_OPTIONS,
};

const contactChangeCleanupJob: JobDefinition = {
  name: 'delete-expired-contact-changes',
  cron: '19 * * * *',
};

export function registerContactChangeJobs(dependencies: ServerDependencies): void {
  const { jobQueue, database, clock } = dependencies;

  jobQueue.registerJob(contactChangeMailJob, (mail) => sendChangeMail(dependencies, mail));
  jobQueue.registerJob(contactChangeCleanupJob, () =>
    deleteExpiredContactChanges(database, clock.now()),
  );
}
