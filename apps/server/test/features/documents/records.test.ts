import { routes } from '@portal/contract/route-table';
import { listDocuments, uploadDocument } from '@portal/test-support/documents';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { callDocumentRoute, listStoredFiles } from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

test('filters by category', async () => {
  await uploadDocument(server, user, { category: 'lab' });
  const radiology = await uploadDocument(server, user, { category: 'radiology' });

  expect(await listDocuments(user, { category: 'radiology' })).toEqual([radiology]);
});

test('lists the later upload first when two documents have the same date', async () => {
  const earlier = await uploadDocument(server, user, { date: '2027-01-05' });
  await server.clock.advanceTime({ minutes: 1 });
  const later = await uploadDocument(server, user, { date: '2027-01-05' });

  expect(await listDocuments(user)).toEqual([later, earlier]);
});

test('an edit changes only the fields that it names', async () => {
  const document = await uploadDocument(server, user, { note: 'Fasting', rxNames: ['aspirin'] });

  await callDocumentRoute(routes.updateDocument, user, document, { facility: 'City Lab' });

  expect(await listDocuments(user)).toEqual([{ ...document, facility: 'City Lab' }]);
});

test('search finds the text of an edit', async () => {
  await uploadDocument(server, user);
  const { id } = await uploadDocument(server, user);

  await callDocumentRoute(routes.updateDocument, user, { id }, { note: 'İdrar tahlili' });

  expect(await listDocuments(user, { search: 'IDRAR' })).toMatchObject([{ id }]);
});

test('a deletion removes the file', async () => {
  const expectedFiles = await listStoredFiles(server);
  const document = await uploadDocument(server, user);

  await callDocumentRoute(routes.deleteDocument, user, document);

  expect(await listStoredFiles(server)).toEqual(expectedFiles);
});

test('a repeated deletion succeeds', async () => {
  const document = await uploadDocument(server, user);
  await callDocumentRoute(routes.deleteDocument, user, document);

  await expect(callDocumentRoute(routes.deleteDocument, user, document)).resolves.toBeUndefined();
});

test.each([
  ['getDocument', undefined],
  ['getDocumentDownloadUrl', undefined],
  ['getDocumentThumbnail', undefined],
  ['updateDocument', { note: 'Changed' }],
  ['deleteDocument', undefined],
])("%s does not find another account's document", async (routeName, body) => {
  const document = await uploadDocument(server, await createSignedInUser(server));

  const request = callDocumentRoute(routes[routeName], user, document, body);

  await expect(request).rejects.toMatchObject({ code: 'not_found' });
});
