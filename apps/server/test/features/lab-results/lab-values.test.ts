import { routes } from '@portal/contract/route-table';
import {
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
import { createTestServer } from '../../support/test-server.ts';

const server = await createTestServer();
let user;
let patientNumber;

beforeEach(async () => {
  user = await createSignedInUser(server);
  ({ patientNumber } = await createLinkedPatient(server, user));
});

/** Publishes one report and returns its first value. */
async function publishValues(...observationOverrides) {
  await publishLabReport(server, patientNumber, observationOverrides);
  const [report] = await listLabReports(user);
  return report.values[0];
}

function buildRange(low?: number, high?: number, unit?: string) {
  return {
    low: low === undefined ? undefined : buildQuantity(low, unit),
    high: high === undefined ? undefined : buildQuantity(high, unit),
  };
}

function getTrend({ api, profileId }, valueId: string) {
  return api.callRoute(routes.getLabTrend, { params: { profileId, valueId } });
}

describe('flags', () => {
  test.each([
    { value: 5, low: 4, high: 11, expectedFlag: 'normal' },
    { value: 130, high: 100, expectedFlag: 'high' },
    { value: 55, low: 40, expectedFlag: 'normal' },
    { value: 55, expectedFlag: null },
    { value: 3.9, low: 4, high: 11, expectedFlag: 'low' },
    { value: 11, low: 4, high: 11, expectedFlag: 'normal' },
    { value: 0, low: 0, high: 0, expectedFlag: 'normal' },
    { value: 5, low: 11, high: 4, expectedFlag: null },
  ])(
    'flags $value in the range $low to $high as $expectedFlag',
    async ({ value, low, high, expectedFlag }) => {
      const { flag } = await publishValues({
        valueQuantity: buildQuantity(value),
        referenceRange: [buildRange(low, high)],
      });

      expect(flag).toBe(expectedFlag);
    },
  );

  test.each([
    { comparator: '<', low: 0, high: 10, expectedFlag: 'normal' },
    { comparator: '<', low: 5, high: 10, expectedFlag: 'low' },
    { comparator: '<', low: 2, high: 10, expectedFlag: null },
    { comparator: '<', high: 3, expectedFlag: null },
    { comparator: '>', high: 5, expectedFlag: 'high' },
    { comparator: '>=', high: 5, expectedFlag: null },
    { comparator: '>', low: 5, expectedFlag: 'normal' },
  ])(
    'flags $comparator 5 in the range $low to $high as $expectedFlag',
    async ({ comparator, low, high, expectedFlag }) => {
      const valueQuantity = { ...buildQuantity(5), comparator };

      const { flag } = await publishValues({
        valueQuantity,
        referenceRange: [buildRange(low, high)],
      });

      expect(flag).toBe(expectedFlag);
    },
  );

  test("prefers the laboratory's interpretation to the range", async () => {
    const { flag } = await publishValues({
      referenceRange: [buildRange(70, 100)],
      interpretation: [{ coding: [{ code: 'HH' }] }],
    });

    expect(flag).toBe('criticalHigh');
  });

  test('does not read an interpretation of a local code system as a flag', async () => {
    const { flag } = await publishValues({
      referenceRange: [buildRange(40, 80)],
      interpretation: [{ coding: [{ system: 'https://lab.example/codes', code: 'N' }] }],
    });

    expect(flag).toBe('high');
  });

  test('shows a range in another unit as text, with no flag', async () => {
    expect(await publishValues({ referenceRange: [buildRange(3.9, 5.6, 'mmol/L')] })).toMatchObject(
      {
        flag: null,
        rangeHigh: null,
        rangeText: '3.9 mmol/L – 5.6 mmol/L',
      },
    );
  });

  test('does not choose between the ranges of different groups', async () => {
    const referenceRange = [
      { ...buildRange(50), appliesTo: [{ text: 'Female' }] },
      { ...buildRange(40), appliesTo: [{ text: 'Male' }] },
    ];

    expect(await publishValues({ referenceRange })).toMatchObject({
      flag: null,
      rangeText: 'Female: ≥ 50 mg/dL\nMale: ≥ 40 mg/dL',
    });
  });

  test('keeps the condition of a single range', async () => {
    const referenceRange = [{ ...buildRange(70, 92), appliesTo: [{ text: 'Pregnancy' }] }];

    expect(await publishValues({ referenceRange })).toMatchObject({
      rangeHigh: 92,
      rangeText: 'Pregnancy',
    });
  });

  test('gives a cancelled value no flag', async () => {
    const { flag } = await publishValues({
      status: 'cancelled',
      referenceRange: [buildRange(70, 100)],
    });

    expect(flag).toBeNull();
  });

  test('counts the flagged values of a report', async () => {
    await publishValues(
      {},
      { referenceRange: [buildRange(70, 100)] },
      { referenceRange: [buildRange(95)] },
    );

    expect(await listLabReports(user)).toMatchObject([{ valueCount: 3, flaggedCount: 1 }]);
  });
});

describe('value types', () => {
  test.each([
    [{ valueInteger: 0 }, { value: 0, unit: null }],
    [{ valueString: 'Clear' }, { value: null, valueText: 'Clear' }],
    [
      { valueCodeableConcept: { coding: [{ code: '260385009', display: 'Negative' }] } },
      { valueText: 'Negative' },
    ],
    [{ valueBoolean: false }, { valueText: 'false' }],
    [
      { valueRatio: { numerator: { value: 1 }, denominator: { value: 160 } } },
      { valueText: '1:160' },
    ],
    [{ valueRange: { low: { value: 0 }, high: { value: 2 } } }, { valueText: '0 – 2' }],
    [
      { interpretation: [{ coding: [{ code: 'R', display: 'Resistant' }] }] },
      { flag: null, note: 'Resistant' },
    ],
    [{ dataAbsentReason: { text: 'Haemolysed' } }, { value: null, note: 'Haemolysed' }],
    [
      { component: [{ code: { text: '2 hours' }, valueQuantity: buildQuantity(140) }] },
      { name: '2 hours', value: 140 },
    ],
  ])('imports %j', async (elements, expectedValue) => {
    expect(await publishValues({ valueQuantity: undefined, ...elements })).toMatchObject(
      expectedValue,
    );
  });

  test.each([
    [{ effectiveDateTime: '2026-03-01' }, '2026-03-01T00:00:00+03:00'],
    [{ effectiveDateTime: '2026-03-01T22:30:00Z' }, '2026-03-02T01:30:00+03:00'],
    [{ effectivePeriod: { start: '2026-03-01T08:00:00+03:00' } }, '2026-03-01T08:00:00+03:00'],
    [{}, '2026-11-02T08:30:00+03:00'],
  ])('dates %j at %s', async (elements, expectedTime) => {
    const { effectiveAt } = await publishValues({ effectiveDateTime: undefined, ...elements });

    expect(effectiveAt).toBe(expectedTime);
  });

  test.each([
    ['2026-03-01', false],
    ['2026-03-01T00:00:00+03:00', true],
  ])('effectiveDateTime=%s gives hasTime=%s', async (effectiveDateTime, hasTime) => {
    expect(await publishValues({ effectiveDateTime })).toMatchObject({ hasTime });
  });
});

describe('trends', () => {
  test('lists the results of one test, latest first', async () => {
    const { id } = await publishValues(
      { valueQuantity: buildQuantity(101), effectiveDateTime: '2026-01-05' },
      { valueQuantity: buildQuantity(94), effectiveDateTime: '2026-06-05' },
      { code: { text: 'Sodium' } },
    );

    expect((await getTrend(user, id)).values).toMatchObject([{ value: 94 }, { value: 101 }]);
  });

  test('keeps the results in another unit in a separate trend', async () => {
    const { id } = await publishValues({}, { valueQuantity: buildQuantity(5, 'mmol/L') });

    expect(await getTrend(user, id)).toMatchObject({
      unit: 'mg/dL',
      values: [{ value: 90 }],
      otherUnits: [{ unit: 'mmol/L' }],
    });
  });

  test('joins two spellings of a unit that have the same UCUM code', async () => {
    const { id } = await publishValues(
      {},
      { valueQuantity: { ...buildQuantity(95), unit: 'mg/dl' } },
    );

    expect((await getTrend(user, id)).values).toHaveLength(2);
  });

  test.each([
    { system: 'http://terminology.hl7.org/CodeSystem/data-absent-reason', code: 'unknown' },
    { system: 'http://terminology.hl7.org/CodeSystem/v3-NullFlavor', code: 'UNK' },
  ])('separates two tests that both have the placeholder code $code', async (coding) => {
    const { id } = await publishValues(
      { code: { coding: [coding], text: 'Zinc' } },
      { code: { coding: [coding], text: 'Copper' } },
    );

    expect((await getTrend(user, id)).values).toMatchObject([{ name: 'Zinc' }]);
  });

  test('leaves out a cancelled result', async () => {
    const { id } = await publishValues({}, { status: 'cancelled' });

    expect((await getTrend(user, id)).values).toMatchObject([{ status: 'final' }]);
  });

  test('leaves out the values of a retracted report', async () => {
    const { id } = await publishValues({});
    const { report } = await publishLabReport(server, patientNumber, [
      { valueQuantity: buildQuantity(900) },
    ]);

    await publishLabResources(server, patientNumber, [{ ...report, status: 'entered-in-error' }]);

    expect((await getTrend(user, id)).values).toMatchObject([{ value: 90 }]);
  });

  test('lists an Observation once when two reports share it', async () => {
    const observation = buildObservation();
    await publishLabResources(server, patientNumber, [
      observation,
      buildReport([observation]),
      buildReport([observation]),
    ]);
    const [, { values }] = await listLabReports(user);

    expect((await getTrend(user, values[0].id)).values).toHaveLength(1);
  });
});

describe('reading', () => {
  test('pages through reports that have the same time', async () => {
    await publishLabResources(server, patientNumber, [
      buildObservation(),
      buildObservation(),
      buildObservation(),
    ]);
    const params = { profileId: user.profileId };

    const firstPage = await user.api.callRoute(routes.listLabReports, {
      params,
      query: { limit: 2 },
    });
    const lastPage = await user.api.callRoute(routes.listLabReports, {
      params,
      query: { cursor: firstPage.nextCursor },
    });

    expect(await listLabReports(user)).toMatchObject([...firstPage.items, ...lastPage.items]);
  });

  test('lists nothing for an unlinked profile that has the same identity', async () => {
    await publishValues({});

    const unlinkedUser = await createSignedInUser(server, { identityNumber: user.identityNumber });

    expect(await listLabReports(unlinkedUser)).toEqual([]);
  });

  test.each([routes.getLabReport, routes.getLabTrend])(
    "$path hides another patient's result",
    async (route) => {
      const { id: valueId } = await publishValues({});
      const [{ id: reportId }] = await listLabReports(user);
      const otherUser = await createSignedInUser(server);
      await createLinkedPatient(server, otherUser);

      const response = otherUser.api.callRoute(route, {
        params: { profileId: otherUser.profileId, reportId, valueId },
      });

      await expect(response).rejects.toMatchObject({ code: 'not_found' });
    },
  );
});
