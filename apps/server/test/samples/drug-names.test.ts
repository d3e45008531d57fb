import { readFile } from 'node:fs/promises';
import {
  buildDrugNameIndex,
  normalizeDrugName,
  searchDrugNames,
} from '@portal/contract/drug-names';
import { expect, test } from 'vitest';
import { parseRxNavResponse } from '../../../../scripts/rxnav-response.ts';
import { getSamplePath } from '../support/samples-directory.ts';

const BUNDLED_LIST_URL = new URL(
  '../../../mobile/src/features/documents/drug-names.json',
  import.meta.url,
);

const rxNormDrugs = JSON.parse(
  await readFile(getSamplePath('rxnorm/rxnorm_prescribable.json'), 'utf8'),
);
const rxNormIndex = buildDrugNameIndex(rxNormDrugs);

test('every bundled drug record matches RxNorm', async () => {
  const bundledDrugs = JSON.parse(await readFile(BUNDLED_LIST_URL, 'utf8'));
  const drugByRxcui = new Map(rxNormDrugs.map((drug) => [drug.rxcui, drug]));

  expect(bundledDrugs).not.toHaveLength(0);
  expect(bundledDrugs).toEqual(bundledDrugs.map(({ rxcui }) => drugByRxcui.get(rxcui)));
});

test('parses an unmodified RxNav response', async () => {
  const bodyText = await readFile(getSamplePath('rxnorm/allconcepts_IN.json'), 'utf8');

  expect(parseRxNavResponse(bodyText)).toContainEqual({
    rxcui: '5640',
    name: 'ibuprofen',
    tty: 'IN',
  });
});

test.each([
  ['metfor', 'metformin'],
  ['ibuprofen 400mg tab', 'ibuprofen 400 MG Oral Tablet'],
  ['amox clav', 'amoxicillin / clavulanate'],
])('"%s" suggests "%s" first in the full list', (query, expectedName) => {
  expect(searchDrugNames(rxNormIndex, query)[0].name).toBe(expectedName);
});

test('normalization keeps apart listed names that differ only in punctuation', () => {
  const similarNames = [...Map.groupBy(rxNormIndex, (entry) => entry.searchKey).values()]
    .filter((entries) => entries.length > 1)
    .flatMap((entries) => entries.map((entry) => entry.drug.name));

  expect(similarNames).not.toHaveLength(0);
  expect(similarNames.map((name) => normalizeDrugName(rxNormIndex, name))).toEqual(similarNames);
});
