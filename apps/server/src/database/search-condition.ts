import { normalizeSearchText } from '@portal/contract/search-text';
import { sql, type RawBuilder } from 'kysely';

/**
 * True when `text` contains every word of `search`. `text` is a column name or an expression,
 * written with `normalizeSearchText`.
 */
export function buildSearchCondition(
  text: string | RawBuilder<string>,
  search: string,
): RawBuilder<boolean> {
  const patterns = normalizeSearchText(search)
    .split(' ')
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);

  return sql`${typeof text === 'string' ? sql.ref(text) : text} like all (${patterns}::text[])`;
}
