import { routes } from '@portal/contract/route-table';
import { uploadDocument } from '@portal/test-support/documents';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { callDocumentRoute, getDownloadUrl } from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let relative;
let document;
let url;
beforeEach(async () => {
  relative = await createRelative(server, await createSignedInUser(server));
  document = await uploadDocument(server, relative, { category: 'lab', date: '2027-01-10' });
  url = new URL(await getDownloadUrl(relative, document));
});

async function getDownloadStatus() {
  return (await fetch(url)).status;
}

test.each([
  [60, 200],
  [61, 404],
])('after %i seconds, a signed URL responds with %i', async (seconds, expectedStatus) => {
  await server.clock.advanceTime({ seconds });

  expect(await getDownloadStatus()).toBe(expectedStatus);
});

test('a signed URL stops working after revocation', async () => {
  await revokeRelative(relative);

  expect(await getDownloadStatus()).toBe(404);
});

test('a signed URL stops working after sign-out', async () => {
  await relative.api.callRoute(routes.deleteSession, {});

  expect(await getDownloadStatus()).toBe(401);
});

test('a signed URL stops working after the document is deleted', async () => {
  await callDocumentRoute(routes.deleteDocument, relative, document);

  expect(await getDownloadStatus()).toBe(404);
});

test('a signature is not valid for another document', async () => {
  url.searchParams.set('documentId', (await uploadDocument(server, relative)).id);

  expect(await getDownloadStatus()).toBe(404);
});

test('a signature is not valid for a later expiry', async () => {
  url.searchParams.set('expiresAt', '2030-01-01T00:00:00.000Z');

  expect(await getDownloadStatus()).toBe(404);
});

test('a download forbids caching and type sniffing', async () => {
  const { headers } = await fetch(url);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('reports a file that is missing from storage', async () => {
  await server.dependencies.fileStorage.deleteFile(document.fileKey);

  expect(await (await fetch(url)).json()).toMatchObject({ code: 'storage_unavailable' });
});
