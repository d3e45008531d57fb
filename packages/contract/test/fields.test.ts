import { expect, test } from 'vitest';
import {
  calendarDateSchema,
  instantSchema,
  nameSchema,
  verificationCodeSchema,
} from '../src/fields.ts';

test.each(['a\u0000b', 'a\uD800'])('rejects the unstorable text %j', (text) => {
  expect(nameSchema.safeParse(text).success).toBe(false);
});

test('accepts text with a surrogate pair', () => {
  expect(nameSchema.parse('𐰀 Ada')).toBe('𐰀 Ada');
});

test.each(['2027-02-29', '0000-01-01', '15.01.2027'])('rejects the calendar date %s', (date) => {
  expect(calendarDateSchema.safeParse(date).success).toBe(false);
});

test.each(['2027-01-15T10:00:00', '2027-01-15T10:00:00+23:00'])(
  'rejects the instant %s',
  (instant) => {
    expect(instantSchema.safeParse(instant).success).toBe(false);
  },
);

test('accepts a pasted code with spaces', () => {
  expect(verificationCodeSchema.parse(' 123 456 ')).toBe('123456');
});
