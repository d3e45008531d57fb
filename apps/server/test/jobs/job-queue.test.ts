import { afterAll, expect, inject, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database-server.ts';
import { JobQueue } from '../../src/jobs/job-queue.ts';
import { createLogger } from '../../src/logger.ts';
import { FakeClock } from '../support/fake-clock.ts';

const DATABASE_URL = await createTemporaryDatabase(inject('templateDatabaseUrl'));
afterAll(() => dropDatabase(DATABASE_URL));

test('logs an error when a handler is still running at its expiry', async () => {
  const { jobClock } = new FakeClock();
  const logEntries = [];
  const logger = createLogger('error', { write: (line) => logEntries.push(JSON.parse(line)) });
  const jobQueue = new JobQueue({ DATABASE_URL, TIME_ZONE: 'UTC' }, logger, { clock: jobClock });
  const handlerStart = Promise.withResolvers();
  const handlerEnd = Promise.withResolvers();
  const job = { name: 'slow-job', runsAtStartup: true, queueOptions: { expireInSeconds: 1 } };
  jobQueue.registerJob(job, () => {
    handlerStart.resolve();
    return handlerEnd.promise;
  });
  onTestFinished(() => {
    handlerEnd.resolve();
    return jobQueue.stop();
  });
  await jobQueue.start();
  await handlerStart.promise;

  await jobClock.tick(1000);

  await expect.poll(() => logEntries).toMatchObject([{ msg: 'Job expired', jobName: 'slow-job' }]);
});
