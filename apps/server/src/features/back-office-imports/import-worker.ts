// The entry point of the import thread. When the thread ends, PostgreSQL rolls its transaction back.
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { AccessLog } from '../../access/log/access-log.ts';
import type { Configuration } from '../../configuration.ts';
import { createDatabase } from '../../database/database.ts';
import type { ImportRequest } from '../../imports/importer.ts';
import { ENQUEUE_ONLY_OPTIONS, JobQueue } from '../../jobs/job-queue.ts';
import { createLogger } from '../../logger.ts';
import { IMPORTERS } from './importers.ts';
import { createRemoteClock } from './shared-clock.ts';
import { createRemoteStorage } from './storage-channel.ts';
import { captureOutcome } from './thread-outcome.ts';

const POOL_SIZE = 1;

export interface ImportTask {
  routePath: string;
  /** Cloning converts a `Buffer` to a `Uint8Array`. */
  request: Omit<ImportRequest, 'body'> & { body: Uint8Array };
  sharedTime: BigInt64Array;
  storagePort: MessagePort;
}

const configuration = workerData as Configuration;
// The main thread logs the failure of each request, so warnings would only repeat it.
const logger = createLogger('error');
const database = createDatabase(configuration, logger, POOL_SIZE);
const jobQueue = new JobQueue(configuration, logger, ENQUEUE_ONLY_OPTIONS);
await jobQueue.start();

async function runTask({
  routePath,
  request,
  sharedTime,
  storagePort,
}: ImportTask): Promise<object> {
  const importer = IMPORTERS.find(({ route }) => route.path === routePath);
  if (!importer) throw new Error(`No importer has routePath=${routePath}`);

  const clock = createRemoteClock(sharedTime);
  const accessLog = new AccessLog(clock);
  const fileStorage = createRemoteStorage(storagePort);
  const body = Buffer.from(request.body.buffer, request.body.byteOffset, request.body.byteLength);

  return importer.importBody(
    { accessLog, clock, configuration, database, fileStorage, jobQueue, logger },
    { ...request, body },
  );
}

parentPort?.on('message', (task: ImportTask) => {
  void captureOutcome(runTask(task)).then((outcome) => parentPort?.postMessage(outcome));
});
