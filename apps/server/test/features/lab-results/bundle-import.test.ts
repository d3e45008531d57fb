import { routes } from '@portal/contract/route-table';
import {
  buildBundle,
  buildLoincConcept,
  buildObservation,
  buildPatient,
  buildQuantity,
  buildReport,
  listLabReports,
  publishLabReport,
} from '@portal/test-support/lab-results';
import { publishPatient } from '@portal/test-support/patients';
import { beforeEach, describe, expect, test } from 'vitest';
import { postImport, readExampleFile } from '../../support/import-requests.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

async function listValueNames() {
  return (await listLabReports(user)).map(({ values }) => values.map(({ name }) => name));
}

describe('selection', () => {
  test("imports a report's values in the laboratory's order", async () => {
    const sodium = buildObservation({ code: buildLoincConcept('2951-2', 'Sodium') });
    const glucose = buildObservation();

    await user.publishResources(glucose, sodium, buildReport([sodium, glucose]));

    expect(await listValueNames()).toEqual([['Sodium', 'Glucose']]);
  });

  test('imports an Observation in no report as a report of its own', async () => {
    await user.publishResources(buildObservation());

    expect(await listLabReports(user)).toMatchObject([
      { name: 'Glucose', values: [{ value: 90 }] },
    ]);
  });

  test('counts the skipped entries by resource type', async () => {
    const { skipped } = await user.publishResources(
      buildObservation(),
      buildObservation({ category: [{ coding: [{ code: 'vital-signs' }] }] }),

      buildReport([], { status: 'registered' }),
      { resourceType: 'Claim' },
    );

    expect(skipped).toEqual({ Observation: 1, DiagnosticReport: 1, Claim: 1 });
  });

  test('imports a report without a category when it lists a laboratory Observation', async () => {
    await publishLabReport(server, user.patientNumber, [{}], { category: undefined });

    expect(await listLabReports(user)).toMatchObject([{ name: 'Basic metabolic panel' }]);
  });

  test('imports the example bundle of the documentation', async () => {
    await publishPatient(server, { patientNumber: 'P-1001' });
    const body = JSON.parse(await readExampleFile('lab-bundle.json'));

    const result = await server.backOffice.callRoute(routes.importFhirBundle, { body });

    expect(result).toMatchObject({ reports: { imported: 1 }, observations: { imported: 1 } });
  });

  test('accepts application/fhir+json', async () => {
    const body = JSON.stringify(buildBundle(user.patientNumber, [buildObservation()]));

    await postImport(server, 'fhir-bundles', 'application/fhir+json; charset=utf-8', body);

    expect(await listValueNames()).toEqual([['Glucose']]);
  });
});

describe('references', () => {
  test.each([
    [
      'urn:uuid:0b6f7c1e-4d0a-4c55-9a44-2f1d3e5b6a70',
      'urn:uuid:0b6f7c1e-4d0a-4c55-9a44-2f1d3e5b6a70',
    ],
    ['https://lab.example/fhir/Observation/1', 'https://lab.example/fhir/Observation/1'],
    ['Observation/1', 'https://lab.example/fhir/Observation/1'],
    ['Observation/1/_history/3', undefined],
  ])('resolves %s', async (reference, fullUrl) => {
    const body = buildBundle(user.patientNumber, [buildReport([], { result: [{ reference }] })]);
    body.entry.push({ fullUrl, resource: buildObservation({ id: '1', category: undefined }) });

    await server.backOffice.callRoute(routes.importFhirBundle, { body });

    expect(await listValueNames()).toEqual([['Glucose']]);
  });

  test('keeps contained Observations with the same id apart', async () => {
    const reports = [90, 95].map((value) =>
      buildReport([], {
        contained: [
          buildObservation({ id: 'r1', subject: undefined, valueQuantity: buildQuantity(value) }),
        ],
        result: [{ reference: '#r1' }],
      }),
    );

    await user.publishResources(...reports);

    const values = (await listLabReports(user)).map((report) => report.values[0].value);
    expect(values.toSorted()).toEqual([90, 95]);
  });

  test('imports the members of a panel, also when its references form a cycle', async () => {
    const panel = buildObservation({
      id: 'panel',
      valueQuantity: undefined,
      hasMember: [{ reference: 'Observation/member' }, { reference: 'Observation/panel' }],
    });
    const member = buildObservation({ id: 'member', code: { text: 'Sodium' } });

    await user.publishResources(buildReport([panel]), panel, member);

    expect(await listValueNames()).toEqual([['Sodium']]);
  });

  test('imports a repeated entry once', async () => {
    const observation = buildObservation();

    await user.publishResources(observation, observation);

    expect(await listValueNames()).toEqual([['Glucose']]);
  });

  test("gives each patient of a bundle only that patient's results", async () => {
    const otherPatient = await publishPatient(server);

    await user.publishResources(
      buildObservation(),
      buildPatient(otherPatient.patientNumber, 'other'),
      buildObservation({ code: { text: 'Sodium' }, subject: { reference: 'Patient/other' } }),
    );

    expect(await listValueNames()).toEqual([['Glucose']]);
  });
});

describe('invalid bundles', () => {
  test.each([
    ['subject', { subject: { reference: 'Patient/absent' } }],
    ['subject', { subject: undefined }],
    ['id', { id: undefined }],
    ['status', { status: 'done' }],
    ['code', { code: {} }],
    ['code.text', { code: { text: 'a\u0000b' } }],
    ['valueQuantity.value', { valueQuantity: { value: '5,5' } }],
    ['valueSampledData', { valueSampledData: {} }],
    ['effectiveDateTime', { effectiveDateTime: undefined }],
    ['effectiveDateTime', { effectiveDateTime: '2026-11-02T08:30:00' }],
    ['effectiveDateTime', { effectiveDateTime: '2026-02-30' }],
    ['effectiveDateTime', { effectiveDateTime: '1900-01-01' }],
    ['hasMember', { hasMember: [{ reference: 'Observation/absent' }] }],
  ])('names the entry and the field %s for %j', async (field, overrides) => {
    await expect(user.publishResources(buildObservation(overrides))).rejects.toMatchObject({
      code: 'invalid_import',
      errors: [{ row: 2, field }],
    });
  });

  test('imports nothing when one entry is invalid', async () => {
    await expect(
      user.publishResources(buildObservation(), buildObservation({ code: {} })),
    ).rejects.toMatchObject({ code: 'invalid_import' });

    expect(await listLabReports(user)).toEqual([]);
  });

  test('names a patient number that is not published', async () => {
    await expect(publishLabReport(server, 'P-404')).rejects.toThrow('patientNumber=P-404');
  });

  test('rejects a report whose only content is a result that is not in the bundle', async () => {
    await expect(user.publishResources(buildReport([{ id: 'absent' }]))).rejects.toThrow(
      'reference=Observation/absent',
    );
  });

  test("rejects a report that lists another patient's Observation", async () => {
    const otherPatient = await publishPatient(server);
    const observation = buildObservation({ subject: { reference: 'Patient/other' } });

    await expect(
      user.publishResources(
        buildReport([observation]),
        observation,
        buildPatient(otherPatient.patientNumber, 'other'),
      ),
    ).rejects.toThrow('Expected the subject of entry 2');
  });

  test('rejects two different resources with the same id', async () => {
    await expect(
      user.publishResources(
        buildObservation({ id: '1' }),
        buildObservation({ id: '1', status: 'amended' }),
      ),
    ).rejects.toThrow('Entry 2 has the same id');
  });
});
