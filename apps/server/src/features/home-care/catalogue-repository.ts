import type {
  CatalogueItem,
  CatalogueItemType,
  CatalogueQuery,
} from '@portal/contract/home-care-catalogue';
import type { Page } from '@portal/contract/pagination';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { buildCataloguePreparation } from '../../database/home-visit-columns.ts';
import {
  BACK_OFFICE_LANGUAGE,
  buildBilingualSearchText,
  buildLocalizedText,
  type LanguageExpression,
} from '../../database/localized-text.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { fetchSortedPage } from '../../database/sorted-page.ts';
import type { DB } from '../../database/tables.generated.ts';

function buildPackageTests(language: LanguageExpression): RawBuilder<CatalogueItem['tests']> {
  return sql`(
    select coalesce(json_agg(
      json_build_object('code', tests.code, 'name', ${buildLocalizedText('tests', 'name', language)})
      order by ${buildLocalizedText('tests', 'searchText', language)}
    ), '[]')
    from catalogue_items as tests
    where tests.type = 'labTest' and tests.code = any (catalogue_items.test_codes)
  )`;
}

function selectAvailableItems(
  database: Database,
  type: CatalogueItemType,
  language: LanguageExpression,
): SelectQueryBuilder<DB, 'catalogueItems', CatalogueItem> {
  const preparation = buildCataloguePreparation(
    sql`catalogue_items.type`,
    sql`array[catalogue_items.code]`,
    language,
  );

  return database
    .selectFrom('catalogueItems')
    .select(['id', 'code', 'price', 'currency'])
    .select(buildLocalizedText('catalogueItems', 'name', language).as('name'))
    .select(buildLocalizedText('catalogueItems', 'description', language).as('description'))
    .select(preparation.as('preparation'))
    .select(buildPackageTests(language).as('tests'))
    .where('type', '=', type)
    .where('available', '=', true);
}

export function listCatalogueItems(
  database: Database,
  language: LanguageExpression,
  { type, search, ...pageQuery }: CatalogueQuery,
): Promise<Page<CatalogueItem>> {
  let query = selectAvailableItems(database, type, language);
  if (search)
    query = query.where(buildSearchCondition(buildBilingualSearchText('catalogueItems'), search));

  const sortText = buildLocalizedText('catalogueItems', 'searchText', language);
  return fetchSortedPage(query, 'catalogueItems', pageQuery, sortText);
}

export function findAvailableItems(
  database: Database,
  type: CatalogueItemType,
  codes: string[],
): Promise<CatalogueItem[]> {
  return selectAvailableItems(database, type, BACK_OFFICE_LANGUAGE)
    .where(sql<boolean>`code = any (${codes})`)
    .orderBy('searchText')
    .execute();
}

export function listAllLabTests(
  database: Database,
): Promise<{ code: string; currency: string; available: boolean }[]> {
  return database
    .selectFrom('catalogueItems')
    .select(['code', 'currency', 'available'])
    .where('type', '=', 'labTest')
    .execute();
}
