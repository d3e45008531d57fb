import {
  buildCodedConcept,
  buildQuantity,
  listLabReports,
  publishLabReport,
} from '@portal/test-support/lab-results';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

function buildRange(low?: number, high?: number, unit?: string) {
  return {
    low: low === undefined ? undefined : buildQuantity(low, unit),
    high: high === undefined ? undefined : buildQuantity(high, unit),
  };
}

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
    const { flag } = await user.publishValues({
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

    const { flag } = await user.publishValues({
      valueQuantity,
      referenceRange: [buildRange(low, high)],
    });

    expect(flag).toBe(expectedFlag);
  },
);

test("prefers the laboratory's interpretation to the range", async () => {
  const { flag } = await user.publishValues({
    referenceRange: [buildRange(70, 100)],
    interpretation: [{ coding: [{ code: 'HH' }] }],
  });

  expect(flag).toBe('criticalHigh');
});

test('does not read an interpretation of a local code system as a flag', async () => {
  const { flag } = await user.publishValues({
    referenceRange: [buildRange(40, 80)],
    interpretation: [{ coding: [{ system: 'https://lab.example/codes', code: 'N' }] }],
  });

  expect(flag).toBe('high');
});

test('shows a range in another unit as text, with no flag', async () => {
  expect(
    await user.publishValues({ referenceRange: [buildRange(3.9, 5.6, 'mmol/L')] }),
  ).toMatchObject({
    flag: null,
    rangeHigh: null,
    rangeText: '3.9 mmol/L – 5.6 mmol/L',
  });
});

test('does not choose between the ranges of different groups', async () => {
  const referenceRange = [
    { ...buildRange(50), appliesTo: [{ text: 'Female' }] },
    { ...buildRange(40), appliesTo: [{ text: 'Male' }] },
  ];

  expect(await user.publishValues({ referenceRange })).toMatchObject({
    flag: null,
    rangeText: 'Female: ≥ 50 mg/dL\nMale: ≥ 40 mg/dL',
  });
});

test('keeps the condition of a single range', async () => {
  const referenceRange = [{ ...buildRange(70, 92), appliesTo: [{ text: 'Pregnancy' }] }];

  expect(await user.publishValues({ referenceRange })).toMatchObject({
    rangeHigh: 92,
    rangeText: 'Pregnancy',
  });
});

test('gives a cancelled value no flag', async () => {
  const { flag } = await user.publishValues({
    status: 'cancelled',
    referenceRange: [buildRange(70, 100)],
  });

  expect(flag).toBeNull();
});

test('counts the flagged values of a report', async () => {
  await user.publishValues(
    {},
    { referenceRange: [buildRange(70, 100)] },
    { referenceRange: [buildRange(95)] },
  );

  expect(await listLabReports(user)).toMatchObject([{ valueCount: 3, flaggedCount: 1 }]);
});

test('counts the critical values of a report', async () => {
  await user.publishValues(
    { interpretation: [buildCodedConcept('H')] },
    { interpretation: [buildCodedConcept('LL')] },
  );

  expect(await listLabReports(user)).toMatchObject([{ flaggedCount: 2, criticalCount: 1 }]);
});

test('gives the values of a cancelled report no flag', async () => {
  await publishLabReport(
    server,
    user.patientNumber,
    [{ interpretation: [buildCodedConcept('HH')] }],
    { status: 'cancelled' },
  );

  expect(await listLabReports(user)).toMatchObject([
    { flaggedCount: 0, criticalCount: 0, values: [{ flag: null }] },
  ]);
});

test.each([
  [{ text: 'Above high normal' }, 'high'],
  [{ text: 'BELOW LOW NORMAL' }, 'low'],
  [{ text: 'HH' }, 'criticalHigh'],
  [{ text: 'Low Panic' }, 'criticalLow'],
  [{ text: 'Kritik yüksek' }, 'criticalHigh'],
  [{ coding: [{ system: 'https://lab.example/codes', code: '7', display: 'High' }] }, 'high'],
  [{ text: 'High risk' }, null],
])('flags the interpretation %j as %s', async (concept, flag) => {
  expect(await user.publishValues({ interpretation: [concept] })).toMatchObject({ flag });
});

test.each([
  ['the same concept', [{ ...buildCodedConcept('H'), text: 'Critical high' }]],
  ['a second concept', [buildCodedConcept('H'), { text: 'Critical high' }]],
])('prefers a critical text in %s to the code H', async (_description, interpretation) => {
  expect(await user.publishValues({ interpretation })).toMatchObject({ flag: 'criticalHigh' });
});

test.each([
  [130, '70 - 100', 'high'],
  [100, '70-100 mg/dL', 'normal'],
  [3.4, '3,5 – 5,1', 'low'],
  [-3, '-2 to +2', 'low'],
  [59, '>59', 'low'],
  [60, '>59', 'normal'],
  [5.7, '<5.7', 'high'],
  [5.7, '≤ 5.7', 'normal'],
  [60, '> OR = 60', 'normal'],
  [1.035, '1.005-1.030', 'high'],
  [7500, '4.000 - 10.000', null],
  [7500, '4,000 - 10,000', null],
  [950.5, '1,000 - 4,800', null],
  [450.5, '<1,000', null],
  [1.02, '1.005 - 1.030', 'normal'],
  [0.512, '<1.000', 'normal'],
  [6, '0.350 - 4.940', 'high'],
  [450, '0.5 - 1,000', null],
  [90, '3.9 - 5.6 mmol/L', null],
  [90, '<1:40', null],
  [90, '18-60 years: 70-100', null],
])('flags %s with the range text "%s" as %s', async (value, text, flag) => {
  const labValue = await user.publishValues({
    valueQuantity: buildQuantity(value),
    referenceRange: [{ text }],
  });

  expect(labValue).toMatchObject({ flag, rangeText: text });
});

test.each([
  ['its text', { low: buildQuantity(59), text: '>59' }],
  ['its comparator', { low: { ...buildQuantity(59), comparator: '>' } }],
])('excludes a numeric limit when %s says so', async (_description, range) => {
  const labValue = await user.publishValues({
    valueQuantity: buildQuantity(59),
    referenceRange: [range],
  });

  expect(labValue).toMatchObject({ flag: 'low', isRangeLowExclusive: true });
});

test('shows a second range beside the normal one', async () => {
  const referenceRange = [
    buildRange(70, 100),
    { ...buildRange(80, 130), type: { text: 'Treatment' } },
  ];

  expect(await user.publishValues({ referenceRange })).toMatchObject({
    flag: 'normal',
    rangeHigh: 100,
    otherRanges: ['Treatment: 80 mg/dL – 130 mg/dL'],
  });
});
