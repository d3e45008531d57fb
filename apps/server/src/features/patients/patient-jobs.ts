import type { JobDefinition } from '../../jobs/job-queue.ts';
import { MAIL_JOB_OPTIONS } from '../../jobs/mail-job-options.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { sendRecordsCodeMail } from './records-codes.ts';

export const recordsCodeMailJob: JobDefinition<{ profileId: string }> = {
  name: 'send-records-code-mail',
  ...MAIL_JOB_OPTIONS,
};

export function registerPatientJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerJob(recordsCodeMailJob, ({ profileId }) =>
    sendRecordsCodeMail(dependencies, profileId),
  );
}
