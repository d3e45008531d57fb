import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { sendRecordsCodeMail } from './records-codes.ts';

export const recordsCodeMailJob: JobDefinition<{ profileId: string }> = {
  name: 'send-records-code-mail',
};

export function registerPatientJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerJob(recordsCodeMailJob, ({ profileId }) =>
    sendRecordsCodeMail(dependencies, profileId),
  );
}
