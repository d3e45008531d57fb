import { expect, test } from 'vitest';
import { parseDateCell, parseTimeCell } from '../../src/imports/parse-date-cell.ts';
import {
  parseAmountCell,
  parseIdentifierCell,
  parseNumberCell,
} from '../../src/imports/parse-number-cell.ts';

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
])('reads %s as 2027-01-15', (text) => {
  expect(parseDateCell(text)).toBe('2027-01-15');
});

test.each(['15.01.27', '46402', ''])('rejects the date "%s"', (text) => {
  expect(() => parseDateCell(text)).toThrow('four-digit year');
});

test.each([
  ['9:05', '09:05'],
  ['14.30', '14:30'],
  ['12:15 AM', '00:15'],
  ['12:15 pm', '12:15'],
  ['2:30:00 PM', '14:30'],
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
