import type { JobDefinition } from '../jobs/job-queue.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { deleteExpiredFileLeases } from './file-lease-repository.ts';
import { hasMatchingIdentity } from './storage-identity.ts';
import { deleteOrphanedFiles } from './stored-files.ts';

export const orphanedFileCleanupJob: JobDefinition = {
  name: 'delete-orphaned-files',
  cron: '40 3 * * *',
  queueOptions: { expireInSeconds: 3600, retryLimit: 3 },
};

export function registerFileJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerJob(orphanedFileCleanupJob, async () => {
    if (!(await hasMatchingIdentity(dependencies))) {
      dependencies.logger.warn('File cleanup skipped: the storage is not paired with the database');
      return;
    }
    await deleteExpiredFileLeases(dependencies.database, dependencies.clock.now());
    await deleteOrphanedFiles(dependencies);
  });
}
