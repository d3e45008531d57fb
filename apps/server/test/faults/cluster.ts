import pg from 'pg';
import { startProductionServices } from '../support/production-services.ts';

async function terminateConnections(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await client.end();
}

/**
 * Starts two production processes at the same time on one new database, with loopback SMTP and
 * payment listeners.
 */
export async function startCluster() {
  const services = await startProductionServices();

  const logChunks: string[] = [];
  const appendLog = (text: string) => logChunks.push(text);

  return {
    ...services,
    servers: await Promise.all([
      services.startServer({}, appendLog),
      services.startServer({}, appendLog),
    ]),
    readLog: () => logChunks.join(''),
    terminateDatabaseConnections: () => terminateConnections(services.environment.DATABASE_URL),
  };
}
