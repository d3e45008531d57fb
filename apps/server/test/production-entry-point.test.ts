import { spawnSync } from 'node:child_process';
import { routes } from '@portal/contract/route-table';
import { bookSlot } from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, onTestFinished, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../dev/database-server.ts';
import { importCsv, importExampleCsv, readExampleFile } from './support/import-requests.ts';
import { START_ARGUMENTS } from './support/production-process.ts';
import { startProductionServices } from './support/production-services.ts';

// The process uses the system clock, so the fixed year of the example slots would expire.
const SLOT_YEAR = new Date().getFullYear() + 1;

async function importExampleSchedule(server) {
  for (const collection of ['hospitals', 'units', 'doctors']) {
    await importExampleCsv(server, collection);
  }
  const slotsCsv = await readExampleFile('slots.csv');
  await importCsv(server, 'slots', slotsCsv.replaceAll('2035', String(SLOT_YEAR)));
}

test('books a slot from imported CSV files after a sign-in over SMTP', async () => {
  const services = await startProductionServices();
  onTestFinished(services.stop);
  const server = await services.startServer();
  await importExampleSchedule(server);
  const user = await createSignedInUser(server);

  const { slot } = await user.api.callRoute(routes.findEarliestSlot, {
    query: { videoUnitName: 'Neurology', kind: 'video' },
  });
  const appointment = await bookSlot(user, slot);

  expect(appointment).toMatchObject({
    status: 'booked',
    startsAt: `${SLOT_YEAR}-01-15T14:00:00+03:00`,
    doctor: { name: 'Işıl Örnek' },
  });
});

test('exits with the missing variables when the environment is empty', () => {
  const result = spawnSync(process.execPath, START_ARGUMENTS, {
    cwd: REPOSITORY_DIRECTORY,
    env: {},
    encoding: 'utf8',
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('DATABASE_URL: Required'),
  });
});
