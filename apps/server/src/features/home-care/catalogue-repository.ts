import type {
  CatalogueItem,
  CatalogueItemType,
  CatalogueQuery,
} from '@portal/contract/home-care-catalogue';
import type { Page } from '@portal/contract/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { buildCataloguePreparation, buildNamedTests } from '../../database/home-visit-columns.ts';
import {
  BACK_OFFICE_LANGUAGE,
  buildBilingualSearchText,
  buildLocalizedText,
  type LanguageExpression,
} from '../../database/localized-text.ts';
import { buildSearchCondition } from '../../database/search-condition.ts';
import { fetchSortedPage } from '../../database/sorted-page.ts';
import type { DB } from '../../database/tables.generated.ts';

function selectAvailableItems(
  database: Database,
  type: CatalogueItemType,
  language: LanguageExpression,
): SelectQueryBuilder<DB, 'catalogueItems', CatalogueItem> {
  const preparation = buildCataloguePreparation(
    {
      type: sql`catalogue_items.type`,
      codes: sql`array[catalogue_items.code]`,
      testCodes: sql`catalogue_items.test_codes`,
    },
    language,
  );

  return database
    .selectFrom('catalogueItems')
    .select(['id', 'code', 'price', 'currency'])
    .select(buildLocalizedText('catalogueItems', 'name', language).as('name'))
    .select(buildLocalizedText('catalogueItems', 'description', language).as('description'))
    .select(preparation.as('preparation'))
    .select(buildNamedTests('catalogueItems.testCodes', language).as('tests'))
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
  language: LanguageExpression = BACK_OFFICE_LANGUAGE,
): Promise<CatalogueItem[]> {
  return selectAvailableItems(database, type, language)
    .where(sql<boolean>`code = any (${codes})`)
    .orderBy('searchText')
    .execute();
}
