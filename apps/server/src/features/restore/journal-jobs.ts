import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { appendToJournal, deleteExpiredJournalFiles } from './revocation-journal.ts';

export const journalWriteJob: JobDefinition = {
  name: 'write-revocation-journal',
  cron: '* * * * *',
  runsAtStartup: true,
};

export const journalCleanupJob: JobDefinition = {
  name: 'delete-expired-journal-files',
  cron: '50 3 * * *',
  queueOptions: { expireInSeconds: 3600, retryLimit: 3 },
};

export function registerJournalJobs(dependencies: ServerDependencies): void {
  const { jobQueue } = dependencies;

  jobQueue.registerBatchJob(journalWriteJob, () => appendToJournal(dependencies));
  jobQueue.registerJob(journalCleanupJob, () => deleteExpiredJournalFiles(dependencies));
}
