import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createAppointment, getAppointment } from '@portal/test-support/appointments';
import { uploadDocument } from '@portal/test-support/documents';
import { createPdf } from '@portal/test-support/pdf';
import { createSession, createSignedInUser } from '@portal/test-support/users';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../dev/database-server.ts';
import { downloadDocument } from '../support/stored-documents.ts';
import { startCluster } from './cluster.ts';

const PDF_CONTENT = createPdf({ sizeBytes: 50_000 });

let restoredCluster;
let restoredUser;
let appointment;
let document;

/** Runs the shell block under `heading` in the deployment guide. */
async function runDocumentedCommands(heading: string, environment: NodeJS.ProcessEnv) {
  const guide = await readFile(path.join(REPOSITORY_DIRECTORY, 'docs/deployment.md'), 'utf8');
  const [, commands] = guide.split(`## ${heading}\n`)[1].match(/```sh\n(.*?)```/s);

  await promisify(execFile)('sh', ['-eu', '-c', commands], {
    env: { ...process.env, ...environment },
  });
}

beforeAll(async () => {
  const BACKUP_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'portal-backup-'));
  const cluster = await startCluster();
  const [server] = cluster.servers;
  const user = await createSignedInUser(server);
  appointment = await createAppointment(server, user);
  document = await uploadDocument(server, user, { content: PDF_CONTENT });

  await runDocumentedCommands('Backup', { ...cluster.environment, BACKUP_DIRECTORY }).finally(
    cluster.stop,
  );
  restoredCluster = await startCluster((environment) =>
    runDocumentedCommands('Restore', { ...environment, BACKUP_DIRECTORY }),
  );
  await rm(BACKUP_DIRECTORY, { recursive: true });

  restoredUser = { ...user, ...(await createSession(restoredCluster.servers[0], user)) };
});

afterAll(() => restoredCluster.stop());

test('a restored server has the appointment', async () => {
  expect(await getAppointment(restoredUser, appointment)).toEqual(appointment);
});

test("a restored server serves the document's bytes", async () => {
  const { content } = await downloadDocument(restoredUser, document);

  expect(content.equals(PDF_CONTENT)).toBe(true);
});
