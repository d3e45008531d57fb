import { buildQuantity, listLabReports } from '@portal/test-support/lab-results';
import { beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await createTestServer();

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
