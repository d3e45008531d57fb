import { expect, test } from 'vitest';
import { seedSampleData } from '../dev/seed/seed-sample-data.ts';
import { readAllRows } from './support/stored-values.ts';
import { createTestServer } from './support/test-server.ts';

const server = await createTestServer();

test('seeding twice changes nothing', async () => {
  await seedSampleData(server);
  await server.runDueJobs();
  const expectedRows = await readAllRows(server.database);

  await server.clock.advanceTime({ minutes: 1 });
  await seedSampleData(server);

  expect(await readAllRows(server.database)).toEqual(expectedRows);
});
