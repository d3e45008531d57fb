import { createCaregiver } from '@portal/test-support/family';
import { publishLabResources } from '@portal/test-support/lab-results';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { beforeEach, describe, expect, test } from 'vitest';
import { postImport, readExampleFile } from '../../support/import-requests.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';
import {
  buildClinicalStatus,
  buildResource,
  buildVerificationStatus,
  listAllItems,
  RESOURCE_TYPES,
} from './clinical-resources.ts';

const EARLIER = { meta: { lastUpdated: '2027-01-04T10:00:00Z' } };
const LATER = { meta: { lastUpdated: '2027-01-05T10:00:00Z' } };
const STOPPED = { status: 'stopped' };
const REFUTED = buildVerificationStatus('refuted');
const RESOLVED = buildClinicalStatus('resolved');

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

function publishEveryType(elements = {}, query = {}) {
  const resources = RESOURCE_TYPES.map((type) => buildResource(type, elements));
  return publishLabResources(server, user.patientNumber, resources, query);
}

test('imports the example of the documentation', async () => {
  await publishPatient(server, { patientNumber: 'P-2001' });
  const bundle = await readExampleFile('medication-bundle.json');

  const { body } = await postImport(server, 'fhir-bundles', 'application/fhir+json', bundle);

  expect(body.clinicalItems).toMatchObject({ imported: 2 });
});

test('a repeated bundle changes nothing', async () => {
  await publishEveryType();

  const result = await publishEveryType();

  expect(result).toMatchObject({ clinicalItems: { unchanged: 5 }, skipped: {} });
  expect(await listAllItems(user)).toHaveLength(5);
});

test.each([
  ['a stop', 'MedicationRequest', {}, STOPPED, ['stopped']],
  ['a resend from before the stop', 'MedicationRequest', STOPPED, {}, ['stopped']],
  ['a restart', 'MedicationRequest', { ...STOPPED, ...EARLIER }, LATER, ['active']],
  ['a return from remission', 'Condition', buildClinicalStatus('remission'), {}, ['active']],
  ['a reactivation', 'Condition', buildClinicalStatus('inactive'), {}, ['active']],
  ['a delayed stop', 'MedicationRequest', LATER, { ...STOPPED, ...EARLIER }, ['active']],
  [
    'a stop with only its order date',
    'MedicationRequest',
    LATER,
    { ...STOPPED, authoredOn: '2026-12-01' },
    ['stopped'],
  ],
  ['the end of a hold', 'MedicationRequest', { status: 'on-hold' }, {}, ['active']],
  ['the signing of a draft', 'MedicationRequest', { status: 'draft' }, {}, ['active']],
  ['a delayed draft', 'MedicationRequest', {}, { status: 'draft' }, ['active']],
  ['a prohibition', 'MedicationRequest', {}, { doNotPerform: true }, []],
  ['a retraction', 'MedicationStatement', LATER, { status: 'entered-in-error' }, []],
  ['a refutation', 'AllergyIntolerance', {}, REFUTED, []],
  ['a resend from before the refutation', 'AllergyIntolerance', REFUTED, {}, []],
  ['a delayed refutation', 'AllergyIntolerance', LATER, { ...REFUTED, ...EARLIER }, ['active']],
  ['a reactivation', 'AllergyIntolerance', RESOLVED, {}, ['active']],
  ['a resend from before the resolution', 'Condition', RESOLVED, {}, ['resolved']],
  ['a recurrence', 'Condition', RESOLVED, buildClinicalStatus('recurrence'), ['active']],
])('the list is correct after %s (%s)', async (_change, resourceType, first, second, expected) => {
  await user.publishResources(buildResource(resourceType, first));

  await user.publishResources(buildResource(resourceType, second));

  expect((await listAllItems(user)).map(({ status }) => status)).toEqual(expected);
});

test('a resend without the label does not disclose withheld items', async () => {
  await publishEveryType();
  await publishEveryType({ meta: { security: [{ code: 'NOPAT' }] } });

  await publishEveryType();

  expect(await listAllItems(user)).toEqual([]);
});

test('a resend with a recorded date does not disclose an item that arrived withheld', async () => {
  const elements = { recordedDate: '2026-05-04' };
  await user.publishResources(
    buildResource('Condition', { ...elements, meta: { security: [{ code: 'V' }] } }),
  );

  await user.publishResources(buildResource('Condition', elements));

  expect(await listAllItems(user)).toEqual([]);
});

test.each([
  ['the label R', { meta: { security: [{ code: 'R' }] } }, {}],
  ['selfOnly', {}, { selfOnly: 'true' }],
])('%s on unchanged items hides them from a caregiver only', async (_cause, elements, query) => {
  const caregiver = await createCaregiver(server, user);
  await publishEveryType();

  await publishEveryType(elements, query);

  expect(await listAllItems(caregiver)).toEqual([]);
  expect(await listAllItems(user)).toHaveLength(5);
});

test('a stop after a merge leaves no active copy', async () => {
  const duplicate = await publishPatient(server);
  for (const { patientNumber } of [user, duplicate]) {
    await publishLabResources(server, patientNumber, [buildResource('MedicationRequest')]);
  }
  await mergePatients(server, user, duplicate);

  await user.publishResources(buildResource('MedicationRequest', STOPPED));

  expect(await listAllItems(user)).toMatchObject([STOPPED]);
});

describe('two different allergies with the same id, after a merge', () => {
  const penicillin = buildResource('AllergyIntolerance', {
    ...LATER,
    code: { text: 'Penicillin' },
  });
  const refutation = { ...penicillin, ...REFUTED };
  const latex = buildResource('AllergyIntolerance', EARLIER);

  beforeEach(async () => {
    const duplicate = await publishPatient(server);
    await user.publishResources(penicillin);
    await publishLabResources(server, duplicate.patientNumber, [latex]);
    await mergePatients(server, user, duplicate);
  });

  test.each([
    ['a repeat', [penicillin], ['Latex', 'Penicillin']],
    ['a refutation', [refutation], ['Latex']],
    ['a refutation without the name', [{ ...refutation, code: undefined }], ['Latex']],
    ['a repeated refutation', [refutation, latex, refutation], ['Latex']],
  ])('%s leaves the other one', async (_name, resources, expectedNames) => {
    for (const resource of resources) await user.publishResources(resource);

    expect((await listAllItems(user)).map(({ name }) => name).toSorted()).toEqual(expectedNames);
  });
});
