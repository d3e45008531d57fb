import type { Language } from '@portal/contract/fields';
import { sql, type RawBuilder } from 'kysely';
import type { QueryValue } from './query-value.ts';

export type LanguageExpression = RawBuilder<Language>;

const TURKISH_COLUMNS = {
  name: 'turkishName',
  description: 'turkishDescription',
  biography: 'turkishBiography',
  preparation: 'turkishPreparation',
  location: 'turkishLocation',
  searchText: 'turkishSearchText',
};

/** The back office reads each text as it published it, whatever the patient's language. */
export const BACK_OFFICE_LANGUAGE: LanguageExpression = sql.lit('en');

export function buildAccountLanguage(userId: QueryValue<string>): LanguageExpression {
  return sql`(select language from users where users.id = ${userId})`;
}

/** Yields the Turkish form of `column` when `language` is Turkish and the row has one. */
export function buildLocalizedText(
  table: string,
  column: keyof typeof TURKISH_COLUMNS,
  language: LanguageExpression,
): RawBuilder<string> {
  const turkishText = sql.id(table, TURKISH_COLUMNS[column]);

  return sql`case
    when ${turkishText} <> '' and ${language} = 'tr' then ${turkishText}
    else ${sql.id(table, column)}
  end`;
}

/** The `unit` of a response, from a joined row of `units`. */
export function buildUnitReference(
  language: LanguageExpression,
): RawBuilder<{ id: string; name: string }> {
  const name = buildLocalizedText('units', 'name', language);
  return sql`json_build_object('id', units.id, 'name', ${name})`;
}

/** For a row with a `unit_id`, in the language of the joined row of `profiles`. */
export function buildJoinedUnitName(): RawBuilder<string> {
  const language = buildAccountLanguage(sql.ref('profiles.ownerUserId'));
  return sql`(select ${buildLocalizedText('units', 'name', language)} from units where units.id = unit_id)`;
}

export function buildBilingualSearchText(table: 'units' | 'catalogueItems'): RawBuilder<string> {
  return sql`concat_ws(' ', ${sql.id(table, 'searchText')}, ${sql.id(table, 'turkishSearchText')})`;
}
