import { createUniqueCode } from '@portal/test-support/directory';
import { listDocuments, publishFacilityDocument } from '@portal/test-support/documents';
import { createCaregiver } from '@portal/test-support/family';
import { buildMessage, buildPid, buildSegment } from '@portal/test-support/hl7';
import { listLabReports } from '@portal/test-support/lab-results';
import { listInboxItems } from '@portal/test-support/notifications';
import { createPdf } from '@portal/test-support/pdf';
import { beforeEach, describe, expect, test } from 'vitest';
import { applyMessages, matchRefusal, sendMessage } from '../../support/hl7-requests.ts';
import { importJson } from '../../support/import-requests.ts';
import { downloadDocument, listStoredFiles } from '../../support/stored-documents.ts';
import { getTestServer } from '../../support/test-server.ts';
import { buildFileObx, buildTextObx, buildTime, createPatientUser } from './hl7-fixtures.ts';

const FILE_CONTENT = [buildFileObx(createPdf())];
const TEXT_CONTENT = [buildTextObx('Admitted with chest pain.'), buildTextObx('Discharged well.')];

const server = await getTestServer();
let patient, documentNumber;

beforeEach(async () => {
  patient = await createPatientUser(server);
  documentNumber = createUniqueCode();
});

function buildMdm(content, { event = 'T02', sentAt = '1000', fields = {} } = {}) {
  const txa = buildSegment('TXA', {
    2: 'DS^Discharge summary',
    4: '202701082330+0000',
    12: documentNumber,
    17: 'AU',
    ...fields,
  });
  return buildMessage(`MDM^${event}`, [buildPid(patient), txa, ...content], {
    7: buildTime(sentAt),
  });
}

async function listRecords(profile = patient) {
  return [...(await listDocuments(profile)), ...(await listLabReports(profile))];
}

test('an embedded file becomes a hospital document with the date in hospital time', async () => {
  await applyMessages(server, [buildMdm(FILE_CONTENT)]);

  const records = await listRecords();
  expect(records).toMatchObject([
    {
      title: 'Discharge summary',
      category: 'exam',
      source: 'facility',
      facility: 'Test Hospital',
      date: '2027-01-09',
    },
  ]);
  expect(await downloadDocument(patient, records[0])).toMatchObject({ content: createPdf() });
});

test.each([
  ['AU', 'final'],
  ['DI', 'preliminary'],
])('a text with TXA-17=%s becomes a %s report', async (completionStatus, status) => {
  await applyMessages(server, [buildMdm(TEXT_CONTENT, { fields: { 17: completionStatus } })]);

  expect(await listRecords()).toMatchObject([
    {
      name: 'Discharge summary',
      category: 'other',
      status,
      narrative: 'Admitted with chest pain.\nDischarged well.',
    },
  ]);
});

test('a text with a file becomes a report with an attachment', async () => {
  await applyMessages(server, [buildMdm([...TEXT_CONTENT, ...FILE_CONTENT])]);

  expect(await listLabReports(patient)).toMatchObject([
    {
      narrative: expect.stringContaining('chest pain'),
      attachments: [{ mimeType: 'application/pdf' }],
    },
  ]);
});

test('an RTF text becomes an RTF document', async () => {
  await applyMessages(server, [buildMdm([buildTextObx('{\\E\\rtf1 50 µg}')])]);

  expect(await listRecords()).toMatchObject([{ mimeType: 'application/rtf' }]);
});

test('a later version replaces all files of a document with a long number', async () => {
  documentNumber = `1.2.840.${'1234567890.'.repeat(6)}`;
  const files = ['First', 'Second', 'Corrected'].map((line) => createPdf({ lines: [line] }));

  await applyMessages(server, [
    buildMdm([buildFileObx(files[0]), buildFileObx(files[1])]),
    buildMdm([buildFileObx(files[2])], { event: 'T08', sentAt: '1100' }),
  ]);

  expect(await listRecords()).toMatchObject([{ sizeBytes: files[2].length }]);
});

test.each([
  ['a text by a file', TEXT_CONTENT, FILE_CONTENT, { mimeType: 'application/pdf' }],
  ['a file by a text', FILE_CONTENT, TEXT_CONTENT, { name: 'Discharge summary' }],
])('a later version replaces %s', async (_name, firstContent, secondContent, expectedRecord) => {
  await applyMessages(server, [
    buildMdm(firstContent),
    buildMdm(secondContent, { sentAt: '1100' }),
  ]);

  expect(await listRecords()).toMatchObject([expectedRecord]);
});

describe.each([
  ['a file', FILE_CONTENT],
  ['a text', TEXT_CONTENT],
])('%s', (_name, content) => {
  test('that is sent twice notifies once', async () => {
    await applyMessages(server, [buildMdm(content), buildMdm(content, { sentAt: '1100' })]);

    expect(await listInboxItems(patient)).toHaveLength(1);
  });

  test.each([
    { fields: { 19: 'CA' } },
    { fields: { 19: 'OB' } },
    { fields: { 19: 'UN' } },
    { fields: { 18: 'V' } },
    { event: 'T11' },
  ])('is removed by %j, and a delayed version does not restore it', async (removal) => {
    await applyMessages(server, [
      buildMdm(content),
      buildMdm(content, { ...removal, sentAt: '1200' }),
      buildMdm(content, { sentAt: '1100' }),
    ]);

    expect(await listRecords()).toEqual([]);
  });

  test('returns when it becomes available again', async () => {
    await applyMessages(server, [
      buildMdm(content),
      buildMdm(content, { fields: { 19: 'UN' }, sentAt: '1100' }),
      buildMdm(content, { event: 'T04', fields: { 19: 'AV' }, sentAt: '1200' }),
    ]);

    expect(await listRecords()).toHaveLength(1);
  });

  test('is removed by the replacement that names it in TXA-13', async () => {
    const fields = { 2: 'DS^Replacement', 12: createUniqueCode(), 13: documentNumber };

    await applyMessages(server, [
      buildMdm(content),
      buildMdm(FILE_CONTENT, { event: 'T10', fields, sentAt: '1100' }),
    ]);

    expect(await listRecords()).toMatchObject([{ title: 'Replacement' }]);
  });

  test('with TXA-18=R in a delayed version is hidden from a caregiver', async () => {
    const caregiver = await createCaregiver(server, patient);

    await applyMessages(server, [
      buildMdm(content),
      buildMdm(content, { fields: { 18: 'R' }, sentAt: '0900' }),
    ]);

    expect([(await listRecords()).length, await listRecords(caregiver)]).toEqual([1, []]);
  });
});

test.each([
  ['TXA-12', FILE_CONTENT, { 12: '' }],
  ['OBX-5: Expected a text or an embedded file', [], {}],
  ['OBX-5: Expected the file', [buildFileObx('')], {}],
  ['OBX-5: contentBase64', [buildFileObx(Buffer.from('Unknown type'))], {}],
  ['OBX-5: The text exceeds', [buildTextObx('x'.repeat(200_001))], {}],
])('refuses a document with "%s"', async (text, content, fields) => {
  expect(await sendMessage(server, buildMdm(content, { fields }))).toMatchObject(
    matchRefusal(text),
  );
  expect(await listRecords()).toEqual([]);
});

test("refuses another patient's document number and leaves no file", async () => {
  await publishFacilityDocument(server, await createPatientUser(server), { code: documentNumber });
  const expectedFiles = await listStoredFiles(server);

  expect(await sendMessage(server, buildMdm(FILE_CONTENT))).toMatchObject(matchRefusal('PID-3'));
  expect(await listStoredFiles(server)).toEqual(expectedFiles);
});

test("T11 for another patient's document is refused", async () => {
  await publishFacilityDocument(server, await createPatientUser(server), { code: documentNumber });

  expect(await sendMessage(server, buildMdm([], { event: 'T11' }))).toMatchObject(
    matchRefusal('PID-3'),
  );
});

test("a text can have the number of another patient's file", async () => {
  await publishFacilityDocument(server, await createPatientUser(server), {
    code: documentNumber,
    selfOnly: true,
  });

  await applyMessages(server, [buildMdm(TEXT_CONTENT)]);

  expect(await listRecords(await createCaregiver(server, patient))).toHaveLength(1);
});

describe('a restriction that staff have set in the collection', () => {
  async function restrictDocument(fields) {
    await importJson(server, 'documents', [{ code: documentNumber, ...fields }]);
  }

  test('holds back the replacement', async () => {
    await applyMessages(server, [buildMdm(FILE_CONTENT)]);
    await restrictDocument({ releaseAt: '2027-01-15T09:00' });
    const fields = { 12: createUniqueCode(), 13: documentNumber };

    await applyMessages(server, [buildMdm(FILE_CONTENT, { event: 'T10', sentAt: '1100', fields })]);

    expect(await listRecords()).toEqual([]);
  });

  test("is not replaced by the message's own, earlier releaseAt", async () => {
    await applyMessages(server, [buildMdm(FILE_CONTENT)], { query: 'releaseAt=2027-01-10T12:00' });
    await restrictDocument({ releaseAt: '2027-01-15T09:00' });

    await applyMessages(server, [buildMdm(FILE_CONTENT, { event: 'T08', sentAt: '1100' })]);

    expect(await listRecords()).toEqual([]);
  });

  test('does not return after staff have lifted it', async () => {
    await applyMessages(server, [buildMdm(FILE_CONTENT)]);
    await restrictDocument({ releaseAt: '2027-01-15T09:00' });
    await applyMessages(server, [buildMdm(FILE_CONTENT, { event: 'T08', sentAt: '1100' })]);
    await restrictDocument({ releaseAt: null });

    await applyMessages(server, [buildMdm(FILE_CONTENT, { event: 'T08', sentAt: '1200' })]);

    expect(await listRecords()).toHaveLength(1);
  });

  test('hides a text that replaces the file', async () => {
    await applyMessages(server, [buildMdm(FILE_CONTENT)]);
    await restrictDocument({ selfOnly: true });

    await applyMessages(server, [buildMdm(TEXT_CONTENT, { event: 'T08', sentAt: '1100' })]);

    expect(await listRecords(await createCaregiver(server, patient))).toEqual([]);
  });
});

test('a text is announced as a report, not as lab results', async () => {
  await applyMessages(server, [buildMdm(TEXT_CONTENT)]);

  expect(await listInboxItems(patient)).toMatchObject([{ title: 'New report' }]);
});

test('the replacement of a selfOnly document is selfOnly', async () => {
  const caregiver = await createCaregiver(server, patient);
  const fields = { 12: createUniqueCode(), 13: documentNumber };

  await applyMessages(server, [
    buildMdm(FILE_CONTENT, { fields: { 18: 'R' } }),
    buildMdm(FILE_CONTENT, { event: 'T10', sentAt: '1100', fields }),
  ]);

  expect(await listRecords()).toHaveLength(1);
  expect(await listRecords(caregiver)).toEqual([]);
});

test.each([
  ['a link', buildTextObx('https://archive.hospital.example/1', { 2: 'RP' }), 'AE'],
  ['unverified text', buildTextObx('Draft', { 11: 'R' }), 'AA'],
])('a version with only %s keeps the published document', async (_name, obx, expectedCode) => {
  await applyMessages(server, [buildMdm(FILE_CONTENT)]);

  const { code } = await sendMessage(server, buildMdm([obx], { event: 'T08', sentAt: '1100' }));

  expect(code).toBe(expectedCode);
  expect(await listRecords()).toHaveLength(1);
});
