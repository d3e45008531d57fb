import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { listUsersAwaitingErasure } from './account-deletion-repository.ts';
import { eraseAccount } from './erase-account.ts';

export const accountErasureJob: JobDefinition<{ userId: string }> = { name: 'erase-account' };

/** Resumes each erasure that was postponed or has used up its retries. */
export const erasureResumptionJob: JobDefinition = {
  name: 'resume-account-erasures',
  cron: '43 * * * *',
};

export function registerAccountDeletionJobs(dependencies: ServerDependencies): void {
  const { jobQueue, database } = dependencies;

  jobQueue.registerJob(accountErasureJob, ({ userId }) => eraseAccount(dependencies, userId));

  jobQueue.registerJob(erasureResumptionJob, async () => {
    for (const user of await listUsersAwaitingErasure(database))
      await jobQueue.enqueueJob(database, accountErasureJob, { userId: user.id });
  });
}
