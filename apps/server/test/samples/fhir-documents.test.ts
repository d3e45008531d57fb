import { readFile } from 'node:fs/promises';
import { listDocuments } from '@portal/test-support/documents';
import { buildPatient, listLabReports } from '@portal/test-support/lab-results';
import { beforeEach, expect, test } from 'vitest';
import { createLabUser } from '../features/lab-results/lab-fixtures.ts';
import { getSamplePath } from '../support/samples-directory.ts';
import { downloadDocument } from '../support/stored-documents.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

async function readSample(name: string) {
  return JSON.parse(await readFile(getSamplePath(`fhir/${name}.json`), 'utf8'));
}

const dischargeSummary = await readSample('hl7au-DocumentReference-discharge-summary');
const supersededNote = await readSample('synthea-DocumentReference-superseded');
const veryRestrictedNote = await readSample('DocumentReference-example');

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

/** Adds the Patient that the sample refers to. */
function publishSample(resource) {
  const [, patientId] = resource.subject.reference.split('/');
  return user.publishResources(buildPatient(user.patientNumber, patientId), resource);
}

function decodeAttachment({ content }) {
  return Buffer.from(content[0].attachment.data, 'base64');
}

test('publishes the discharge summary once, with its details', async () => {
  await publishSample(dischargeSummary);
  await publishSample(dischargeSummary);

  expect(await listDocuments(user)).toMatchObject([
    {
      title: 'Discharge summary',
      category: 'exam',
      date: '2025-11-01',
      facility: 'Ashfield Private Hospital',
    },
  ]);
});

test("stores the discharge summary's PDF unchanged", async () => {
  await publishSample(dischargeSummary);

  const [document] = await listDocuments(user);
  expect(await downloadDocument(user, document)).toMatchObject({
    content: decodeAttachment(dischargeSummary),
  });
});

test.each([
  ["Synthea's superseded note", supersededNote],
  ["HL7's example with the label V", veryRestrictedNote],
])('shows nothing of %s', async (_name, resource) => {
  const { documents } = await publishSample(resource);

  expect(documents).toMatchObject({ retracted: 1 });
  expect([...(await listDocuments(user)), ...(await listLabReports(user))]).toEqual([]);
});

test("shows the whole text of Synthea's note when it is current", async () => {
  await publishSample({ ...supersededNote, status: 'current' });

  expect(await listLabReports(user)).toMatchObject([
    {
      name: 'History and physical note',
      narrative: decodeAttachment(supersededNote).toString().trim(),
    },
  ]);
});

test("skips HL7's example without its label, because the bundle does not have its file", async () => {
  const result = await publishSample({ ...veryRestrictedNote, securityLabel: [] });

  expect(result).toMatchObject({
    skipped: { DocumentReference: 1 },
    warnings: [{ field: 'content' }],
  });
});
