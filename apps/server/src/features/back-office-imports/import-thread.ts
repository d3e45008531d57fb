import { MessageChannel } from 'node:worker_threads';
import { MINUTE_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import type { ImportRequest } from '../../imports/importer.ts';
import { isTaskLimitError, WorkerThread } from '../../imports/worker-thread.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import type { ImportTask } from './import-worker.ts';
import { shareClock } from './shared-clock.ts';
import { serveStorageCalls } from './storage-channel.ts';
import { unwrapOutcome, type ThreadOutcome } from './thread-outcome.ts';

const LIMITS = { heapMegabytes: 384, timeoutMs: 15 * MINUTE_MS };

/** Runs whole imports, from the parsing to the commit, outside the event loop. */
export class ImportThread {
  readonly #dependencies: ServerDependencies;
  readonly #thread: WorkerThread<ImportTask, ThreadOutcome<object>>;

  constructor(dependencies: ServerDependencies) {
    this.#dependencies = dependencies;
    this.#thread = new WorkerThread(
      new URL('./import-worker.ts', import.meta.url),
      LIMITS,
      dependencies.configuration,
    );
  }

  async runImport(routePath: string, request: ImportRequest): Promise<object> {
    const { clock, fileStorage } = this.#dependencies;
    const { sharedTime, stopUpdates } = shareClock(clock);
    const { port1: servingPort, port2: storagePort } = new MessageChannel();
    serveStorageCalls(servingPort, fileStorage);

    try {
      const task = { routePath, request, sharedTime, storagePort };
      return unwrapOutcome(await this.#thread.runTask(task, [storagePort]));
    } catch (error) {
      if (!isTaskLimitError(error)) throw error;

      throw new ApiError(
        'payload_too_large',
        `The import needs more than ${LIMITS.heapMegabytes} MB of memory or ${LIMITS.timeoutMs} ms; split it, and delete any cells far outside the table`,
      );
    } finally {
      stopUpdates();
      servingPort.close();
    }
  }

  stop(): Promise<void> {
    return this.#thread.stop();
  }
}
