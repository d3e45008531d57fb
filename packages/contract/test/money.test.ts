import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertToMinorUnits, formatMoney, MAX_MINOR_UNITS } from '../src/money.ts';

test.each([
  ['1250', 125000],
  ['1250.5', 125050],
  ['19.99', 1999],
  ['0.07', 7],
])('converts %s to %i minor units', (decimalAmount, expectedMinorUnits) => {
  expect(convertToMinorUnits(decimalAmount)).toBe(expectedMinorUnits);
});

test.each([
  ['TRY', 'en', '₺1,100.50'],
  ['TRY', 'tr', '₺1.100,50'],
  ['EUR', 'en', '€1,100.50'],
])('formats an amount of %s in %s as %s', (currency, language, expectedText) => {
  expect(formatMoney(110050, currency, language)).toBe(expectedText);
});

test('converts every two-decimal amount exactly', async () => {
  await fc.assert(
    fc.property(fc.nat(MAX_MINOR_UNITS), (minorUnits) => {
      expect(convertToMinorUnits((minorUnits / 100).toFixed(2))).toBe(minorUnits);
    }),
    { seed: 1 },
  );
});
