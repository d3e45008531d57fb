import type { Language } from '@portal/contract/fields';
import { sql, type RawBuilder } from 'kysely';

/** True when the row's `language` column is `language` or is null, which means every language. */
export function buildLanguageCondition(language: Language): RawBuilder<boolean> {
  return sql`(language is null or language = ${language})`;
}
