import { listDocuments } from '@portal/test-support/documents';
import { createCaregiver } from '@portal/test-support/family';
import {
  buildAttachment,
  buildCodedConcept,
  buildDocumentReference,
  buildLoincConcept,
  buildObservation,
  buildReport,
  listLabReports,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { listInboxItems } from '@portal/test-support/notifications';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { downloadDocument } from '../../support/stored-documents.ts';
import { hashStoredData } from '../../support/stored-values.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';

const PDF = buildAttachment(createPdf());
const OTHER_PDF = buildAttachment('%PDF-1.4 other');
const TEXT = buildAttachment('Rest for a week.', 'text/plain');
const LATER_VERSION = { meta: { lastUpdated: '2027-01-11T05:00:00Z' } };

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

function buildContent(...attachments) {
  return { content: attachments.map((attachment) => ({ attachment })) };
}

async function listTitles(profile = user) {
  const records = [...(await listDocuments(profile)), ...(await listLabReports(profile))];
  return records.map(({ title, name }) => title ?? name).toSorted();
}

test('a file becomes a facility document, dated in hospital time', async () => {
  await user.publishResources(buildDocumentReference({ date: '2027-01-09T22:30:00Z' }));

  expect(await listDocuments(user)).toMatchObject([
    {
      source: 'facility',
      title: 'Discharge summary',
      date: '2027-01-10',
      facility: 'Moda Hospital',
    },
  ]);
});

test('the file of a Binary is stored unchanged', async () => {
  await user.publishResources(buildDocumentReference(buildContent({ url: 'Binary/1' })), {
    resourceType: 'Binary',
    id: '1',
    ...PDF,
  });

  const [document] = await listDocuments(user);
  expect(await downloadDocument(user, document)).toMatchObject({ content: createPdf() });
});

test('a text becomes a report', async () => {
  await user.publishResources(buildDocumentReference(buildContent(TEXT)));

  expect(await listLabReports(user)).toMatchObject([
    { name: 'Discharge summary', category: 'other', narrative: 'Rest for a week.' },
  ]);
});

test.each([
  ['18842-5', 'exam'],
  ['11502-2', 'lab'],
  ['18748-4', 'radiology'],
  ['57833-6', 'prescription'],
])('the LOINC type %s has category=%s', async (code, category) => {
  await user.publishResources(buildDocumentReference({ type: buildLoincConcept(code, 'Report') }));

  expect(await listDocuments(user)).toMatchObject([{ category }]);
});

test('of several formats, only the PDF is published', async () => {
  await user.publishResources(
    buildDocumentReference(buildContent(TEXT, buildAttachment('{\\rtf1 Rest}'), PDF)),
  );

  expect(await listDocuments(user)).toMatchObject([{ mimeType: 'application/pdf' }]);
  expect(await listLabReports(user)).toEqual([]);
});

test('each file of the same format is published', async () => {
  await user.publishResources(
    buildDocumentReference({ description: 'Scan', ...buildContent(PDF, OTHER_PDF) }),
  );

  expect(await listTitles()).toEqual(['Scan (1/2)', 'Scan (2/2)']);
});

test.each([
  ['two files by one', [PDF, OTHER_PDF], [PDF]],
  ['a text by a file', [TEXT], [PDF]],
  ['a file by a text', [PDF], [TEXT]],
])('a new version replaces %s', async (_change, previousAttachments, attachments) => {
  const resource = buildDocumentReference(buildContent(...previousAttachments));
  await user.publishResources(resource);

  await user.publishResources({ ...resource, description: 'New', ...buildContent(...attachments) });

  expect(await listTitles()).toEqual(['New']);
});

describe.each([PDF, TEXT])('$contentType', (attachment) => {
  const resource = buildDocumentReference({ description: 'First', ...buildContent(attachment) });

  test('a repeated document is unchanged, and notifies once', async () => {
    await user.publishResources(resource);

    const { documents } = await user.publishResources(resource);

    expect(documents).toMatchObject({ imported: 0, unchanged: 1 });
    expect(await listInboxItems(user)).toHaveLength(1);
  });

  test('an earlier version is ignored', async () => {
    await user.publishResources({ ...resource, ...LATER_VERSION, description: 'Second' });

    await user.publishResources(resource);

    expect(await listTitles()).toEqual(['Second']);
  });

  test.each([
    { status: 'superseded' },
    { status: 'entered-in-error', content: undefined },
    { docStatus: 'entered-in-error' },
    { securityLabel: [buildCodedConcept('V')] },
    { meta: { security: [{ code: 'NOPAT' }] } },
  ])('%j removes the document, although it is sent again', async (elements) => {
    await user.publishResources(resource);

    await user.publishResources({ ...resource, ...elements });
    await user.publishResources(resource);

    expect(await listTitles()).toEqual([]);
  });

  test('a document removes the one that it replaces', async () => {
    await user.publishResources(resource);
    const relatesTo = [
      { code: 'replaces', target: { reference: `DocumentReference/${resource.id}` } },
    ];

    await user.publishResources({ ...resource, id: 'second', description: 'Second', relatesTo });

    expect(await listTitles()).toEqual(['Second']);
  });

  test('a document has the restrictions of the one that it replaces', async () => {
    const caregiver = await createCaregiver(server, user);
    await publishLabResources(server, user.patientNumber, [resource], { selfOnly: true });
    const relatesTo = [
      { code: 'replaces', target: { reference: `DocumentReference/${resource.id}` } },
    ];

    await user.publishResources({ ...resource, id: 'second', relatesTo });

    expect(await listTitles(caregiver)).toEqual([]);
  });

  test('a document is held back with the visit of its encounter', async () => {
    const { code } = await publishVisit(server, user, { releaseAt: '2027-01-15T09:00' });
    const context = { encounter: [{ reference: `Encounter/${code}` }] };

    await user.publishResources({ ...resource, context });

    expect(await listTitles()).toEqual([]);
  });

  test('the label R takes a published document from a caregiver', async () => {
    const caregiver = await createCaregiver(server, user);
    await user.publishResources(resource);

    await user.publishResources({ ...resource, securityLabel: [buildCodedConcept('R')] });

    expect(await listTitles(caregiver)).toEqual([]);
    expect(await listTitles()).toEqual(['First']);
  });

  test('a correction keeps releaseAt', async () => {
    await publishLabResources(server, user.patientNumber, [resource], {
      releaseAt: '2027-01-12T09:00',
    });

    await user.publishResources({ ...resource, description: 'Second' });

    expect(await listTitles()).toEqual([]);
  });

  test('a correction leaves one copy of a document that two merged patients had', async () => {
    const duplicate = await publishPatient(server);
    await user.publishResources(resource);
    await publishLabResources(server, duplicate.patientNumber, [resource]);
    await mergePatients(server, user, duplicate);

    await user.publishResources({ ...resource, description: 'Second' });

    expect(await listTitles()).toEqual(['Second']);
  });
});

test('a file has the restrictions of the visit whose code is its encounter', async () => {
  const caregiver = await createCaregiver(server, user);
  const { code } = await publishVisit(server, user, { selfOnly: true });

  await user.publishResources(
    buildDocumentReference({ context: { encounter: [{ reference: `Encounter/${code}` }] } }),
  );

  expect(await listTitles(caregiver)).toEqual([]);
  expect(await listTitles()).toHaveLength(1);
});

test.each([
  ['derivedFrom', buildObservation({ derivedFrom: [{ reference: 'DocumentReference/1' }] })],
  ['presentedForm', buildReport([], { presentedForm: [PDF] })],
])('the %s file of a withheld result is not published by itself', async (_element, result) => {
  await user.publishResources(
    { ...result, meta: { security: [{ code: 'NOPAT' }] } },
    buildDocumentReference({ id: '1' }),
  );

  expect(await listTitles()).toEqual([]);
});

test.each([
  { url: 'https://hospital.example/1.pdf' },
  buildAttachment('<ClinicalDocument/>', 'text/xml'),
])('the attachment %j is skipped with a warning', async (attachment) => {
  const result = await user.publishResources(buildDocumentReference(buildContent(attachment)));

  expect(result).toMatchObject({
    skipped: { DocumentReference: 1 },
    warnings: [{ row: 2, field: 'content' }],
  });
});

test.each([
  ['subject', { subject: undefined }],
  ['date', { date: undefined }],
  ['status', { status: 'final' }],
])('an invalid %s refuses the bundle, with its lab report and files', async (field, elements) => {
  const expectedHashes = await hashStoredData(server);

  const response = user.publishResources(
    buildReport([], { presentedForm: [OTHER_PDF] }),
    buildDocumentReference(elements),
  );

  await expect(response).rejects.toMatchObject({ errors: [{ row: 3, field }] });
  expect(await hashStoredData(server)).toEqual(expectedHashes);
});
