import type { Language } from '@portal/contract/fields';
import { splitSearchWords } from '@portal/contract/search-text';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { buildSearchTerms, type StemmedWord } from './search-terms.ts';

const DICTIONARIES: Record<Language, string> = { en: 'english_stem', tr: 'turkish_stem' };

async function stemWords(
  database: Database,
  words: string[],
  language: Language,
): Promise<StemmedWord[]> {
  const { rows } = await sql<StemmedWord>`
    select word, (ts_lexize(${DICTIONARIES[language]}::regdictionary, word))[1] as stem
    from unnest(${words}::text[]) as word
  `.execute(database);
  return rows;
}

/**
 * Returns an expression for the rank of a row of `articles`, which is 0 when nothing matches.
 * The substring conditions find what has no term: a part of a word, a stop word or a symbol.
 */
export async function prepareSearchRank(
  database: Database,
  search: string,
  language: Language,
): Promise<RawBuilder<number>> {
  const words = await stemWords(database, splitSearchWords(search), language);
  const terms = JSON.stringify(buildSearchTerms(words, language));

  return sql`(
    select coalesce(sum(weight), 0)::integer
      + (${buildSearchCondition('titleSearchText', search)})::integer
      + (${buildSearchCondition('searchText', search)})::integer
    from jsonb_to_recordset(${terms}) as terms (query tsquery, weight integer)
    where search_vector @@ query
  )`;
}
