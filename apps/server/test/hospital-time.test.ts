import { expect, test } from 'vitest';
import { convertToInstant } from '../src/time/hospital-time.ts';

test.each(['2027-03-28', '2027-10-31'])('02:30 on %s in Berlin has no single instant', (date) => {
  expect(convertToInstant(date, '02:30', 'Europe/Berlin')).toBeNull();
});
