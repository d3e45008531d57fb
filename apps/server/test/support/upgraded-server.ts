import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import {
  createTemporaryDatabase,
  dropDatabase,
  REPOSITORY_DIRECTORY,
} from '../../dev/database-server.ts';
import { FakeClock } from './fake-clock.ts';
import { startTestServer, type TestServerOptions } from './start-test-server.ts';

const FIXTURE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'packages/test-support/version-1');

export function readVersion1File(relativePath: string) {
  return readFile(path.join(FIXTURE_DIRECTORY, relativePath));
}

export const installation = JSON.parse(await readVersion1File('installation.json'));

async function restoreDatabase(setupSql: string) {
  const databaseUrl = await createTemporaryDatabase();
  const client = new pg.Client(databaseUrl);

  await client.connect();
  await client.query(String(await readVersion1File('database.sql')));
  await client.query(setupSql);
  await client.end();

  return databaseUrl;
}

interface UpgradeOptions extends Pick<TestServerOptions, 'extendServer'> {
  /** Runs on the schema of version 1, before the migrations. */
  setupSql?: string;
}

/** Starts the current server on a copy of the database and storage directory of version 1. */
export async function startUpgradedServer({ setupSql = '', ...options }: UpgradeOptions = {}) {
  const databaseUrl = await restoreDatabase(setupSql);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'portal-version-1-'));
  await cp(path.join(FIXTURE_DIRECTORY, 'storage'), storageDirectory, { recursive: true });

  const clock = new FakeClock();
  await clock.setTime(installation.stoppedAt);

  const server = await startTestServer({
    ...options,
    databaseUrl,
    environment: {
      STORAGE_DIRECTORY: storageDirectory,
      SIGNING_SECRET: installation.signingSecret,
    },
    overrides: { clock },
  });

  return {
    ...server,
    stop: async () => {
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true });
    },
  };
}
