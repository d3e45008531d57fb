import { normalizeSearchText } from '@portal/contract/search-text';
import { sql, type RawBuilder } from 'kysely';

/** True when `column`, written with `normalizeSearchText`, contains every word of `search`. */
export function buildSearchCondition(column: string, search: string): RawBuilder<boolean> {
  const patterns = normalizeSearchText(search)
    .split(' ')
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);

  return sql`${sql.ref(column)} like all (${patterns}::text[])`;
}
