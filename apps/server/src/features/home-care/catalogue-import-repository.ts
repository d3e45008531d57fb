import type {
  CatalogueImport,
  LabPackageImport,
  ServiceImport,
} from '@portal/contract/home-care-catalogue';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/tables.generated.ts';
import type { StoredItem } from '../../imports/import-row.ts';
import { matchCodes } from '../../imports/reference-repository.ts';

export type CatalogueCollection = 'tests' | 'packages' | 'services';

export function buildCatalogueKey(collection: CatalogueCollection, code: string): string {
  return `${collection}:${code}`;
}

function selectStoredItems(
  database: Database,
  collection: CatalogueCollection,
  keys: { code: string }[],
): SelectQueryBuilder<DB, 'catalogueItems', StoredItem<CatalogueImport>> {
  const importKeys = keys.map(({ code }) => buildCatalogueKey(collection, code));

  return database
    .selectFrom('catalogueItems')
    .select(['code', 'name', 'description', 'currency', 'available'])
    .select(['turkishName', 'turkishDescription', 'preparation', 'turkishPreparation'])
    .select(sql<string>`round(price / 100.0, 2)::text`.as('price'))
    .where(matchCodes('importKey', importKeys));
}

export function listStoredLabTests(
  database: Database,
  keys: { code: string }[],
): Promise<StoredItem<CatalogueImport>[]> {
  return selectStoredItems(database, 'tests', keys).execute();
}

export function listStoredLabPackages(
  database: Database,
  keys: { code: string }[],
): Promise<StoredItem<LabPackageImport>[]> {
  return selectStoredItems(database, 'packages', keys).select('testCodes').execute();
}

export function listStoredServices(
  database: Database,
  keys: { code: string }[],
): Promise<StoredItem<ServiceImport>[]> {
  return selectStoredItems(database, 'services', keys)
    .select('type')
    .$narrowType<Pick<ServiceImport, 'type'>>()
    .execute();
}
