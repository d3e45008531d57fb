import type { JobDefinition } from '../jobs/job-queue.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { deleteOrphanedFiles } from './stored-files.ts';

export const orphanedFileCleanupJob: JobDefinition = {
  name: 'delete-orphaned-files',
  cron: '40 3 * * *',
  queueOptions: { expireInSeconds: 3600, retryLimit: 3 },
};

export function registerFileJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerJob(orphanedFileCleanupJob, () =>
    deleteOrphanedFiles(dependencies),
  );
}
