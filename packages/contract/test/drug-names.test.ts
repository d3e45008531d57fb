import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildDrugNameIndex, normalizeDrugName, searchDrugNames } from '../src/drug-names.ts';

function createIndex(names) {
  return buildDrugNameIndex(
    names.map((name, index) => ({ rxcui: String(index), name, tty: 'IN' })),
  );
}

const index = createIndex([
  'famotidine / ibuprofen',
  'ibuprofen 200 MG Oral Tablet',
  'ibuprofen 400 MG Oral Tablet',
  'ibuprofen',
  'ramipril 2.5 MG Oral Capsule',
  'ramipril 5 MG Oral Capsule',
]);

function searchNames(query) {
  return searchDrugNames(index, query).map((drug) => drug.name);
}

test('ranks the ingredient, then its products, then names that only contain it', () => {
  expect(searchNames('ibu')).toEqual([
    'ibuprofen',
    'ibuprofen 200 MG Oral Tablet',
    'ibuprofen 400 MG Oral Tablet',
    'famotidine / ibuprofen',
  ]);
});

test.each([
  ['İBUPROFEN 400', 'ibuprofen 400 MG Oral Tablet'],
  ['  ıbu   400mg ', 'ibuprofen 400 MG Oral Tablet'],
  ['400 ibu', 'ibuprofen 400 MG Oral Tablet'],
  ['ramipril 2,5', 'ramipril 2.5 MG Oral Capsule'],
  ['ramipril 5', 'ramipril 5 MG Oral Capsule'],
])('"%s" finds only "%s"', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test.each(['', 'i', '...', '.*', 'Parol'])('suggests nothing for "%s"', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('returns at most 5 suggestions', () => {
  const largeIndex = createIndex(Array.from({ length: 100 }, (_item, dose) => `aspirin ${dose}`));

  expect(searchDrugNames(largeIndex, 'asp')).toHaveLength(5);
});

test('normalizes a typed name to its listed spelling', () => {
  expect(normalizeDrugName(index, 'Ibuprofen 400mg oral tablet')).toBe(
    'ibuprofen 400 MG Oral Tablet',
  );
});

test.each(['ibuprofen 40', 'ramipril .5 MG Oral Capsule', 'ramipril 25 MG Oral Capsule'])(
  'does not change the dose of "%s"',
  (text) => {
    expect(normalizeDrugName(index, text)).toBe(text);
  },
);

test('keeps any text that is not a listed name', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeDrugName(index, text)).toBe(text.trim());
    }),
    { seed: 1 },
  );
});
