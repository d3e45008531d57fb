import { fromKysely, PgBoss, type ConstructorOptions, type QueueOptions } from 'pg-boss';
import type { Configuration } from '../configuration.ts';
import type { Database } from '../database/database.ts';
import type { Logger } from '../logger.ts';

const MAX_POOL_SIZE = 3;

// NOTIFY announces a new job at once, and a timer a delayed one. Polling finds any that both miss.
const POLLING_INTERVAL_SECONDS = 10;

const DEFAULT_QUEUE_OPTIONS: QueueOptions = {
  retryLimit: 20,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 60,
  // A job that is still active after this time, as after a crash, is retried.
  expireInSeconds: 120,
};

/** For a `JobQueue` that only enqueues jobs, beside the one that maintains the queues. */
export const ENQUEUE_ONLY_OPTIONS: ConstructorOptions = {
  max: 1,
  migrate: false,
  registerInstance: false,
  schedule: false,
  supervise: false,
  useListenNotify: false,
};

/** A job runs at least once, so its handler must be idempotent. `Data` holds identifiers only. */
export interface JobDefinition<Data extends object = object> {
  name: string;
  /** A cron expression in `TIME_ZONE`, with an optional field for seconds. One process runs each occurrence. */
  cron?: string;
  /** Also enqueues the job whenever a process starts. */
  runsAtStartup?: boolean;
  /** The number of jobs that one process runs at the same time. The default is 1. */
  concurrency?: number;
  queueOptions?: QueueOptions;
  /** Never set; it ties `Data` to the definition for the type checker. */
  dataType?: Data;
}

type JobHandler<Data> = (data: Data) => Promise<void>;

export class JobQueue {
  readonly #boss: PgBoss;
  readonly #timeZone: string;
  readonly #logger: Logger;
  readonly #workerStarters: (() => Promise<void>)[] = [];

  constructor(
    configuration: Pick<Configuration, 'DATABASE_URL' | 'TIME_ZONE'>,
    logger: Logger,
    options: ConstructorOptions = {},
  ) {
    this.#timeZone = configuration.TIME_ZONE;
    this.#logger = logger;
    this.#boss = new PgBoss({
      connectionString: configuration.DATABASE_URL,
      max: MAX_POOL_SIZE,
      useListenNotify: true,
      ...options,
    });
    this.#boss.on('error', (err) => logger.warn({ err }, 'Job queue error'));
    this.#boss.on('warning', ({ type, data }) => {
      // pg-boss has failed the job, so another process may run it while this handler continues.
      if (type === 'handler_overrun') logger.error({ jobName: data.queue }, 'Job expired');
      else logger.warn({ warningType: type }, 'Job queue warning');
    });
  }

  /** Must be called before `start`. */
  registerJob<Data extends object>(job: JobDefinition<Data>, handler: JobHandler<Data>): void {
    this.#workerStarters.push(() => this.#startWorker(job, handler));
  }

  /**
   * For work without a size limit, which would exceed the expiry of a single job. Each job calls
   * `runBatch` once, and enqueues the next job when it resolves with true.
   */
  registerBatchJob(job: JobDefinition, runBatch: () => Promise<boolean>): void {
    this.registerJob(job, async () => {
      if (await runBatch()) await this.#boss.send(job.name, {});
    });
  }

  /** Pass the caller's transaction as `database`, so that the job commits with its cause. */
  async enqueueJob<Data extends object>(
    database: Database,
    job: JobDefinition<Data>,
    data: NoInfer<Data>,
    options: { startAfter?: Date } = {},
  ): Promise<void> {
    await this.#boss.send(job.name, data, {
      ...options,
      db: fromKysely(database.withoutPlugins()),
    });
  }

  /** Like `enqueueJob`, with one statement for all of `dataItems`. */
  async enqueueJobs<Data extends object>(
    database: Database,
    job: JobDefinition<Data>,
    dataItems: NoInfer<Data>[],
  ): Promise<void> {
    const jobs = dataItems.map((data) => ({ data }));
    await this.#boss.insert(job.name, jobs, { db: fromKysely(database.withoutPlugins()) });
  }

  /** Runs the jobs of one queue until none is due. */
  async runDueJobs({ name }: { name: string }): Promise<void> {
    await this.#boss.drain(name);
  }

  async start(): Promise<void> {
    await this.#boss.start();
    await Promise.all(this.#workerStarters.map((startWorker) => startWorker()));
  }

  async stop(): Promise<void> {
    await this.#boss.stop();
  }

  async #startWorker<Data extends object>(
    job: JobDefinition<Data>,
    handler: JobHandler<Data>,
  ): Promise<void> {
    const queueOptions = { ...DEFAULT_QUEUE_OPTIONS, ...job.queueOptions, notify: true };
    await this.#boss.createQueue(job.name, queueOptions);
    // createQueue leaves the options of an existing queue unchanged.
    await this.#boss.updateQueue(job.name, queueOptions);

    if (job.cron)
      await this.#boss.schedule(
        job.name,
        job.cron,
        {},
        { tz: this.#timeZone, precision: 'second' },
      );
    if (job.runsAtStartup) await this.#boss.send(job.name, {});

    const workOptions = {
      burstWhenBatchFull: true,
      localConcurrency: job.concurrency ?? 1,
      notifyPollingIntervalSeconds: POLLING_INTERVAL_SECONDS,
    };
    await this.#boss.work<Data>(job.name, workOptions, async (batch) => {
      try {
        for (const { data } of batch) await handler(data);
      } catch (err) {
        this.#logger.error({ err, jobName: job.name }, 'Job failed');
        // pg-boss stores the thrown error with the job, and `err` can quote personal data.
        throw new Error(`Job failed: jobName=${job.name}`);
      }
    });
  }
}
