import { buildQuantity } from '@portal/test-support/lab-results';
import { beforeEach, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

const textExtension = { url: 'https://lab.example/result-text', valueString: 'No growth' };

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
    { flag: null, valueText: 'Resistant', note: null },
  ],
  [{ interpretation: [{ coding: [{ code: 'S' }] }] }, { valueText: 'Susceptible' }],
  [{ interpretation: [{ coding: [{ code: 'A' }] }] }, { valueText: 'Abnormal', flag: 'abnormal' }],
  [
    { valueInteger: 8, interpretation: [{ coding: [{ code: 'R' }] }] },
    { value: 8, valueText: null, note: 'Resistant' },
  ],
  [{ extension: [textExtension] }, { valueText: 'No growth' }],
  [{ _valueString: { extension: [textExtension] } }, { valueText: 'No growth' }],
  [{ valueCodeableConcept: { extension: [textExtension] } }, { valueText: 'No growth' }],
  [
    { valueInteger: 8, extension: [textExtension] },
    { value: 8, valueText: null, note: null },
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

test.each(['1.020', '5.0', '140', '0.00000012'])('keeps the digits of %s', async (digits) => {
  const labValue = await user.publishValues({ valueQuantity: { value: JSON.rawJSON(digits) } });

  expect(labValue).toMatchObject({ value: Number(digits), valueDigits: digits });
});

test('keeps the digits of the limits', async () => {
  const range = { low: { value: JSON.rawJSON('1.000') }, high: { value: JSON.rawJSON('1.030') } };

  expect(await user.publishValues({ referenceRange: [range] })).toMatchObject({
    rangeLowDigits: '1.000',
    rangeHighDigits: '1.030',
  });
});

test('exports the digits of a value', async () => {
  await user.publishValues({ valueQuantity: { value: JSON.rawJSON('1.020') } });

  const response = await fetch(`${server.url}/v1/profiles/${user.profileId}/fhir-export`, {
    headers: { authorization: `Bearer ${user.token}` },
  });

  expect(await response.text()).toContain('"valueQuantity":{"value":1.020}');
});

test('gives the UCUM unit 1 no text', async () => {
  expect(await user.publishValues({ valueQuantity: buildQuantity(1.02, '1') })).toMatchObject({
    unit: null,
  });
});
