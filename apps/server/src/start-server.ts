import type { FastifyInstance } from 'fastify';
import type { Clock as JobClock } from 'pg-boss';
import { AccessLog } from './access/log/access-log.ts';
import { createSessionLoader } from './access/session-loader.ts';
import { createSessionTokens } from './access/session-tokens.ts';
import { createServer } from './create-server.ts';
import { createDatabase, EXPORT_POOL_SIZE, IMPORT_POOL_SIZE } from './database/database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { DatabaseListener } from './events/database-listener.ts';
import { pairStorage } from './files/storage-identity.ts';
import { JobQueue } from './jobs/job-queue.ts';
import { startMetricsServer } from './metrics/metrics-server.ts';
import { addRequestMetrics } from './metrics/request-metrics.ts';
import { ServerMetrics } from './metrics/server-metrics.ts';
import { registerJobs } from './register-jobs.ts';
import type { EntryPointDependencies, ServerDependencies } from './server-dependencies.ts';

// Every open app reconnects after a restart. Beyond Node's default of 511, the kernel drops SYN packets.
const LISTEN_BACKLOG = 4096;

export interface RunningServer {
  url: string;
  dependencies: ServerDependencies;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop: () => Promise<void>;
}

interface StartOptions {
  /** Replaces the system clock of the job queue. */
  jobClock?: JobClock;
  /** Adds plugins or routes before the server listens. */
  extendServer?: (server: FastifyInstance) => Promise<void> | void;
}

/** Migrates the database, verifies the file storage, starts the job workers and listens. */
export async function startServer(
  entryPointDependencies: EntryPointDependencies,
  { jobClock, extendServer }: StartOptions = {},
): Promise<RunningServer> {
  const { configuration, logger, clock, fileStorage } = entryPointDependencies;
  const metrics = new ServerMetrics(clock);

  const database = createDatabase(configuration, logger);
  try {
    await migrateDatabase(database);
    await pairStorage({ database, fileStorage });
  } catch (error) {
    await database.destroy();
    throw error;
  }

  const exportDatabase = createDatabase(configuration, logger, EXPORT_POOL_SIZE);
  const importDatabase = createDatabase(configuration, logger, IMPORT_POOL_SIZE);
  const databaseListener = new DatabaseListener(configuration.DATABASE_URL, logger);
  const jobQueue = new JobQueue(configuration, logger, jobClock && { clock: jobClock });
  const dependencies = {
    ...entryPointDependencies,
    database,
    exportDatabase,
    importDatabase,
    databaseListener,
    jobQueue,
    sessionLoader: createSessionLoader(database, clock),
    sessionTokens: createSessionTokens(configuration.SIGNING_SECRET),
    accessLog: new AccessLog(clock),
    metrics,
    mailSender: metrics.instrumentMailSender(entryPointDependencies.mailSender),
    pushSender: metrics.instrumentPushSender(entryPointDependencies.pushSender),
  };

  registerJobs(dependencies);
  const server = await createServer(dependencies);
  if (configuration.METRICS_PORT) {
    addRequestMetrics(server, metrics);
    const metricsServer = await startMetricsServer(dependencies, {
      main: database,
      export: exportDatabase,
      import: importDatabase,
    });
    server.addHook('onClose', metricsServer.stop);
  }
  await extendServer?.(server);

  await Promise.all([databaseListener.start(), jobQueue.start()]);
  const url = await server.listen({
    host: configuration.HOST,
    port: configuration.PORT,
    backlog: LISTEN_BACKLOG,
  });

  return {
    url,
    dependencies,
    stop: async () => {
      await server.close();
      await Promise.all([databaseListener.stop(), jobQueue.stop()]);
      await Promise.all([exportDatabase.destroy(), importDatabase.destroy(), database.destroy()]);
    },
  };
}
