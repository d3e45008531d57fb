import { normalizeSearchText } from '@portal/contract/search-text';
import { sql, type RawBuilder } from 'kysely';
import { findLanguageCode } from './language-codes.ts';

/** Inside a unit's or a language's name, `Ali` would match Italian and `Urology` Neurology. */
function buildWordCondition(word: string): RawBuilder<boolean> {
  const unitWords = sql`concat(' ', search_text, ' ', turkish_search_text)`;

  return sql`(
    strpos(doctors.search_text, ${word}) > 0
    or doctors.unit_id in (select id from units where strpos(${unitWords}, ${` ${word}`}) > 0)
    or ${findLanguageCode(word) ?? null} = any (doctors.languages)
  )`;
}

/** True when each word is in the doctor's name or title, starts a word of the unit, or is a language. */
export function buildDoctorSearchCondition(search: string): RawBuilder<boolean> {
  const words = normalizeSearchText(search.replace(/[.,]/g, ' ')).split(' ');

  return sql`(${sql.join(words.map(buildWordCondition), sql` and `)})`;
}

/** True for a doctor of any unit that shares its `name` with a unit shown as `videoUnitName`. */
export function buildVideoUnitCondition(videoUnitName: string): RawBuilder<boolean> {
  return sql`doctors.unit_id in (
    select id from units where search_text in (
      select search_text from units
      where ${normalizeSearchText(videoUnitName)} in (search_text, turkish_search_text)
    )
  )`;
}
