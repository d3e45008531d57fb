import { listDocuments } from '@portal/test-support/documents';
import { createCaregiver } from '@portal/test-support/family';
import {
  buildAttachment,
  buildBundle,
  buildObservation,
  buildReport,
  listLabReports,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { createPdf } from '@portal/test-support/pdf';
import { beforeEach, expect, test } from 'vitest';
import { createLabUser } from '../features/lab-results/lab-fixtures.ts';
import { postImport } from '../support/import-requests.ts';
import { getTestServer } from '../support/test-server.ts';

const RESTRICTED = { meta: { security: [{ code: 'R' }] } };

const server = await getTestServer();
const observation = buildObservation();
const binary = { resourceType: 'Binary', id: 'file', ...buildAttachment(createPdf()) };
const report = buildReport([observation], { presentedForm: [{ url: 'Binary/file' }] });

let user;
let caregiver;
beforeEach(async () => {
  user = await createLabUser(server);
  caregiver = await createCaregiver(server, user);
});

async function countRecords(profile) {
  return {
    reports: (await listLabReports(profile)).length,
    documents: (await listDocuments(profile)).length,
  };
}

function postBundle(resources, { queryString = '', bundleElements = {} } = {}) {
  const body = JSON.stringify({ ...buildBundle(user.patientNumber, resources), ...bundleElements });
  return postImport(server, `fhir-bundles?${queryString}`, 'application/fhir+json', body);
}

test.each([
  ['the bundle', [report, observation, binary], RESTRICTED],
  ['the report', [{ ...report, ...RESTRICTED }, observation, binary], {}],
  ['an Observation', [report, { ...observation, ...RESTRICTED }, binary], {}],
  ['a file', [report, observation, { ...binary, ...RESTRICTED }], {}],
])(
  'the label R on %s limits the report and its file to the patient',
  async (_part, resources, bundleElements) => {
    await postBundle(resources, { bundleElements });

    expect(await countRecords(caregiver)).toEqual({ reports: 0, documents: 0 });
    expect(await countRecords(user)).toEqual({ reports: 1, documents: 1 });
  },
);

test('the label R on an Observation that is sent alone restricts its stored report', async () => {
  await user.publishResources(report, observation, binary);

  await user.publishResources({ ...observation, ...RESTRICTED });

  expect(await countRecords(caregiver)).toEqual({ reports: 0, documents: 0 });
});

test('an Observation that arrives after its restricted report is restricted', async () => {
  await user.publishResources({ ...report, ...RESTRICTED }, binary);

  await user.publishResources({ ...observation, valueAttachment: buildAttachment(createPdf()) });

  expect(await countRecords(caregiver)).toEqual({ reports: 0, documents: 0 });
  expect(await countRecords(user)).toEqual({ reports: 1, documents: 2 });
});

test('the label R overrides selfOnly=false', async () => {
  await publishLabResources(server, user.patientNumber, [{ ...observation, ...RESTRICTED }], {
    selfOnly: 'false',
  });

  expect(await listLabReports(caregiver)).toEqual([]);
});

test('an outdated version does not lift a restriction', async () => {
  await user.publishResources({ ...observation, ...RESTRICTED });

  await publishLabResources(
    server,
    user.patientNumber,
    [{ ...observation, status: 'preliminary' }],
    { selfOnly: 'false' },
  );

  expect(await listLabReports(caregiver)).toEqual([]);
});

test.each([
  ['releaseAt=2027-01-11T12:00:00+03:00', 200],
  ['releaseAt=2027-01-11T12:00', 200],
  ['releaseAt=tomorrow', 400],
  ['selfonly=true', 400],
])('?%s gets status %i and shows nothing', async (queryString, expectedStatus) => {
  const { status } = await postBundle([observation], { queryString });

  expect(status).toBe(expectedStatus);
  expect(await listLabReports(user)).toEqual([]);
});
