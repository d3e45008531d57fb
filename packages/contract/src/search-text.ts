export const MAX_SEARCH_LENGTH = 100;

/**
 * Removes letter case, diacritics, curly apostrophes and repeated whitespace. All four Turkish
 * forms of the letter i become `i`, which neither `toLowerCase` nor SQL `ILIKE` does.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the distinct normalized words of `text`, without punctuation. */
export function splitSearchWords(text: string): string[] {
  return [...new Set(normalizeSearchText(text).match(/[a-z\d]+/g))];
}
