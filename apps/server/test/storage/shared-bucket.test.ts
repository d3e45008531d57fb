import { uploadDocument } from '@portal/test-support/documents';
import { createPdf } from '@portal/test-support/pdf';
import { createTestClient } from '@portal/test-support/test-backend';
import { createSignedInUser } from '@portal/test-support/users';
import { afterAll, expect, test } from 'vitest';
import { startProductionServices } from '../support/production-services.ts';
import { exportRecordArchive } from '../support/record-export.ts';
import { downloadDocument } from '../support/stored-documents.ts';
import { createTemporaryBucket } from './temporary-bucket.ts';

const PDF_CONTENT = createPdf({ sizeBytes: 6_000_000 });

const bucket = await createTemporaryBucket();
const services = await startProductionServices();
afterAll(services.stop);

const environment = { ...bucket.environment, STORAGE_DIRECTORY: '' };
const [server, otherServer] = await Promise.all([
  services.startServer(environment),
  services.startServer(environment),
]);

test('one process serves a document that another has received', async () => {
  const user = await createSignedInUser(server);
  const document = await uploadDocument(server, user, { content: PDF_CONTENT });

  const api = createTestClient(otherServer.url, user.token);
  const { content } = await downloadDocument({ ...user, api }, document);

  expect(content.equals(PDF_CONTENT)).toBe(true);
});

test('the record archive has a document from the bucket', async () => {
  const user = await createSignedInUser(server);
  await uploadDocument(server, user, { content: PDF_CONTENT });

  const files = await exportRecordArchive(server, user);

  expect(Object.values(files).some((content) => PDF_CONTENT.equals(content))).toBe(true);
});

test('an upload over the size limit gets file_too_large', async () => {
  const user = await createSignedInUser(server);

  const upload = uploadDocument(server, user, { content: createPdf({ sizeBytes: 22_000_000 }) });

  await expect(upload).rejects.toMatchObject({ code: 'file_too_large' });
});
