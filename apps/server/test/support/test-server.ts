import { afterAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database-server.ts';
import { TEST_START_TIME } from './fake-clock.ts';
import { startTestServer, type TestServerOptions } from './start-test-server.ts';

/**
 * Starts a server with its own database for one test file. Call it at the top level. The clock is
 * reset before each test, and a failed test prints the server's error log.
 */
export async function createTestServer(options: Omit<TestServerOptions, 'databaseUrl'> = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const server = await startTestServer({ ...options, databaseUrl });

  beforeEach(async ({ onTestFailed }) => {
    await server.clock.setTime(TEST_START_TIME);
    server.logLines.length = 0;
    onTestFailed(() =>
      console.error(server.logLines.filter((line) => line.includes('"err"')).join('')),
    );
  });

  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });

  return server;
}
