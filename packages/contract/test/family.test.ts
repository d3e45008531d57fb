import { expect, test } from 'vitest';
import { isMinor } from '../src/family.ts';

test.each([
  { birthDate: '2009-03-01', today: '2027-02-28', expected: true },
  { birthDate: '2009-03-01', today: '2027-03-01', expected: false },
  { birthDate: '2008-02-29', today: '2026-02-27', expected: true },
  { birthDate: '2008-02-29', today: '2026-02-28', expected: false },
])('isMinor($birthDate, $today) is $expected', ({ birthDate, today, expected }) => {
  expect(isMinor(birthDate, today)).toBe(expected);
});
