import { sql } from 'kysely';
import type { JobDefinition } from '../../src/jobs/job-queue.ts';
import type { ServerDependencies } from '../../src/server-dependencies.ts';

async function listDueQueues({ database, clock }: ServerDependencies, jobs?: JobDefinition[]) {
  const { rows } = await sql<{ name: string }>`
    select distinct name from pgboss.job
    where state < 'completed' and start_after <= ${clock.now()} and not starts_with(name, '__pgboss__')
  `.execute(database);

  return rows.filter(({ name }) => !jobs || jobs.some((job) => job.name === name));
}

/**
 * Runs all jobs, or those of `jobs`, until none is due. It skips empty queues, because draining a
 * queue costs two queries for each of its workers.
 */
export async function runDueJobs(dependencies: ServerDependencies, jobs?: JobDefinition[]) {
  let queues = await listDueQueues(dependencies, jobs);

  while (queues.length > 0) {
    await Promise.all(queues.map((queue) => dependencies.jobQueue.runDueJobs(queue)));
    queues = await listDueQueues(dependencies, jobs);
  }
}
