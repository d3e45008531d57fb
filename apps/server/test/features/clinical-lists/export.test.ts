import { clinicalKindSchema } from '@portal/contract/clinical-status';
import {
  createClinicalItem,
  publishClinicalItem,
  updateEmergencyDetails,
} from '@portal/test-support/clinical-lists';
import { beforeEach, expect, test } from 'vitest';
import {
  exportFhirBundle,
  exportRecordArchive,
  listResources,
  validateFhirBundle,
} from '../../support/record-export.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

async function exportResources(resourceType: string) {
  return listResources(await exportFhirBundle(server, user), resourceType);
}

test('items with every field and with none are valid FHIR', async () => {
  const details = { startDate: '2019', endDate: '2020-05', dosage: 'Daily', reaction: 'Rash' };
  for (const kind of clinicalKindSchema.options) {
    await createClinicalItem(user, kind, { ...details, isSevere: true, note: 'Note' });
    await publishClinicalItem(server, user, kind);
  }

  const bundle = await exportFhirBundle(server, user);

  expect(bundle.entry).toHaveLength(9);
  expect(validateFhirBundle(bundle)).toEqual([]);
});

test('a medicine whose course has ended is not exported as active', async () => {
  await publishClinicalItem(server, user, 'medication', { endDate: '2027-01-10' });

  expect(await exportResources('MedicationStatement')).toMatchObject([{ status: 'completed' }]);
});

test("a user's unconfirmed allergy is exported as such", async () => {
  await createClinicalItem(user, 'allergy', { status: 'unconfirmed' });

  expect(await exportResources('AllergyIntolerance')).toMatchObject([
    {
      verificationStatus: { coding: [{ code: 'unconfirmed' }] },
      asserter: { display: 'The patient or a caregiver' },
    },
  ]);
});

test('the statement of no known allergies is exported with its code', async () => {
  await updateEmergencyDetails(user, { hasNoKnownAllergies: true });

  expect(await exportResources('AllergyIntolerance')).toMatchObject([
    { code: { coding: [{ code: '716186003' }] } },
  ]);
});

test('the archive has the items and the emergency details', async () => {
  await createClinicalItem(user, 'allergy', { name: 'Fıstık' });
  await updateEmergencyDetails(user, { bloodGroup: 'AB-' });

  const files = await exportRecordArchive(server, user);

  expect(JSON.parse(files['clinical-items.json'])).toMatchObject([{ name: 'Fıstık' }]);
  expect(JSON.parse(files['emergency-details.json'])).toMatchObject({ bloodGroup: 'AB-' });
});
