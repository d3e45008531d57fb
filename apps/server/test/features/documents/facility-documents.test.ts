import { MAX_FILE_BYTES } from '@portal/contract/documents';
import { routes } from '@portal/contract/route-table';
import {
  listDocuments,
  publishFacilityDocument,
  uploadDocument,
} from '@portal/test-support/documents';
import { listInboxItems } from '@portal/test-support/notifications';
import { createLinkedPatient, publishPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { createSignedInUser } from '@portal/test-support/users';
import { publishVisit } from '@portal/test-support/visits';
import { beforeEach, expect, test } from 'vitest';
import { importCsv } from '../../support/import-requests.ts';
import { openLiveEventSocket } from '../../support/live-event-socket.ts';
import {
  callDocumentRoute,
  downloadDocument,
  listStoredFiles,
} from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';

const CORRECTED_PDF = createPdf({ lines: ['Corrected report'] });

const server = await getTestServer();

let user;
let patient;
beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await createLinkedPatient(server, user);
});

function publishDocument(overrides?) {
  return publishFacilityDocument(server, patient, { date: '2027-01-10', ...overrides });
}

function correctFile({ code }) {
  return publishDocument({ code, contentBase64: CORRECTED_PDF.toString('base64') });
}

function retractDocument({ code }) {
  return server.backOffice.callRoute(routes.retractDocuments, { body: { items: [{ code }] } });
}

test('serves a published file of 20 MB byte for byte', async () => {
  const content = createPdf({ sizeBytes: MAX_FILE_BYTES });
  await publishDocument({ contentBase64: content.toString('base64') });

  const download = await downloadDocument(user, (await listDocuments(user))[0]);

  expect(download.content.equals(content)).toBe(true);
});

test('publishes from CSV', async () => {
  const header = 'code,patientNumber,category,date,facility,contentBase64';
  const row = `CSV-1,${patient.patientNumber},exam,2027-01-04,Central,${createPdf().toString('base64')}`;

  await importCsv(server, 'documents', `${header}\n${row}`);

  expect(await listDocuments(user)).toMatchObject([{ source: 'facility', facility: 'Central' }]);
});

test('an unlinked profile with the same identity sees no facility document', async () => {
  await publishDocument();

  const otherUser = await createSignedInUser(server, { identityNumber: user.identityNumber });

  expect(await listDocuments(otherUser)).toEqual([]);
});

test('pages through uploaded and facility documents in one date order', async () => {
  await publishDocument({ date: '2027-01-01' });
  await uploadDocument(server, user, { date: '2027-01-02' });
  await publishDocument({ date: '2027-01-03' });
  await uploadDocument(server, user, { date: '2027-01-04' });

  const firstPage = await user.api.callRoute(routes.listDocuments, {
    params: { profileId: user.profileId },
    query: { limit: 2 },
  });
  const remainingItems = await listDocuments(user, { cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ date: '2027-01-04' }, { date: '2027-01-03' }]);
  expect(remainingItems).toMatchObject([{ date: '2027-01-02' }, { date: '2027-01-01' }]);
});

test('filters by the visit that visitCode names', async () => {
  const visit = await publishVisit(server, patient);
  await publishDocument({ date: '2027-01-02', visitCode: visit.code });
  await publishDocument({ date: '2027-01-01' });
  const [visitDocument] = await listDocuments(user);

  expect(await listDocuments(user, { visitId: visitDocument.visitId })).toEqual([visitDocument]);
});

test.each([
  ['updateDocument', { note: 'Changed' }],
  ['deleteDocument', undefined],
])('%s refuses a facility document', async (routeName, body) => {
  await publishDocument();
  const [document] = await listDocuments(user);

  const request = callDocumentRoute(routes[routeName], user, document, body);

  await expect(request).rejects.toMatchObject({ code: 'document_read_only' });
});

test('publishing twice sends one result-ready notification that links to the document', async () => {
  await publishDocument(await publishDocument());
  const [{ id }] = await listDocuments(user);

  expect(await listInboxItems(user)).toMatchObject([
    { type: 'result-ready', link: `/records/${id}?profileId=${user.profileId}` },
  ]);
});

test.each([
  ['a publication', () => publishDocument()],
  ['a correction', correctFile],
  ['a retraction', retractDocument],
])('%s sends a live event', async (_description, changeDocuments) => {
  const item = await publishDocument();
  const { messages } = await openLiveEventSocket(server, user.token);

  await changeDocuments(item);

  await expect
    .poll(() => messages)
    .toContainEqual({ type: 'changed', topic: 'documents', profileId: user.profileId });
});

test('a correction without content keeps the file', async () => {
  const { code } = await publishDocument();
  const [document] = await listDocuments(user);

  await publishDocument({ code, note: 'Fasting sample', contentBase64: undefined });

  expect(await listDocuments(user)).toEqual([{ ...document, note: 'Fasting sample' }]);
});

test('serves the corrected file', async () => {
  const item = await publishDocument();
  const [document] = await listDocuments(user);

  await correctFile(item);

  expect(await downloadDocument(user, document)).toMatchObject({ content: CORRECTED_PDF });
});

test.each([
  ['a correction', correctFile],
  ['a retraction', retractDocument],
])('%s deletes the previous file', async (_description, changeDocument) => {
  const item = await publishDocument();
  const [{ fileKey }] = await listDocuments(user);

  await changeDocument(item);

  expect(await listStoredFiles(server)).not.toContain(fileKey);
});

test('a corrected file notifies the patient again', async () => {
  await correctFile(await publishDocument());

  expect(await listInboxItems(user)).toMatchObject([
    { title: 'The hospital corrected a document' },
    { title: 'New document from the hospital' },
  ]);
});

test('a retraction removes the document', async () => {
  await retractDocument(await publishDocument());

  expect(await listDocuments(user)).toEqual([]);
});

test('a retraction removes the notification', async () => {
  await retractDocument(await publishDocument());

  expect(await listInboxItems(user)).toEqual([]);
});

test('refuses to retract an unknown code', async () => {
  await expect(retractDocument({ code: 'UNKNOWN' })).rejects.toMatchObject({
    errors: [{ row: 1, field: 'code' }],
  });
});

test("refuses a code that is another patient's document", async () => {
  const { code } = await publishFacilityDocument(server, await publishPatient(server));

  await expect(publishDocument({ code })).rejects.toMatchObject({
    errors: [{ field: 'patientNumber' }],
  });
});

test("refuses the visitCode of another patient's visit", async () => {
  const visit = await publishVisit(server, await publishPatient(server));

  await expect(publishDocument({ visitCode: visit.code })).rejects.toMatchObject({
    errors: [{ field: 'visitCode' }],
  });
});

test.each([
  ['patientNumber', 'UNKNOWN'],
  ['visitCode', 'UNKNOWN'],
  ['contentBase64', undefined],
  ['contentBase64', ''],
  ['contentBase64', 'report.pdf'],
  ['contentBase64', btoa('Plain text')],
])('a row with %s=%s rejects the import and leaves no row and no file', async (field, value) => {
  const template = await publishFacilityDocument(server, await publishPatient(server));
  const validItem = { ...template, code: 'VALID', patientNumber: patient.patientNumber };
  const items = [validItem, { ...validItem, code: 'INVALID', [field]: value }];
  const expectedFiles = await listStoredFiles(server);

  const request = server.backOffice.callRoute(routes.importDocuments, { body: { items } });

  await expect(request).rejects.toMatchObject({ errors: [{ row: 2, field }] });
  expect(await listDocuments(user)).toEqual([]);
  expect(await listStoredFiles(server)).toEqual(expectedFiles);
});
