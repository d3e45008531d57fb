import { spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { routes } from '@portal/contract/route-table';
import { bookSlot } from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, onTestFinished, test } from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
  REPOSITORY_DIRECTORY,
} from '../dev/database-server.ts';
import { startSmtpListener } from '../dev/smtp-listener.ts';
import { importCsv } from './support/csv-import.ts';
import { START_ARGUMENTS, startProductionProcess } from './support/production-process.ts';

async function startOnEmptyDatabase() {
  const messages = [];
  const smtpListener = await startSmtpListener((message) => messages.push(message));
  const databaseUrl = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'portal-files-'));
  const serverProcess = await startProductionProcess({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpListener.url,
    STORAGE_DIRECTORY: storageDirectory,
  });

  onTestFinished(async () => {
    await serverProcess.stop();
    await Promise.all([
      smtpListener.stop(),
      dropDatabase(databaseUrl),
      rm(storageDirectory, { recursive: true }),
    ]);
  });
  return {
    url: serverProcess.url,
    listMail: async (address) => messages.filter(({ to }) => to === address),
  };
}

test('books a slot from imported CSV files after a sign-in over SMTP', async () => {
  const server = await startOnEmptyDatabase();
  for (const collection of ['hospitals', 'units', 'doctors', 'slots']) {
    await importCsv(
      server,
      collection,
      await readFile(path.join(REPOSITORY_DIRECTORY, `docs/examples/${collection}.csv`)),
    );
  }
  const user = await createSignedInUser(server);

  const { slot } = await user.api.callRoute(routes.findEarliestSlot, {
    query: { videoUnitName: 'Neurology', kind: 'video' },
  });
  const appointment = await bookSlot(user, slot);

  expect(appointment).toMatchObject({
    status: 'booked',
    startsAt: '2035-01-15T14:00:00+03:00',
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
