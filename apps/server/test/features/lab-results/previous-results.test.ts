import { createCaregiver } from '@portal/test-support/family';
import {
  buildLoincConcept,
  buildObservation,
  buildQuantity,
  buildReport,
  listLabReports,
  publishLabReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const MARCH = '2026-03-05T08:00:00+03:00';
const JUNE = '2026-06-05T08:00:00+03:00';

const server = await getTestServer();

let user, patient, patientNumber;
beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await createLinkedPatient(server, user);
  ({ patientNumber } = patient);
});

/** By default, a glucose of 101 mg/dL in June. */
function publishEarlierReport({ values = [{}], report = {}, restrictions = {} } = {}) {
  const observations = values.map((overrides) =>
    buildObservation({ effectiveDateTime: JUNE, valueQuantity: buildQuantity(101), ...overrides }),
  );
  const resources = [
    buildReport(observations, { effectiveDateTime: JUNE, ...report }),
    ...observations,
  ];

  return publishLabResources(server, patientNumber, resources, restrictions);
}

/** By default, a glucose of 90 mg/dL in November. */
function publishLatestReport(values = [{}], report = {}) {
  return publishLabReport(server, patientNumber, values, report);
}

async function getPreviousResult(profile = user) {
  const [latestReport] = await listLabReports(profile);
  return latestReport.values[0].previous;
}

function buildLocalConcept(code: string, display: string) {
  return { coding: [{ system: 'urn:laboratory', code, display }] };
}

test('is the latest earlier result, whatever the order of publication', async () => {
  await publishLatestReport();
  await publishEarlierReport();
  await publishEarlierReport({
    values: [{ effectiveDateTime: MARCH, valueQuantity: buildQuantity(120) }],
  });

  expect(await getPreviousResult()).toMatchObject({ value: 101, effectiveAt: JUNE });
});

test('is never a later result', async () => {
  await publishEarlierReport();
  await publishLatestReport();

  const [, earlierReport] = await listLabReports(user);

  expect(earlierReport.values[0].previous).toBeNull();
});

test("keeps the laboratory's digits and comparator", async () => {
  const valueQuantity = { ...buildQuantity(JSON.rawJSON('1.10')), comparator: '<' };
  await publishEarlierReport({ values: [{ valueQuantity }] });
  await publishLatestReport();

  expect(await getPreviousResult()).toMatchObject({ valueDigits: '1.10', comparator: '<' });
});

test.each([
  ['in another unit', { values: [{ valueQuantity: buildQuantity(5.6, 'mmol/L') }] }],
  ['without a unit', { values: [{ valueQuantity: { value: 5.6 } }] }],
  ['that was cancelled', { values: [{ status: 'cancelled' }] }],
  ['of a cancelled report', { report: { status: 'cancelled' } }],
  ['of an unreleased report', { restrictions: { releaseAt: '2038-01-01T00:00:00Z' } }],
])('is not a result %s', async (_description, earlierReport) => {
  await publishEarlierReport(earlierReport);
  await publishLatestReport();

  expect(await getPreviousResult()).toBeNull();
});

test('is not a result of a retracted report', async () => {
  const { report } = await publishLabReport(server, patientNumber, [{ effectiveDateTime: JUNE }]);
  await publishLatestReport();

  await publishLabResources(server, patientNumber, [{ ...report, status: 'entered-in-error' }]);

  expect(await getPreviousResult()).toBeNull();
});

test("is not another patient's result", async () => {
  const otherPatient = await createLinkedPatient(server, await createSignedInUser(server));
  await publishLabReport(server, otherPatient.patientNumber, [{ effectiveDateTime: JUNE }]);
  await publishLatestReport();

  expect(await getPreviousResult()).toBeNull();
});

test('is not a result of the same report', async () => {
  await publishLatestReport([{}, { effectiveDateTime: JUNE }]);

  expect(await getPreviousResult()).toBeNull();
});

test('a cancelled report has none', async () => {
  await publishEarlierReport();
  await publishLatestReport([{}], { status: 'cancelled' });

  expect(await getPreviousResult()).toBeNull();
});

describe('a result of a selfOnly report', () => {
  beforeEach(async () => {
    await publishEarlierReport({ values: [{ effectiveDateTime: MARCH }] });
    await publishEarlierReport({ restrictions: { selfOnly: 'true' } });
    await publishLatestReport();
  });

  test('is shown to the patient', async () => {
    expect(await getPreviousResult()).toMatchObject({ effectiveAt: JUNE });
  });

  test('is skipped for a caregiver', async () => {
    const caregiver = await createCaregiver(server, patient);

    expect(await getPreviousResult(caregiver)).toMatchObject({ effectiveAt: MARCH });
  });
});

describe('the identity of a test', () => {
  const FASTING_GLUCOSE = { code: buildLoincConcept('2345-7', 'Glucose, fasting') };
  const TWO_HOUR_GLUCOSE = { code: buildLoincConcept('2345-7', 'Glucose, 2 h') };

  test.each([
    [
      'a LOINC code under two names',
      buildLoincConcept('2345-7', 'Glukoz'),
      buildLoincConcept('2345-7', 'Glucose'),
    ],
    [
      'a local code with one name',
      buildLocalConcept('12', 'GLUCOSE'),
      buildLocalConcept('12', 'Glucose'),
    ],
    ['a name without a code', { text: 'Glucose' }, { text: 'Glucose' }],
  ])('matches %s', async (_description, earlierCode, latestCode) => {
    await publishEarlierReport({ values: [{ code: earlierCode }] });
    await publishLatestReport([{ code: latestCode }]);

    expect(await getPreviousResult()).toMatchObject({ value: 101 });
  });

  test.each([
    [
      'two LOINC codes with one name',
      buildLoincConcept('2350-7', 'Glucose'),
      buildLoincConcept('2345-7', 'Glucose'),
    ],
    [
      'a local code under two names',
      buildLocalConcept('12', 'Urea'),
      buildLocalConcept('12', 'Glucose'),
    ],
    ['names that differ in a symbol', { text: 'CD3+' }, { text: 'CD3-' }],
  ])('separates %s', async (_description, earlierCode, latestCode) => {
    await publishEarlierReport({ values: [{ code: earlierCode }] });
    await publishLatestReport([{ code: latestCode }]);

    expect(await getPreviousResult()).toBeNull();
  });

  test('separates a name without a code in two kinds of report', async () => {
    const values = [{ code: { text: 'Glucose' } }];
    await publishEarlierReport({ values, report: { code: { text: 'Urinalysis' } } });
    await publishLatestReport(values);

    expect(await getPreviousResult()).toBeNull();
  });

  test.each([
    ['earlier', [FASTING_GLUCOSE, TWO_HOUR_GLUCOSE], [{}]],
    ['latest', [FASTING_GLUCOSE], [TWO_HOUR_GLUCOSE, FASTING_GLUCOSE]],
  ])(
    'needs the same name when the %s report reuses a LOINC code',
    async (_report, earlierValues, latestValues) => {
      await publishEarlierReport({ values: earlierValues });
      await publishLatestReport(latestValues);

      expect(await getPreviousResult()).toBeNull();
    },
  );
});
