import { expect, test } from 'vitest';
import { addDays } from '../src/calendar-dates.ts';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});
