import { readdir, readFile } from 'node:fs/promises';
import { routes } from '@portal/contract/route-table';
import { getEmergencyCard } from '@portal/test-support/clinical-lists';
import { buildPatient } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { listAllItems, RESOURCE_TYPES } from '../features/clinical-lists/clinical-resources.ts';
import { createLabUser } from '../features/lab-results/lab-fixtures.ts';
import { listResources } from '../support/record-export.ts';
import { getSamplePath } from '../support/samples-directory.ts';
import { getTestServer } from '../support/test-server.ts';

/** Null means that no list has the resource. */
const EXPECTED_ITEM_BY_SAMPLE = {
  'AllergyIntolerance-example': {
    kind: 'allergy',
    name: 'Cashew nuts',
    status: 'active',
    startDate: '2004',
    reaction: 'cashew nut allergenic extract Injectable Product: Anaphylactic reaction; Urticaria',
    isSevere: true,
  },
  'AllergyIntolerance-fishallergy': {
    kind: 'allergy',
    name: 'Allergic to fresh fish. Tolerates canned fish',
    status: 'active',
  },
  'AllergyIntolerance-nka': null,
  'hl7au-AllergyIntolerance-refuted': null,

  'Condition-example': { kind: 'condition', name: 'Burnt Ear', status: 'active', note: 'Left Ear' },
  'Condition-example2': {
    kind: 'condition',
    status: 'active',
    dateText: 'approximately November 2012',
  },
  'Condition-f202': null,
  'Condition-f205': { kind: 'condition', status: 'unconfirmed' },
  'Condition-family-history': null,
  'ecrnow-Condition-refuted': null,

  'Immunization-example': { kind: 'immunization', status: 'completed', startDate: '2013-01-10' },
  'Immunization-historical': {
    kind: 'immunization',
    status: 'completed',
    dateText: 'January 2012',
  },
  'Immunization-notGiven': null,
  'Immunization-subpotent': { kind: 'immunization', status: 'completed', isSubpotent: true },

  'MedicationRequest-medrx002': {
    kind: 'medication',
    name: 'prescribed medication',
    status: 'active',
  },
  'MedicationRequest-medrx0301': {
    kind: 'medication',
    name: 'Oral Form Oxycodone (product)',
    status: 'completed',
  },
  'MedicationRequest-medrx0303': {
    kind: 'medication',
    name: 'Prednisone 5mg tablet (Product)',
    status: 'expired',
    dosage: expect.stringMatching(/^Take 4 .*\nTake 2 .*\nTake 1 .*$/),
  },
  'synthea-MedicationRequest-stopped': { kind: 'medication', status: 'stopped' },
  'MedicationStatement-example001': { kind: 'medication', name: 'Tylenol PM', status: 'active' },
  'MedicationStatement-example002': {
    kind: 'medication',
    status: 'active',
    note: expect.stringContaining('cannot take'),
  },
  'MedicationStatement-example003': {
    kind: 'medication',
    status: 'active',
    dosage: '1 tablet per day',
  },
  'MedicationStatement-example005': null,
  'ecrnow-MedicationStatement-stopped': { kind: 'medication', status: 'stopped' },
};

const server = await getTestServer();

async function readSample(name: string) {
  return JSON.parse(await readFile(getSamplePath(`fhir/${name}.json`), 'utf8'));
}

/** Publishes the sample to a new user, with the Patient that it refers to. */
async function importSample(name: string) {
  const resource = await readSample(name);
  const user = await createLabUser(server);
  const [, patientId] = (resource.subject ?? resource.patient).reference.split('/');

  await user.publishResources(buildPatient(user.patientNumber, patientId), resource);
  return user;
}

test('every sample of the five resource types has an expectation', async () => {
  const names = (await readdir(getSamplePath('fhir')))
    .filter((fileName) => RESOURCE_TYPES.some((type) => fileName.includes(type)))
    .map((fileName) => fileName.replace('.json', ''));

  expect(Object.keys(EXPECTED_ITEM_BY_SAMPLE).toSorted()).toEqual(names.toSorted());
});

test.each(Object.entries(EXPECTED_ITEM_BY_SAMPLE))(
  '%s has its list and status',
  async (name, expected) => {
    const user = await importSample(name);

    expect(await listAllItems(user)).toMatchObject(expected ? [expected] : []);
  },
);

test('AllergyIntolerance-nka is a statement', async () => {
  const { allergyStatement } = await getEmergencyCard(await importSample('AllergyIntolerance-nka'));

  expect(allergyStatement).toEqual({ type: 'noKnownAllergies', source: 'facility' });
});

test.each([
  ['synthea-adult', 28],
  ['synthea-child', 33],
])('%s has %i items, each with the list and status of its resource', async (name, itemCount) => {
  const bundle = await readSample(name);
  const [{ identifier }] = listResources(bundle, 'Patient');
  const patientNumber = identifier.find(({ type }) => type?.coding[0].code === 'MR').value;
  const user = await createSignedInUser(server);
  await createLinkedPatient(server, { ...user, patientNumber });
  const expected = [
    ...listResources(bundle, 'MedicationRequest').map(({ medicationCodeableConcept, status }) => [
      'medication',
      medicationCodeableConcept.text,
      status,
    ]),
    ...listResources(bundle, 'Condition').map(({ code, clinicalStatus }) => [
      'condition',
      code.text,
      clinicalStatus.coding[0].code,
    ]),
    ...listResources(bundle, 'Immunization').map(({ vaccineCode, status }) => [
      'immunization',
      vaccineCode.text,
      status,
    ]),
  ];

  await server.backOffice.callRoute(routes.importFhirBundle, { body: bundle });

  const items = await listAllItems(user);
  expect(items).toHaveLength(itemCount);
  expect(items.map((item) => [item.kind, item.name, item.status]).toSorted()).toEqual(
    expected.toSorted(),
  );
});
