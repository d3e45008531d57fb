import type {
  CatalogueItem,
  CatalogueItemType,
  CatalogueQuery,
} from '@portal/contract/home-care-catalogue';
import type { Page } from '@portal/contract/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import { fetchSearchPage } from '../../database/search-page.ts';
import type { DB } from '../../database/tables.generated.ts';

const packageTests = sql<CatalogueItem['tests']>`(
  select coalesce(
    json_agg(json_build_object('code', tests.code, 'name', tests.name) order by tests.search_text),
    '[]'
  )
  from catalogue_items as tests
  where tests.type = 'labTest' and tests.code = any (catalogue_items.test_codes)
)`;

function selectAvailableItems(
  database: Database,
  type: CatalogueItemType,
): SelectQueryBuilder<DB, 'catalogueItems', CatalogueItem & { searchText: string }> {
  return database
    .selectFrom('catalogueItems')
    .select(['id', 'code', 'name', 'description', 'price', 'currency', 'searchText'])
    .select(packageTests.as('tests'))
    .where('type', '=', type)
    .where('available', '=', true);
}

export function listCatalogueItems(
  database: Database,
  query: CatalogueQuery,
): Promise<Page<CatalogueItem>> {
  return fetchSearchPage(selectAvailableItems(database, query.type), 'catalogueItems', query);
}

export function findAvailableItems(
  database: Database,
  type: CatalogueItemType,
  codes: string[],
): Promise<CatalogueItem[]> {
  return selectAvailableItems(database, type)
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
