// Expressions over the home care tables that several features and the notifications read.
import type { NamedTest } from '@portal/contract/home-care-catalogue';
import type { Arrival } from '@portal/contract/home-care-schedule';
import { sql, type RawBuilder } from 'kysely';
import { buildLocalizedText, type LanguageExpression } from './localized-text.ts';

export const HOME_VISIT_ARRIVAL = sql<Arrival | null>`case
  when arrival_starts_at is not null
  then json_build_object('startsAt', arrival_starts_at, 'endsAt', arrival_ends_at)
end`;

/** The SQL form of `getVisitDate`. */
export const HOME_VISIT_DATE = sql<string>`coalesce(arrival_starts_at::date, preferred_date)`;

/** The lab tests whose codes are in the array column `codesColumn`, by name. */
export function buildNamedTests(
  codesColumn: string,
  language: LanguageExpression,
): RawBuilder<NamedTest[]> {
  return sql`(
    select coalesce(json_agg(
      json_build_object('code', tests.code, 'name', ${buildLocalizedText('tests', 'name', language)})
      order by ${buildLocalizedText('tests', 'searchText', language)}
    ), '[]')
    from catalogue_items as tests
    where tests.type = 'labTest' and tests.code = any (${sql.ref(codesColumn)})
  )`;
}

/** The distinct instructions of the catalogue items of `type` with `codes`, and of the tests with `testCodes`. */
export function buildCataloguePreparation(
  { type, codes, testCodes }: Record<'type' | 'codes' | 'testCodes', RawBuilder<unknown>>,
  language: LanguageExpression,
): RawBuilder<string> {
  return sql`array_to_string(array(
    select distinct nullif(${buildLocalizedText('parts', 'preparation', language)}, '')
    from catalogue_items as parts
    where (parts.type = ${type} and parts.code = any (${codes}))
      or (parts.type = 'labTest' and parts.code = any (${testCodes}))
    order by 1
  ), chr(10))`;
}

/** Unlike the prices, it is not copied, so a corrected instruction reaches an existing request. */
export function buildRequestPreparation(language: LanguageExpression): RawBuilder<string> {
  const type = sql`(case
    when home_care_requests.type in ('customPackage', 'formUpload') then 'labTest'
    else home_care_requests.type::text
  end)::catalogue_item_type`;
  const codes = sql`array(
    select item ->> 'code' from jsonb_array_elements(home_care_requests.items) as item
  )`;
  // The tests that were ordered, because the hospital can change those of a package.
  const testCodes = sql`array(
    select jsonb_path_query(home_care_requests.items, '$[*].tests[*]') ->> 'code'
  )`;

  return sql`concat_ws(
    chr(10),
    nullif(${buildCataloguePreparation({ type, codes, testCodes }, language)}, ''),
    nullif(home_care_requests.quoted_preparation, '')
  )`;
}
