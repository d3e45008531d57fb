import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createAppointment, getAppointment } from '@portal/test-support/appointments';
import { uploadDocument } from '@portal/test-support/documents';
import { createRelative, findProfile, revokeRelative } from '@portal/test-support/family';
import { createPdf } from '@portal/test-support/pdf';
import { createTestClient } from '@portal/test-support/test-backend';
import { createSession, createSignedInUser } from '@portal/test-support/users';
import { waitUntil } from '@portal/test-support/wait-until';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../dev/database-server.ts';
import { LOCAL_ENVIRONMENT } from '../../dev/local-environment.ts';
import { startProductionServices } from '../support/production-services.ts';
import { downloadDocument } from '../support/stored-documents.ts';

const PDF_CONTENT = createPdf({ sizeBytes: 50_000 });

let restoredServices;
let restoredServer;
let user;
let relative;
let restoredUser;
let appointment;
let document;

/** Runs the shell block under `heading` in the backup guide. */
async function runDocumentedCommands(heading: string, environment: NodeJS.ProcessEnv) {
  const guide = await readFile(
    path.join(REPOSITORY_DIRECTORY, 'docs/backup-and-restore.md'),
    'utf8',
  );
  const [, commands] = guide.split(`## ${heading}\n`)[1].match(/```sh\n(.*?)```/s);

  await promisify(execFile)('sh', ['-eu', '-c', commands], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      ...LOCAL_ENVIRONMENT,
      PUBLIC_URL: 'http://127.0.0.1',
      npm_config_update_notifier: 'false',
      ...environment,
    },
  });
}

beforeAll(async () => {
  const BACKUP_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'portal-backup-'));
  const services = await startProductionServices();
  restoredServices = await startProductionServices();
  const { STORAGE_DIRECTORY } = services.environment;

  try {
    const server = await services.startServer();
    user = await createSignedInUser(server);
    relative = await createRelative(server, user);
    appointment = await createAppointment(server, user);
    document = await uploadDocument(server, user, { content: PDF_CONTENT });
    await runDocumentedCommands('Backup', { ...services.environment, BACKUP_DIRECTORY });

    await revokeRelative(relative);
    // A process writes the journal when it starts, which avoids a wait for the next minute.
    await server.stop();
    const restartedServer = await services.startServer();
    await waitUntil(async () =>
      (await readdir(STORAGE_DIRECTORY)).some((name) => name.startsWith('revocations-')),
    );
    await restartedServer.stop();
    await cp(STORAGE_DIRECTORY, restoredServices.environment.STORAGE_DIRECTORY, {
      recursive: true,
    });
  } finally {
    await services.stop();
  }

  await runDocumentedCommands('Restore', { ...restoredServices.environment, BACKUP_DIRECTORY });
  await rm(BACKUP_DIRECTORY, { recursive: true });
  restoredServer = await restoredServices.startServer();
  restoredUser = { ...user, ...(await createSession(restoredServer, user)) };
});

afterAll(() => restoredServices.stop());

test('a restored server refuses a session from before the backup', async () => {
  const api = createTestClient(restoredServer.url, user.token);

  await expect(findProfile({ ...user, api })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a restored server keeps a revocation from after the backup', async () => {
  expect(await findProfile({ ...relative, api: restoredUser.api })).toMatchObject({
    consentStatus: 'revoked',
  });
});

test('a restored server has the appointment', async () => {
  expect(await getAppointment(restoredUser, appointment)).toEqual(appointment);
});

test("a restored server serves the document's bytes", async () => {
  const { content } = await downloadDocument(restoredUser, document);

  expect(content.equals(PDF_CONTENT)).toBe(true);
});
