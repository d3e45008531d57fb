import { collectDefaultMetrics, Gauge, type Registry } from '@prometheus-io/client';
import Fastify from 'fastify';
import { createDatabase, type Database, type PooledDatabase } from '../database/database.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { listOldestJobAges } from './job-age-repository.ts';

type Dependencies = Pick<ServerDependencies, 'configuration' | 'logger' | 'clock' | 'metrics'>;

function addPoolMetrics(registry: Registry, databaseByName: Record<string, PooledDatabase>): void {
  new Gauge({
    name: 'portal_database_pool_connections',
    help: 'Connections in use, idle and allowed, and callers that are waiting for one',
    labelNames: ['pool', 'state'],
    registers: [registry],
    collect() {
      for (const [name, { pool }] of Object.entries(databaseByName)) {
        this.set({ pool: name, state: 'used' }, pool.totalCount - pool.idleCount);
        this.set({ pool: name, state: 'idle' }, pool.idleCount);
        this.set({ pool: name, state: 'waiting' }, pool.waitingCount);
        this.set({ pool: name, state: 'max' }, pool.options.max);
      }
    },
  });
}

function addJobMetrics({ metrics, clock, logger }: Dependencies, database: Database): void {
  new Gauge({
    name: 'portal_oldest_job_age_seconds',
    help: 'Age of the oldest job that is due or awaits a retry. Absent while the database is unreachable.',
    labelNames: ['queue'],
    registers: [metrics.registry],
    async collect() {
      // A rejection would fail the whole scrape, and hide the other metrics during an outage.
      const ages = await listOldestJobAges(database, clock.now()).catch((err: unknown) => {
        logger.warn({ err }, 'Job metrics unavailable');
        return [];
      });

      this.reset();
      for (const { queue, ageSeconds } of ages) this.set({ queue }, ageSeconds);
    },
  });
}

/** Serves `GET /metrics` on `METRICS_HOST` and `METRICS_PORT`. */
export async function startMetricsServer(
  dependencies: Dependencies,
  databaseByName: Record<string, PooledDatabase>,
): Promise<{ stop: () => Promise<void> }> {
  const { configuration, logger } = dependencies;
  const { registry } = dependencies.metrics;

  // A scrape has its own connection, so that it succeeds while the other pools are exhausted.
  const database = createDatabase(configuration, logger, 1);

  collectDefaultMetrics({ register: registry });
  addPoolMetrics(registry, databaseByName);
  addJobMetrics(dependencies, database);

  const server = Fastify();
  server.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  await server.listen({ host: configuration.METRICS_HOST, port: configuration.METRICS_PORT });

  return {
    stop: async () => {
      await server.close();
      await database.destroy();
    },
  };
}
