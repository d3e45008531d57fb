import { routes } from '@portal/contract/route-table';
import { expect, test } from 'vitest';
import { runAsDemoUser } from '../dev/seed/seed-demo-account.ts';
import { seedSampleData } from '../dev/seed/seed-sample-data.ts';
import { readAllRows } from './support/stored-values.ts';
import { getTestServer } from './support/test-server.ts';

const server = await getTestServer();

await seedSampleData(server);

test("the demo family's agenda has one unread result, which is critical", () =>
  runAsDemoUser(server, async ({ demoUser }) => {
    expect((await demoUser.api.callRoute(routes.listAgenda, {})).items).toMatchObject([
      { kind: 'labReport', isCritical: true },
      { kind: 'homeCare', status: 'awaitingPayment' },
      { kind: 'followUp', description: 'HbA1c check' },
      { kind: 'conversation', type: 'medication', status: 'awaitingReply' },
      { kind: 'waitlistEntry', offeredStartsAt: null },
    ]);
  }));

async function readSeededRows() {
  const rowsByTable = await readAllRows(server.database);
  rowsByTable.delete('access_log_entries');
  return rowsByTable;
}

test('seeding twice changes nothing but the access log', async () => {
  await server.runDueJobs();
  const expectedRows = await readSeededRows();

  await server.clock.advanceTime({ minutes: 1 });
  await seedSampleData(server);

  expect(await readSeededRows()).toEqual(expectedRows);
});
