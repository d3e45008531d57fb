import { listDocuments } from '@portal/test-support/documents';
import { createCaregiver } from '@portal/test-support/family';
import {
  buildDocumentReference,
  buildObservation,
  listLabReports,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { beforeEach, describe, expect, test } from 'vitest';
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
