import { expect, test } from 'vitest';
import { isMinor, isPlausibleRelation } from '../src/family.ts';

test.each([
  { birthDate: '2009-03-01', today: '2027-02-28', expected: true },
  { birthDate: '2009-03-01', today: '2027-03-01', expected: false },
  { birthDate: '2008-02-29', today: '2026-02-27', expected: true },
  { birthDate: '2008-02-29', today: '2026-02-28', expected: false },
])('isMinor($birthDate, $today) is $expected', ({ birthDate, today, expected }) => {
  expect(isMinor(birthDate, today)).toBe(expected);
});

test.each([
  { relation: 'parent', birthDate: '1960-01-01', expected: true },
  { relation: 'parent', birthDate: '2025-01-01', expected: false },
  { relation: 'child', birthDate: '2025-01-01', expected: true },
  { relation: 'child', birthDate: '1960-01-01', expected: false },
  { relation: 'spouse', birthDate: '2011-01-11', expected: true },
  { relation: 'spouse', birthDate: '2011-01-12', expected: false },
  { relation: 'sibling', birthDate: '2025-01-01', expected: true },
])('a $relation born on $birthDate is plausible: $expected', ({ expected, ...relative }) => {
  expect(isPlausibleRelation(relative, '1985-06-15', '2027-01-11')).toBe(expected);
});
