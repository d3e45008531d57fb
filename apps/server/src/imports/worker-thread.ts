import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '@portal/contract/durations';

const IDLE_TIMEOUT_MS = MINUTE_MS;

export function isHeapLimitError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/**
 * Runs tasks in the module at `moduleUrl`, which responds to each message with one message. Tasks
 * run one at a time, so one that exhausts the heap fails alone. The thread starts on demand, stops
 * when idle to release its memory, and keeps the process alive only during a task.
 */
export class WorkerThread<Task, Result> {
  readonly #moduleUrl: URL;
  readonly #maxHeapMegabytes: number;
  #worker: Worker | undefined;
  #idleTimer: NodeJS.Timeout | undefined;
  #previousTask: Promise<unknown> = Promise.resolve();

  constructor(moduleUrl: URL, maxHeapMegabytes: number) {
    this.#moduleUrl = moduleUrl;
    this.#maxHeapMegabytes = maxHeapMegabytes;
  }

  runTask(task: Task): Promise<Result> {
    const result = this.#previousTask.then(() => this.#sendTask(task));
    // Discarding the outcome lets the result be garbage collected.
    this.#previousTask = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  async #sendTask(task: Task): Promise<Result> {
    clearTimeout(this.#idleTimer);
    this.#worker ??= this.#startWorker();
    this.#worker.postMessage(task);

    const [result] = (await once(this.#worker, 'message')) as [Result];
    this.#idleTimer = setTimeout(() => this.#stopWorker(), IDLE_TIMEOUT_MS).unref();
    return result;
  }

  #startWorker(): Worker {
    const worker = new Worker(this.#moduleUrl, {
      resourceLimits: { maxOldGenerationSizeMb: this.#maxHeapMegabytes },
    });
    worker.unref();
    worker.on('error', () => {
      if (this.#worker === worker) this.#worker = undefined;
    });
    return worker;
  }

  #stopWorker(): void {
    void this.#worker?.terminate();
    this.#worker = undefined;
  }
}
