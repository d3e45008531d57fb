import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { uploadDocument } from '@portal/test-support/documents';
import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { orphanedFileCleanupJob } from '../../src/files/file-jobs.ts';
import { FILE_TABLES } from '../../src/files/file-reference-repository.ts';
import { storeFile } from '../../src/files/stored-files.ts';
import { downloadDocument, listStoredFiles } from '../support/stored-documents.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

async function runCleanupAfter(duration) {
  await server.clock.advanceTime(duration);
  await server.runJob(orphanedFileCleanupJob);
}

test('deletes a file that has had no row for a day', async () => {
  const { fileKey } = await storeFile(server.dependencies, [createPdf()]);

  await runCleanupAfter({ hours: 24 });

  expect(await listStoredFiles(server)).not.toContain(fileKey);
});

test('keeps a newer file, whose row may still commit', async () => {
  const { fileKey } = await storeFile(server.dependencies, [createPdf()]);

  await runCleanupAfter({ hours: 23 });

  expect(await listStoredFiles(server)).toContain(fileKey);
});

test('keeps the file of a document', async () => {
  const user = await createSignedInUser(server);
  const content = createPdf();
  const document = await uploadDocument(server, user, { content });

  await runCleanupAfter({ days: 2 });

  expect(await downloadDocument(user, document)).toMatchObject({ content });
});

test('keeps a file that the server did not create', async () => {
  await writeFile(path.join(server.configuration.STORAGE_DIRECTORY, 'backup.log'), '');

  await runCleanupAfter({ days: 2 });

  expect(await listStoredFiles(server)).toContain('backup.log');
});

test('cleanup knows every column that holds a file key', async () => {
  const { rows } = await sql`
    select replace(table_name, '_', '') || '.' || column_name as name
    from information_schema.columns
    where table_schema = 'public' and column_name like '%file_key%'
  `.execute(server.database);

  const expectedNames = FILE_TABLES.map((table) => `${table.toLowerCase()}.file_key`);
  expect(rows.map(({ name }) => name).toSorted()).toEqual(expectedNames.toSorted());
});
