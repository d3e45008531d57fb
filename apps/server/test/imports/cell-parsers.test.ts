import { expect, test } from 'vitest';
import { parseCell } from '../../src/imports/parse-cell.ts';
import { parseDateCell } from '../../src/imports/parse-date-cell.ts';
import {
  parseAmountCell,
  parseIdentifierCell,
  parseNumberCell,
} from '../../src/imports/parse-number-cell.ts';
import { parseTimeCell } from '../../src/imports/parse-time-cell.ts';

test.each([
  '2027-01-15',
  '2027/1/15',
  '20270115',
  '15.1.2027',
  '15/01/2027',
  '1/15/2027',
  '15-Jan-2027',
  '15 Ocak 2027',
  'January 15, 2027',
  '15.01.2027 00:00:00',
  '15 Ocak 2027 Cuma',
  'Friday, January 15, 2027',
  'Fri 15/Jan 27',
  '15.01.27',
  '1/15/27',
  '01-15-27',
  '15-Oca-27',
  '1/15/27 12:00 AM',
  '2027-01-15T00:00:00.000',
])('reads %s as 2027-01-15', (text) => {
  expect(parseDateCell(text)).toBe('2027-01-15');
});

test('reads the two-digit year 98 as 1998', () => {
  expect(parseDateCell('15.01.98')).toBe('1998-01-15');
});

test.each([
  ['46402', 'is not a date'],
  ['', 'is not a date'],
  ['27-01-15', 'is ambiguous'],
  ['18 Şubat 2027 Cuma', 'weekday'],
])('rejects the date "%s"', (text, expectedMessage) => {
  expect(() => parseDateCell(text)).toThrow(expectedMessage);
});

test.each([
  ['9:05', '09:05'],
  ['14.30', '14:30'],
  ['12:15 AM', '00:15'],
  ['12:15 pm', '12:15'],
  ['2:30:00 PM', '14:30'],
  ['2:00 ÖS', '14:00'],
  ['ÖS 2:00', '14:00'],
  ['12:15 ÖÖ', '00:15'],
  ['2:00 p.m.', '14:00'],
])('reads the time %s as %s', (text, expected) => {
  expect(parseTimeCell(text)).toBe(expected);
});

test.each(['1250.50', '1250,50', '1.250,50', '1,250.50', '1 250,50'])(
  'reads %s as 1250.50',
  (text) => {
    expect(parseAmountCell(text)).toBe('1250.50');
  },
);

test.each(['1.250', '1,250'])('rejects the ambiguous amount %s', (text) => {
  expect(() => parseAmountCell(text)).toThrow('ambiguous');
});

test.each(['₺1.250,50', '1250 TL'])('rejects the amount %s because of its currency', (text) => {
  expect(() => parseAmountCell(text)).toThrow('currency');
});

test('rejects an amount in exponent notation', () => {
  expect(() => parseAmountCell('1,25E+03')).toThrow('exponent notation');
});

test('rejects a coordinate in exponent notation', () => {
  expect(() => parseNumberCell('4.10E+01')).toThrow('exponent notation');
});

test.each(['2E10', '901.000', '12.345.670', '0042'])('keeps the identifier %s', (text) => {
  expect(parseIdentifierCell(text)).toBe(text);
});

test.each([
  ['1998', '1998'],
  ['1998.0', '1998'],
  ['2019-04', '2019-04'],
  ['2019/4', '2019-04'],
  ['04.2019', '2019-04'],
  ['4/2019', '2019-04'],
  ['15.04.2019', '2019-04-15'],
])('reads the partial date %s as %s', (text, expectedDate) => {
  const options = { schema: { format: 'partial-date' }, hasUntypedCells: true };

  expect(parseCell(text, options)).toBe(expectedDate);
});
