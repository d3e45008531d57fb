import { routes } from '@portal/contract/route-table';
import { publishFacilityDocument, uploadDocument } from '@portal/test-support/documents';
import { createRelative } from '@portal/test-support/family';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import {
  buildCodedConcept,
  buildObservation,
  buildQuantity,
  publishLabReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { publishVisit } from '@portal/test-support/visits';
import { sql } from 'kysely';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  exportFhirBundle,
  fetchExport,
  listResources,
  validateFhirBundle,
} from '../../support/record-export.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

const INDICATORS = [
  { type: 'height', value: 180, loinc: '8302-2', ucum: 'cm' },
  { type: 'weight', value: 81, loinc: '29463-7', ucum: 'kg' },
  { type: 'glucose', value: 104, loinc: '2339-0', ucum: 'mg/dL' },
  { type: 'pulse', value: 72, loinc: '8867-4', ucum: '/min' },
  { type: 'heartRate', value: 64, loinc: '8867-4', ucum: '/min' },
  { type: 'temperature', value: 36.6, loinc: '8310-5', ucum: 'Cel' },
  { type: 'steps', value: 4000, loinc: '41950-7', ucum: '/d' },
  { type: 'bodyFat', value: 24, loinc: '41982-0', ucum: '%' },
];
const DERIVED_BMI = { type: 'bmi', value: 25, loinc: '39156-5', ucum: 'kg/m2' };

const LAB_ELEMENTS = [
  { valueQuantity: buildQuantity(70.4764246019918), effectiveDateTime: '2026-03-01T22:30:00Z' },
  { valueQuantity: { ...buildQuantity(0), comparator: '<=' }, effectiveDateTime: '2026-03-01' },
  { valueQuantity: { value: 3, unit: 'per field' }, status: 'preliminary' },
  { valueQuantity: buildQuantity(130), referenceRange: [{ high: buildQuantity(100) }] },
  {
    valueString: 'Clear',
    code: { text: 'Appearance' },
    note: [{ text: 'First "morning"\nsample' }],
  },
  {
    valueCodeableConcept: {
      coding: [{ system: 'http://snomed.info/sct', code: '260385009' }],
      text: 'Negative',
    },
  },
  { status: 'cancelled' },
];

describe('a complete record', () => {
  let patient;
  let bundle;

  beforeAll(async () => {
    const user = await createSignedInUser(server);
    patient = await createLinkedPatient(server, user);

    const visit = await publishVisit(server, patient, { date: '2026-10-05', summary: 'Migraine' });
    await uploadDocument(server, user, { date: '2026-09-01', note: 'Fasting' });
    await publishFacilityDocument(server, patient, { date: '2026-10-05', visitCode: visit.code });
    await publishLabReport(
      server,
      patient.patientNumber,
      LAB_ELEMENTS.map((elements) => ({ valueQuantity: undefined, ...elements })),
      { status: 'corrected' },
    );
    await publishLabResources(server, patient.patientNumber, [buildObservation()]);
    await createIndicatorEntry(server, user, {
      type: 'bloodPressure',
      systolic: 128,
      diastolic: 82,
      measuredAt: '2027-01-05T23:30:00+01:00',
    });
    for (const { type, value } of INDICATORS)
      await createIndicatorEntry(server, user, { type, value });

    bundle = await exportFhirBundle(server, user);
  });

  test('passes FHIR R4 validation', () => {
    expect(validateFhirBundle(bundle)).toEqual([]);
  });

  test('has an entry for every reference', () => {
    const references = JSON.stringify(bundle).match(/(?<="reference":")[^"]+/g);

    expect(bundle.entry.map(({ fullUrl }) => fullUrl)).toEqual(expect.arrayContaining(references));
  });

  test('identifies the patient by the medical record number', () => {
    expect(listResources(bundle, 'Patient')[0].identifier[0]).toMatchObject({
      type: { coding: [{ code: 'MR' }] },
      value: patient.patientNumber,
    });
  });

  test('has a finished Encounter for a visit', () => {
    expect(listResources(bundle, 'Encounter')).toMatchObject([
      {
        status: 'finished',
        period: { start: '2026-10-05T10:00:00+03:00' },
        reasonCode: [{ text: 'Migraine' }],
      },
    ]);
  });

  test('has the metadata of uploaded and facility documents', () => {
    expect(listResources(bundle, 'DocumentReference')).toMatchObject([
      {
        status: 'current',
        description: 'Fasting',
        content: [{ attachment: { creation: '2026-09-01' } }],
      },
      { status: 'current', author: [{ display: 'Test Hospital' }], context: { encounter: [{}] } },
    ]);
  });

  test('has a DiagnosticReport only for a report that the laboratory issued', () => {
    expect(listResources(bundle, 'DiagnosticReport')).toMatchObject([
      { status: 'amended', code: { text: 'Basic metabolic panel' } },
    ]);
  });

  test.each(LAB_ELEMENTS)('has the lab value %j', (elements) => {
    expect(listResources(bundle, 'Observation')).toContainEqual(
      expect.objectContaining({ status: 'final', ...elements }),
    );
  });

  test.each([...INDICATORS, DERIVED_BMI])(
    'codes $type as $loinc in $ucum',
    ({ value, loinc, ucum }) => {
      const observation = listResources(bundle, 'Observation').find(
        ({ valueQuantity }) => valueQuantity?.value === value,
      );

      expect(observation).toMatchObject({
        status: 'final',
        code: { coding: [{ system: 'http://loinc.org', code: loinc }] },
        valueQuantity: { system: 'http://unitsofmeasure.org', code: ucum },
      });
    },
  );

  test('has blood pressure as one panel with two components', () => {
    expect(listResources(bundle, 'Observation').find(({ component }) => component)).toMatchObject({
      code: { coding: [{ code: '85354-9' }] },
      effectiveDateTime: '2027-01-05T23:30:00+01:00',
      component: [
        { code: { coding: [{ code: '8480-6' }] }, valueQuantity: { value: 128, code: 'mm[Hg]' } },
        { code: { coding: [{ code: '8462-4' }] }, valueQuantity: { value: 82, code: 'mm[Hg]' } },
      ],
    });
  });
});

test('omits the values of a retracted report', async () => {
  const user = await createSignedInUser(server);
  const { patientNumber } = await createLinkedPatient(server, user);
  const { report } = await publishLabReport(server, patientNumber);

  await publishLabResources(server, patientNumber, [{ ...report, status: 'entered-in-error' }]);

  expect(listResources(await exportFhirBundle(server, user), 'Observation')).toEqual([]);
});

test('exports a critical value of a cancelled report as cancelled, without a flag', async () => {
  const user = await createSignedInUser(server);
  const { patientNumber } = await createLinkedPatient(server, user);
  await publishLabReport(server, patientNumber, [{ interpretation: [buildCodedConcept('HH')] }], {
    status: 'cancelled',
  });

  const [{ status, interpretation }] = listResources(
    await exportFhirBundle(server, user),
    'Observation',
  );

  expect({ status, interpretation }).toEqual({ status: 'cancelled', interpretation: undefined });
});

test('exports all 600 lab values that have the same time', async () => {
  const user = await createSignedInUser(server);
  const { patientNumber } = await createLinkedPatient(server, user);

  await publishLabReport(server, patientNumber, Array(600).fill({}));

  expect(listResources(await exportFhirBundle(server, user), 'Observation')).toHaveLength(600);
});

test("a relative's export has none of the account holder's data", async () => {
  const user = await createSignedInUser(server);
  await createIndicatorEntry(server, user, { type: 'pulse', value: 72 });
  await uploadDocument(server, user);
  const patient = await createLinkedPatient(server, user);
  await publishVisit(server, patient);
  await publishLabReport(server, patient.patientNumber);
  const relative = await createRelative(server, user);

  const { entry } = await exportFhirBundle(server, relative);

  expect(entry.map(({ resource }) => resource)).toEqual([
    {
      resourceType: 'Patient',
      id: relative.profileId,
      identifier: [expect.objectContaining({ value: relative.identityNumber })],
      name: [{ text: relative.name }],
      birthDate: relative.birthDate,
    },
  ]);
});

test('fails the download when a query fails after the response has started', async () => {
  const user = await createSignedInUser(server);
  await sql`alter table indicator_entries rename to unavailable_entries`.execute(server.database);
  onTestFinished(async () => {
    await sql`alter table unavailable_entries rename to indicator_entries`.execute(server.database);
  });

  const download = fetchExport(server, user, routes.exportFhirBundle).then((response) =>
    response.text(),
  );

  await expect(download).rejects.toThrow();
});
