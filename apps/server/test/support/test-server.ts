import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database-server.ts';
import { TEST_START_TIME } from './fake-clock.ts';
import { resetData } from './reset-data.ts';
import { startTestServer, type TestServerOptions } from './start-test-server.ts';

type ServerOptions = Omit<TestServerOptions, 'databaseUrl'>;

// Starting a server and warming its connections takes longer than most test files.
let workerServer;

/** The global teardown removes the database and files of a server that outlives its test file. */
async function startClonedServer({ environment, ...options }: ServerOptions = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const STORAGE_DIRECTORY = await mkdtemp(path.join(inject('storageRootDirectory'), 'files-'));

  return startTestServer({
    ...options,
    databaseUrl,
    environment: { STORAGE_DIRECTORY, ...environment },
  });
}

/** The clock is reset before each test, and a failed test prints the server's error log. */
function addTestHooks(server) {
  beforeEach(async ({ onTestFailed }) => {
    await server.clock.setTime(TEST_START_TIME);
    server.logLines.length = 0;
    onTestFailed(() =>
      console.error(server.logLines.filter((line) => line.includes('"err"')).join('')),
    );
  });
}

/** Returns this worker's server, with no data. Call it at the top level of a test file. */
export async function getTestServer() {
  workerServer ??= await startClonedServer();
  await resetData(workerServer);
  await workerServer.clock.setTime(TEST_START_TIME);

  addTestHooks(workerServer);
  afterAll(() => void vi.restoreAllMocks());
  return workerServer;
}

/** Like `getTestServer`, for a file that configures the server or leaves its schema changed. */
export async function createDedicatedServer(options?: ServerOptions) {
  const server = await startClonedServer(options);
  addTestHooks(server);
  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.configuration.DATABASE_URL);
  });
  return server;
}
