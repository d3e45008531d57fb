import { routes } from '@portal/contract/route-table';
import { createPendingRelative, requestConsentCode } from '@portal/test-support/family';
import { createEmailAddress, createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { journalCleanupJob, journalWriteJob } from '../../../src/features/restore/journal-jobs.ts';
import { appendToJournal, readJournal } from '../../../src/features/restore/revocation-journal.ts';
import { orphanedFileCleanupJob } from '../../../src/files/file-jobs.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const { fileStorage } = server.dependencies;

/** Returns the change that the journal should receive. */
async function changeAccountEmail() {
  const { userId, phone } = await createSignedInUser(server);
  const email = createEmailAddress();
  await server.backOffice.callRoute(routes.changeAccountEmail, { body: { phone, email } });

  return { type: 'emailChanged', userId, email };
}

async function listJournalChanges() {
  return (await readJournal(fileStorage)).revocations.map(({ change }) => change);
}

test('a revocation is written after a storage outage', async () => {
  const change = await changeAccountEmail();
  const unavailableStorage = { saveFile: () => Promise.reject(new Error('Storage unavailable')) };
  await expect(
    appendToJournal({ ...server.dependencies, fileStorage: unavailableStorage }),
  ).rejects.toThrow();

  await server.runJob(journalWriteJob);

  expect(await listJournalChanges()).toContainEqual(change);
});

test('a resent consent code adds no revocation', async () => {
  const relative = await createPendingRelative(server, await createSignedInUser(server));

  await requestConsentCode(server, relative, relative.email);
  await server.runJob(journalWriteJob);

  expect(await listJournalChanges()).not.toContainEqual(
    expect.objectContaining({ profileId: relative.profileId }),
  );
});

test('a pending relative that is removed has a readable revocation', async () => {
  const { api, profileId } = await createPendingRelative(server, await createSignedInUser(server));

  await api.callRoute(routes.removeRelative, { params: { profileId } });
  await server.runJob(journalWriteJob);

  expect(await listJournalChanges()).toContainEqual({ type: 'relativeRemoved', profileId });
});

test('the database keeps no personal data of a written revocation', async () => {
  await changeAccountEmail();

  await server.runJob(journalWriteJob);

  expect(
    await server.database.selectFrom('revocations').select('change').distinct().execute(),
  ).toEqual([{ change: null }]);
});

test.each([
  [20, true],
  [22, false],
])('after %i days, the journal has a revocation: %s', async (days, expected) => {
  const { userId } = await changeAccountEmail();
  await server.runJob(journalWriteJob);

  await server.clock.advanceTime({ days });
  await server.runJob(orphanedFileCleanupJob);
  await server.runJob(journalCleanupJob);

  expect((await listJournalChanges()).some((change) => change.userId === userId)).toBe(expected);
});

test('reports a truncated file', async () => {
  await fileStorage.saveFile('revocations-1-truncated.json', [Buffer.from('[{"id":')]);

  expect((await readJournal(fileStorage)).truncatedFileKeys).toEqual([
    'revocations-1-truncated.json',
  ]);
});

test('refuses a file with an unknown type of change', async ({ onTestFinished }) => {
  const fileKey = 'revocations-1-unknown.json';
  const revocation = { id: crypto.randomUUID(), change: { type: 'unknown' } };
  await fileStorage.saveFile(fileKey, [Buffer.from(JSON.stringify([revocation]))]);
  onTestFinished(() => fileStorage.deleteFile(fileKey));

  await expect(readJournal(fileStorage)).rejects.toThrow(`fileKey=${fileKey}`);
});
