import { listDocuments } from '@portal/test-support/documents';
import { createCaregiver } from '@portal/test-support/family';
import { buildMessage, buildObr, buildObx, buildPid } from '@portal/test-support/hl7';
import {
  buildDocumentReference,
  buildObservation,
  buildReport,
  listLabReports,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { createPng } from '@portal/test-support/png';
import { beforeEach, describe, expect, test } from 'vitest';
import { applyMessages } from '../../support/hl7-requests.ts';
import { getTestServer } from '../../support/test-server.ts';
import { buildResource, listAllItems } from '../clinical-lists/clinical-resources.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';

const EARLIER = { meta: { lastUpdated: '2027-01-04T10:00:00Z' } };
const LATER = { meta: { lastUpdated: '2027-01-05T10:00:00Z' } };

const server = await getTestServer();

let user;
let duplicate;
beforeEach(async () => {
  user = await createLabUser(server);
  duplicate = await publishPatient(server);
});

async function publishAndMerge(survivorResource, duplicateResource, survivorQuery = {}) {
  await publishLabResources(server, user.patientNumber, [survivorResource], survivorQuery);
  await publishLabResources(server, duplicate.patientNumber, [duplicateResource]);
  await mergePatients(server, user, duplicate);
}

describe('a merge', () => {
  test('keeps only the later version of a medicine', async () => {
    await publishAndMerge(
      buildResource('MedicationRequest', EARLIER),
      buildResource('MedicationRequest', { ...LATER, status: 'stopped' }),
    );

    expect(await listAllItems(user)).toMatchObject([{ status: 'stopped' }]);
  });

  test('keeps two different allergies that have the same id', async () => {
    await publishAndMerge(
      buildResource('AllergyIntolerance'),
      buildResource('AllergyIntolerance', { code: { text: 'Penicillin' } }),
    );

    expect(await listAllItems(user)).toHaveLength(2);
  });

  test('keeps the restriction of the medicine that it deletes', async () => {
    const caregiver = await createCaregiver(server, user);

    await publishAndMerge(
      buildResource('MedicationRequest', EARLIER),
      buildResource('MedicationRequest', LATER),
      { selfOnly: true },
    );

    expect(await listAllItems(caregiver)).toEqual([]);
  });
});

describe('the job after a merge', () => {
  async function listAfterJobs(listRecords) {
    await server.runDueJobs();
    return listRecords(user);
  }

  test.each([
    ['value', buildObservation(), { valueQuantity: { value: 7 } }, listLabReports],
    ['day', buildObservation(), { effectiveDateTime: '2026-03-02' }, listLabReports],
    [
      'file',
      buildDocumentReference(),
      {
        content: [
          { attachment: { contentType: 'image/png', data: createPng().toString('base64') } },
        ],
      },
      listDocuments,
    ],
  ])(
    'keeps both copies when their %s differs',
    async (_name, resource, difference, listRecords) => {
      await publishAndMerge(resource, { ...resource, ...difference });

      expect(await listAfterJobs(listRecords)).toHaveLength(2);
    },
  );

  test('keeps the restriction of the copy that it deletes', async () => {
    const caregiver = await createCaregiver(server, user);
    const observation = buildObservation();
    await publishAndMerge(
      { ...observation, ...EARLIER },
      { ...observation, ...LATER },
      { selfOnly: true },
    );

    expect(await listAfterJobs(listLabReports)).toHaveLength(1);
    expect(await listLabReports(caregiver)).toEqual([]);
  });

  test('keeps one copy of a report with its values', async () => {
    const observations = [buildObservation(), buildObservation()];
    const resources = [buildReport(observations), ...observations];
    await user.publishResources(...resources);
    await publishLabResources(server, duplicate.patientNumber, resources);
    await mergePatients(server, user, duplicate);

    expect(await listAfterJobs(listLabReports)).toMatchObject([
      { valueCount: 2, isIncomplete: false },
    ]);
  });

  test('keeps one copy of a document', async () => {
    const document = buildDocumentReference();
    await publishAndMerge(document, document);

    expect(await listAfterJobs(listDocuments)).toHaveLength(1);
  });

  test('keeps two HL7 v2 reports that each have a part of the values', async () => {
    const obr = buildObr();
    await applyMessages(server, [
      buildMessage('ORU^R01', [buildPid(user), obr, buildObx({ 3: 'Na^Sodium' })]),
      buildMessage('ORU^R01', [buildPid(duplicate), obr, buildObx({ 3: 'K^Potassium' })]),
    ]);
    await mergePatients(server, user, duplicate);

    expect(await listAfterJobs(listLabReports)).toHaveLength(2);
  });

  test('keeps one copy of an HL7 v2 report, which a correction then changes', async () => {
    const obr = buildObr();
    const buildResult = (patient, value) =>
      buildMessage('ORU^R01', [buildPid(patient), obr, buildObx({ 5: value })]);
    await applyMessages(server, [buildResult(user, '5'), buildResult(duplicate, '5')]);
    await mergePatients(server, user, duplicate);
    expect(await listAfterJobs(listLabReports)).toHaveLength(1);

    await applyMessages(server, [buildResult(user, '6')]);

    expect(await listLabReports(user)).toMatchObject([{ values: [{ value: 6 }] }]);
  });
});

describe('a resource that is sent again after a merge', () => {
  test.each([
    ['result', buildObservation(), listLabReports],
    ['document', buildDocumentReference(), listDocuments],
  ])('keeps the restriction of the deleted copy of a %s', async (_kind, resource, listRecords) => {
    const caregiver = await createCaregiver(server, user);
    await publishAndMerge(
      { ...resource, ...EARLIER },
      { ...resource, ...LATER },
      { selfOnly: true },
    );

    await user.publishResources({ ...resource, ...LATER });

    expect(await listRecords(user)).toHaveLength(1);
    expect(await listRecords(caregiver)).toEqual([]);
  });

  test('stays withheld when the later copy was', async () => {
    const observation = buildObservation({ issued: '2027-01-04T09:00:00Z', ...EARLIER });
    const meta = { ...LATER.meta, security: [{ code: 'NOPAT' }] };
    await publishAndMerge(observation, { ...observation, meta });

    await user.publishResources(observation);

    expect(await listLabReports(user)).toEqual([]);
  });
});
