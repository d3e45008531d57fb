import { expect, test } from 'vitest';
import { calculateBmi, findUrgency, isCurrentMeasurement } from '../src/indicator-rules.ts';
import { entryInputSchema } from '../src/indicators.ts';

function isAccepted(attributes) {
  return entryInputSchema.safeParse({ measuredAt: '2027-01-11T08:00:00+03:00', ...attributes })
    .success;
}

test.each([
  ['height', 40, 250],
  ['weight', 1, 400],
  ['glucose', 20, 600],
  ['pulse', 20, 250],
  ['temperature', 30, 45],
  ['heartRate', 20, 250],
  ['bodyFat', 1, 75],
  ['steps', 0, 200_000],
])('accepts %s from %d to %d only', (type, min, max) => {
  const results = [min - 0.1, min, max, max + 0.1].map((value) => isAccepted({ type, value }));

  expect(results).toEqual([false, true, true, false]);
});

test.each([
  [60, 30, true],
  [260, 160, true],
  [59, 30, false],
  [261, 80, false],
  [120, 29, false],
  [200, 161, false],
  [120, 120, false],
  [120, 130, false],
])('blood pressure %d/%d is accepted: %s', (systolic, diastolic, expected) => {
  expect(isAccepted({ type: 'bloodPressure', systolic, diastolic })).toBe(expected);
});

test('refuses a typed BMI', () => {
  expect(isAccepted({ type: 'bmi', value: 25 })).toBe(false);
});

test.each([
  [185, 95, 'highBloodPressure'],
  [170, 120, 'highBloodPressure'],
  [180, 80, 'highBloodPressure'],
  [179, 119, null],
  [300, NaN, 'highBloodPressure'],
  [60, 30, null],
  [55, 35, 'lowBloodPressure'],
  [12, NaN, null],
  [NaN, NaN, null],
])('the urgency of blood pressure %d/%d is %s', (value, diastolic, expected) => {
  expect(findUrgency({ type: 'bloodPressure', value, diastolic })).toBe(expected);
});

test.each([
  [10, 'lowGlucose'],
  [53, 'lowGlucose'],
  [54, null],
  [400, null],
  [401, 'highGlucose'],
  [700, 'highGlucose'],
])('the urgency of glucose %d is %s', (value, expected) => {
  expect(findUrgency({ type: 'glucose', value, diastolic: null })).toBe(expected);
});

test.each([
  ['2027-01-11T09:00:00+03:00', true],
  ['2027-01-11T08:59:00+03:00', false],
])('a measurement at %s is current at 12:00 UTC: %s', (measuredAt, expected) => {
  expect(isCurrentMeasurement(measuredAt, new Date('2027-01-11T12:00:00Z'))).toBe(expected);
});

test.each([
  [81, 180, 25],
  [70, 175, 22.9],
  [100.2, 200, 25.1],
  [3.45, 50, 13.8],
])('%d kg at %d cm is a BMI of %d', (weightKg, heightCm, expected) => {
  expect(calculateBmi(weightKg, heightCm)).toBe(expected);
});
