import { listDocuments } from '@portal/test-support/documents';
import { createCaregiver } from '@portal/test-support/family';
import {
  buildDocumentReference,
  buildObservation,
  buildReport,
  listLabReports,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../../support/test-server.ts';
import { buildResource, listAllItems } from '../clinical-lists/clinical-resources.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';

const EARLIER = { meta: { lastUpdated: '2027-01-04T10:00:00Z' } };
const LATER = { meta: { lastUpdated: '2027-01-05T10:00:00Z' } };

const server = await createTestServer();
const observation = buildObservation();

let user;
let duplicate;
beforeEach(async () => {
  user = await createLabUser(server);
  duplicate = await publishPatient(server);
});

async function publishAndMerge(survivorResources, duplicateResources, duplicateQuery = {}) {
  await user.publishResources(...survivorResources);
  await publishLabResources(server, duplicate.patientNumber, duplicateResources, duplicateQuery);
  await mergePatients(server, user, duplicate);
}

test.each([
  ['report', [buildReport([observation]), observation], listLabReports],
  ['document', [buildDocumentReference()], listDocuments],
  ['medicine', [buildResource('MedicationRequest')], listAllItems],
])('a merge lists a %s that both patients had once', async (_kind, resources, listRecords) => {
  await publishAndMerge(resources, resources);

  expect(await listRecords(user)).toHaveLength(1);
});

test('a merge keeps the later version of a medicine', async () => {
  await publishAndMerge(
    [buildResource('MedicationRequest', EARLIER)],
    [buildResource('MedicationRequest', { ...LATER, status: 'stopped' })],
  );

  expect(await listAllItems(user)).toMatchObject([{ status: 'stopped' }]);
});

test('a merge keeps the reports that only one patient had', async () => {
  await publishAndMerge([buildObservation()], [buildObservation()]);

  expect(await listLabReports(user)).toHaveLength(2);
});

test('a report gets the restriction of the later value that a merge gives it', async () => {
  const caregiver = await createCaregiver(server, user);
  const laterObservation = { ...observation, ...LATER };

  await publishAndMerge(
    [buildReport([observation]), { ...observation, ...EARLIER }],
    [buildReport([observation]), laterObservation],
    { selfOnly: true },
  );

  expect(await listLabReports(caregiver)).toEqual([]);
});
