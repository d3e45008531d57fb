import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

const environmentFile = path.join(REPOSITORY_DIRECTORY, '.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

const configuredUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(configuredUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(buildDatabaseUrl('postgres'));

  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(configuredUrl).host} (${error.message || error.code}). Start it, or set DATABASE_URL in .env.`,
    );
  });

  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Returns the URL of the database that `DATABASE_URL` names, or else of `defaultName`. */
export async function createDatabaseIfMissing(defaultName: string): Promise<string> {
  const name = getDatabaseName(configuredUrl) || defaultName;

  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (rowCount === 0) await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)}`);

  return buildDatabaseUrl(name);
}

/** Returns the URL of a new database with a random name: empty, or a copy of `templateUrl`. */
export async function createDurableDatabase(templateUrl?: string): Promise<string> {
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  const prefix = templateUrl ? templateName : 'patient_portal_temp';
  const name = `${prefix}_${randomBytes(6).toString('hex')}`;

  await runMaintenanceQuery(`create database ${name} template ${templateName}`);
  return buildDatabaseUrl(name);
}

/** Like `createDurableDatabase`, but a commit does not wait for the disk. No test restarts PostgreSQL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = await createDurableDatabase(templateUrl);
  const name = getDatabaseName(databaseUrl);

  await runMaintenanceQuery(`alter database ${name} set synchronous_commit = off`);
  // pg-boss sets this only on its own connections, but the server enqueues jobs in its transactions.
  // Without it, such a job has the real time and is not due once that is later than the test clock.
  await runMaintenanceQuery(`alter database ${name} set pgboss.test_clock = on`);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}

/** Also drops the copies that `createTemporaryDatabase` has made of `templateUrl`. */
export async function dropDatabaseAndCopies(templateUrl: string): Promise<void> {
  const { rows } = await runMaintenanceQuery(
    'select datname from pg_database where starts_with(datname, $1)',
    [getDatabaseName(templateUrl)],
  );
  for (const { datname } of rows as { datname: string }[])
    await dropDatabase(buildDatabaseUrl(datname));
}
