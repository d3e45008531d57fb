import type { Language } from '@portal/contract/fields';
import { normalizeSearchText } from '@portal/contract/search-text';

export interface StemmedWord {
  word: string;
  /** Null for a stop word of PostgreSQL's dictionary. */
  stem: string | null;
}

/** An article's rank is the sum of `weight` over the terms whose `tsquery` it matches. */
interface SearchTerm {
  query: string;
  weight: number;
}

const WEIGHTS = { stemInTitle: 3, stem: 2, exactWord: 1 };

const MIN_STEM_LENGTH = 2;
const MIN_PREFIX_LENGTH = 3;
const TURKISH_INFINITIVE_PATTERN = /(?<=.{3})m[ae]k$/;

/** Question words that the dictionaries keep, and Turkish stop words without their diacritics. */
const STOP_WORDS: Record<Language, string[]> = {
  en: ['could', 'many', 'much', 'would'],
  tr: [
    ...['bir', 'cok', 'hangi', 'icin', 'kac', 'kadar'],
    ...['midir', 'miyim', 'muyum', 'nasil', 'nedir', 'nelerdir', 'nicin'],
  ],
};

/** The Turkish dictionary cuts `günde` to `g`, keeps an infinitive's suffix and adds diacritics. */
function correctStem(word: string, stem: string, language: Language): string {
  if (stem.length < MIN_STEM_LENGTH) return word;
  if (language !== 'tr') return stem;

  return normalizeSearchText(stem).replace(TURKISH_INFINITIVE_PATTERN, '');
}

/** Each `word` must have only letters and digits, so that it cannot contain a `tsquery` operator. */
export function buildSearchTerms(words: StemmedWord[], language: Language): SearchTerm[] {
  return words.flatMap(({ word, stem }) => {
    if (stem === null || STOP_WORDS[language].includes(word)) return [];

    const lexeme = correctStem(word, stem, language);
    const prefixLabel = lexeme.length >= MIN_PREFIX_LENGTH ? '*' : '';
    return [
      { query: `${lexeme}:${prefixLabel}A`, weight: WEIGHTS.stemInTitle },
      { query: `${lexeme}:${prefixLabel}AD`, weight: WEIGHTS.stem },
      { query: word, weight: WEIGHTS.exactWord },
    ];
  });
}
