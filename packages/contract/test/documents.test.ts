import { expect, test } from 'vitest';
import { getDocumentTitle } from '../src/documents.ts';

const rxNames = ['ramipril', 'atorvastatin'];

test.each([
  [{ title: 'Discharge report', note: 'Fasting', rxNames }, 'Discharge report'],
  [{ title: '', note: 'Chest X-ray\r\nNo findings', rxNames }, 'Chest X-ray'],
  [{ title: '', note: 'a'.repeat(81), rxNames }, `${'a'.repeat(80)}…`],
  [{ title: '', note: '', rxNames }, 'ramipril, atorvastatin'],
  [{ title: '', note: '', rxNames: [] }, 'Prescription'],
])('the display title of %j is %s', (document, expected) => {
  expect(getDocumentTitle(document, 'Prescription')).toBe(expected);
});
