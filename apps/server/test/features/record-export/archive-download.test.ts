import { routes } from '@portal/contract/route-table';
import { uploadDocument } from '@portal/test-support/documents';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createIndicatorEntry, updateIndicatorEntry } from '@portal/test-support/indicators';
import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { streamSnapshotText } from '../../../src/features/record-export/stream-snapshot.ts';
import { orphanedFileCleanupJob } from '../../../src/files/file-jobs.ts';
import { insertFileLease } from '../../../src/files/file-lease-repository.ts';
import { fetchExport, readZipFiles } from '../../support/record-export.ts';
import { callDocumentRoute, listStoredFiles } from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';

// Larger than the socket buffers, so that the server cannot finish a download that is not read.
const LARGE_PDF = createPdf({ sizeBytes: 19_000_000 });

const server = await getTestServer();
let user;

beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function startDownload(profile) {
  const response = await fetchExport(server, profile, routes.exportRecordArchive);
  onTestFinished(() => (response.bodyUsed ? undefined : response.body.cancel()));
  return response;
}

/** Starts a download that stalls before the file of `lastDocument` until `response` is read. */
async function startStalledDownload(profile) {
  await uploadDocument(server, profile, { date: '2026-01-01', content: LARGE_PDF });
  const lastDocument = await uploadDocument(server, profile, { date: '2026-01-02' });

  return { lastDocument, response: await startDownload(profile) };
}

async function countOpenTransactions() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'
  `.execute(server.database);
  return rows.length;
}

test('an entry that is edited during the download appears once, as it was at the start', async () => {
  const entry = await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });

  // The lock stops the export after its first sections and before the indicators.
  const response = await server.database.transaction().execute(async (transaction) => {
    await sql`lock table follow_ups`.execute(transaction);
    const download = await startDownload(user);
    await updateIndicatorEntry(user, entry, { value: 99, measuredAt: '2026-01-01T10:00:00+03:00' });
    return download;
  });

  const csv = String((await readZipFiles(response))['indicators.csv']);
  expect(csv.match(/^Pulse.*/gm)).toEqual([expect.stringContaining(',72,')]);
});

test('a document that is deleted during the download is complete in the archive', async () => {
  const { response, lastDocument } = await startStalledDownload(user);

  await callDocumentRoute(routes.deleteDocument, user, lastDocument);

  const files = await readZipFiles(response);
  expect(files[`documents/2026-01-02-lab-${lastDocument.id}.pdf`]).toEqual(createPdf());
});

test.each([
  ['finishes', (response) => response.arrayBuffer()],
  ['is cancelled', (response) => response.body.cancel()],
])('the file of a deleted document is removed when the download %s', async (_, endDownload) => {
  const { response, lastDocument } = await startStalledDownload(user);
  await callDocumentRoute(routes.deleteDocument, user, lastDocument);
  expect(await listStoredFiles(server)).toContain(lastDocument.fileKey);

  await endDownload(response);

  await expect.poll(() => listStoredFiles(server)).not.toContain(lastDocument.fileKey);
});

test('the snapshot transaction ends although the reader has stopped after one chunk', async () => {
  const chunks = streamSnapshotText(server.dependencies.exportDatabase, async function* () {
    yield* Array(100).fill('chunk');
  });
  onTestFinished(() => chunks.return());

  await chunks.next();

  await expect.poll(countOpenTransactions).toBe(0);
});

test('refuses a fourth concurrent download of one account', async () => {
  await startStalledDownload(user);
  await startDownload(user);
  await startDownload(user);

  expect(await startDownload(user)).toMatchObject({ status: 429 });
});

test('the download fails when consent is revoked meanwhile', async () => {
  const relative = await createRelative(server, user);
  const { response } = await startStalledDownload(relative);

  await revokeRelative(relative);

  await expect(response.arrayBuffer()).rejects.toThrow('terminated');
});

test('the download fails when a stored file is missing', async () => {
  const { fileKey } = await uploadDocument(server, user);
  await server.dependencies.fileStorage.deleteFile(fileKey);

  const response = await startDownload(user);

  await expect(response.arrayBuffer()).rejects.toThrow('terminated');
});

test('cleanup removes a deleted file that the download of a killed process had leased', async () => {
  const document = await uploadDocument(server, user);
  await insertFileLease(
    server.database,
    crypto.randomUUID(),
    [document.fileKey],
    server.clock.now(),
  );
  await callDocumentRoute(routes.deleteDocument, user, document);

  await server.clock.advanceTime({ hours: 24 });
  await server.runJob(orphanedFileCleanupJob);

  expect(await listStoredFiles(server)).not.toContain(document.fileKey);
});
