import { normalizeSearchText } from './search-text.ts';

export const MAX_DRUG_NAME_LENGTH = 300;

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 5;
const STRENGTH_SUFFIX_PATTERN = / [\d.]+ (mg|mcg|g|ml|iu)\b\D*$/;

/** An RxNorm concept. `tty` is its term type, such as `IN` (ingredient) or `BN` (brand name). */
export interface DrugName {
  rxcui: string;
  name: string;
  tty: string;
}

export type DrugNameIndex = { drug: DrugName; searchKey: string }[];

/** Puts a space before every word and number, so that `400mg` matches `400 MG`. */
function buildSearchKey(text: string): string {
  const words = normalizeSearchText(text).match(/\d*[.,]\d+|\d+|[^\d\s.,/()-]+/g) ?? [];
  return ` ${words.join(' ').replaceAll(',', '.')}`;
}

/** Orders by name length, which puts an ingredient before its products. */
export function buildDrugNameIndex(drugs: DrugName[]): DrugNameIndex {
  return drugs
    .map((drug) => ({ drug, searchKey: buildSearchKey(drug.name) }))
    .sort((first, second) => first.drug.name.length - second.drug.name.length);
}

/** Each word of `query` must start a word of the name. Names that start with `query` come first. */
export function searchDrugNames(index: DrugNameIndex, query: string): DrugName[] {
  const queryKey = buildSearchKey(query);
  if (queryKey.trim().length < MIN_QUERY_LENGTH) return [];

  const wordPrefixes = [...new Set(queryKey.split(/(?= )/))];
  const prefixMatches: DrugName[] = [];
  const wordMatches: DrugName[] = [];

  for (const { drug, searchKey } of index) {
    if (searchKey.startsWith(queryKey)) prefixMatches.push(drug);
    else if (wordPrefixes.every((prefix) => searchKey.includes(prefix))) wordMatches.push(drug);

    if (prefixMatches.length === MAX_SUGGESTION_COUNT) break;
  }
  return [...prefixMatches, ...wordMatches].slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the spelling of the one listed name that equals `text`, or else the trimmed `text`. */
export function normalizeDrugName(index: DrugNameIndex, text: string): string {
  const textKey = buildSearchKey(text);
  const [match, otherMatch] = index.filter(({ searchKey }) => searchKey === textKey);

  return match && !otherMatch ? match.drug.name : text.trim();
}

/** True when one of `listedNames` is `name`, or is `name` with a strength after it. */
export function includesDrugName(listedNames: string[], name: string): boolean {
  const nameKey = buildSearchKey(name);

  return listedNames
    .map(buildSearchKey)
    .some((listedKey) =>
      [listedKey, listedKey.replace(STRENGTH_SUFFIX_PATTERN, '')].includes(nameKey),
    );
}
