import { expect, test } from 'vitest';
import { calculateBmi } from '../src/indicator-rules.ts';
import { convertFromUnit, convertToUnit } from '../src/indicator-units.ts';

test.each([
  [22, 'mmol/L', 'glucose', 396],
  [155, 'lb', 'weight', 70.31],
  [71, 'in', 'height', 180.3],
  [98.6, '°F', 'temperature', 37],
  [36.64, '°C', 'temperature', 36.6],
  [81.23456, 'kg', 'weight', 81.23],
])('%d %s is a stored %s of %d', (value, unit, type, expected) => {
  expect(convertFromUnit(type, value, unit)).toBe(expected);
});

test.each([
  ['glucose', 'mmol/L', 34],
  ['weight', 'lb', 882],
  ['height', 'in', 99],
  ['temperature', '°F', 114],
])('every %s with one decimal reads back as typed in %s', (type, unit, upperLimit) => {
  const typedValues = Array.from({ length: upperLimit * 10 }, (_, index) => (index + 1) / 10);

  const shownValues = typedValues.map((value) =>
    convertToUnit(type, convertFromUnit(type, value, unit), unit),
  );

  expect(shownValues).toEqual(typedValues);
});

test('178.6 lb at 180 cm is a BMI of 25.0', () => {
  expect(calculateBmi(convertFromUnit('weight', 178.6, 'lb'), 180)).toBe(25);
});
