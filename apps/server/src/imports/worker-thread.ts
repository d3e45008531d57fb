import { once } from 'node:events';
import { Worker, type Transferable } from 'node:worker_threads';
import { MINUTE_MS } from '@portal/contract/durations';
import { Mutex } from 'async-mutex';

const IDLE_TIMEOUT_MS = MINUTE_MS;
const YOUNG_GENERATION_MEGABYTES = 24;

interface TaskLimits {
  /**
   * Node extends a full heap by only 16 MB to stop the thread, and a larger allocation at that
   * point aborts the process. The module must bound the size of each array and string itself.
   */
  heapMegabytes: number;
  timeoutMs: number;
}

/** True when `runTask` failed because the task exceeded one of its `TaskLimits`. */
export function isTaskLimitError(error: unknown): boolean {
  const { code } = error as NodeJS.ErrnoException;
  return code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR';
}

/**
 * Runs tasks in the module at `moduleUrl`, which responds to each message with one message. Tasks
 * run one at a time, so one that exceeds a limit fails alone. The thread starts on demand, stops
 * when idle to release its memory, and keeps the process alive only during a task.
 */
export class WorkerThread<Task, Result> {
  readonly #moduleUrl: URL;
  readonly #limits: TaskLimits;
  readonly #workerData: unknown;
  readonly #mutex = new Mutex();
  #worker: Worker | undefined;
  #idleTimer: NodeJS.Timeout | undefined;

  constructor(moduleUrl: URL, limits: TaskLimits, workerData?: unknown) {
    this.#moduleUrl = moduleUrl;
    this.#limits = limits;
    this.#workerData = workerData;
  }

  runTask(task: Task, transferList: Transferable[] = []): Promise<Result> {
    return this.#mutex.runExclusive(() => this.#sendTask(task, transferList));
  }

  /** A later task starts the thread again. */
  async stop(): Promise<void> {
    const worker = this.#worker;
    this.#worker = undefined;
    await worker?.terminate();
  }

  async #sendTask(task: Task, transferList: Transferable[]): Promise<Result> {
    clearTimeout(this.#idleTimer);
    this.#worker ??= this.#startWorker();

    try {
      this.#worker.postMessage(task, transferList);
      const signal = AbortSignal.timeout(this.#limits.timeoutMs);
      const [result] = (await once(this.#worker, 'message', { signal })) as [Result];

      this.#idleTimer = setTimeout(() => void this.stop(), IDLE_TIMEOUT_MS).unref();
      return result;
    } catch (error) {
      void this.stop();
      throw error;
    }
  }

  #startWorker(): Worker {
    const worker = new Worker(this.#moduleUrl, {
      workerData: this.#workerData,
      resourceLimits: {
        maxOldGenerationSizeMb: this.#limits.heapMegabytes,
        maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES,
      },
    });
    worker.unref();
    // An `error` event outside a task, as after its timeout, would otherwise end the process.
    worker.on('error', () => {
      if (this.#worker === worker) this.#worker = undefined;
    });
    return worker;
  }
}
