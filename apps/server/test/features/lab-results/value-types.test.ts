import { buildQuantity } from '@portal/test-support/lab-results';
import { beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await createTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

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
  expect(await user.publishValues({ valueQuantity: undefined, ...elements })).toMatchObject(
    expectedValue,
  );
});

test.each([
  [{ effectiveDateTime: '2026-03-01' }, '2026-03-01T00:00:00+03:00'],
  [{ effectiveDateTime: '2026-03-01T22:30:00Z' }, '2026-03-02T01:30:00+03:00'],
  [{ effectivePeriod: { start: '2026-03-01T08:00:00+03:00' } }, '2026-03-01T08:00:00+03:00'],
  [{}, '2026-11-02T08:30:00+03:00'],
])('%j gives effectiveAt=%s', async (elements, expectedTime) => {
  const { effectiveAt } = await user.publishValues({ effectiveDateTime: undefined, ...elements });

  expect(effectiveAt).toBe(expectedTime);
});

test.each([
  ['2026-03-01', false],
  ['2026-03-01T00:00:00+03:00', true],
])('effectiveDateTime=%s gives hasTime=%s', async (effectiveDateTime, hasTime) => {
  expect(await user.publishValues({ effectiveDateTime })).toMatchObject({ hasTime });
});
