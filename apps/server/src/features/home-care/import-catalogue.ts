import type {
  CatalogueImport,
  CatalogueItemType,
  LabPackageImport,
  ServiceImport,
} from '@portal/contract/home-care-catalogue';
import { convertToMinorUnits } from '@portal/contract/money';
import { routes } from '@portal/contract/route-table';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { Transaction } from '../../database/database.ts';
import { assertKnownTests } from '../../imports/assert-known-tests.ts';
import { completeRows } from '../../imports/complete-rows.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { assertNoImportErrors, type ImportRow, type PartialRow } from '../../imports/import-row.ts';
import { listAllLabTests } from '../../imports/lab-test-repository.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import {
  buildCatalogueKey,
  listStoredLabPackages,
  listStoredLabTests,
  listStoredServices,
  type CatalogueCollection,
} from './catalogue-import-repository.ts';

async function upsertCatalogueItems(
  transaction: Transaction,
  collection: CatalogueCollection,
  items: (CatalogueImport & { type: CatalogueItemType; testCodes?: string[] })[],
): Promise<void> {
  const tableRows = items.map((item) => ({
    importKey: buildCatalogueKey(collection, item.code),
    type: item.type,
    code: item.code,
    name: item.name,
    description: item.description ?? '',
    searchText: normalizeSearchText(`${item.name} ${item.code}`),
    turkishName: item.turkishName ?? null,
    turkishDescription: item.turkishDescription || null,
    preparation: item.preparation ?? '',
    turkishPreparation: item.turkishPreparation || null,
    turkishSearchText: item.turkishName ? normalizeSearchText(item.turkishName) : null,
    testCodes: item.testCodes ?? [],
    price: convertToMinorUnits(item.price),
    currency: item.currency,
    available: item.available ?? true,
  }));
  await upsertRows(transaction, 'catalogueItems', 'importKey', tableRows);
}

/** A custom package adds the prices of any tests, so all available tests need the same currency. */
async function assertSingleTestCurrency(
  transaction: Transaction,
  rows: ImportRow<CatalogueImport>[],
): Promise<void> {
  const availableRows = rows.filter(({ item }) => item.available !== false);
  const importedCodes = new Set(rows.map(({ item }) => item.code));
  const otherTest = (await listAllLabTests(transaction)).find(
    ({ code, available }) => available && !importedCodes.has(code),
  );
  const expectedCurrency = otherTest?.currency ?? availableRows[0]?.item.currency;

  assertNoImportErrors(
    availableRows
      .filter(({ item }) => item.currency !== expectedCurrency)
      .map(({ rowNumber }) => ({
        row: rowNumber,
        field: 'currency',
        message: `Expected ${expectedCurrency}, the currency of the other available lab tests`,
      })),
  );
}

export async function importLabTests(
  { transaction }: ImportContext,
  partialRows: PartialRow<CatalogueImport, 'code'>[],
): Promise<void> {
  const rows = await completeRows(
    transaction,
    'catalogueItems',
    routes.importLabTests,
    partialRows,
    listStoredLabTests,
  );
  const tests = rows.map(({ item }) => ({ ...item, type: 'labTest' as const }));

  await upsertCatalogueItems(transaction, 'tests', tests);
  await assertSingleTestCurrency(transaction, rows);
}

export async function importLabPackages(
  { transaction }: ImportContext,
  partialRows: PartialRow<LabPackageImport, 'code'>[],
): Promise<void> {
  const rows = await completeRows(
    transaction,
    'catalogueItems',
    routes.importLabPackages,
    partialRows,
    listStoredLabPackages,
  );

  await assertKnownTests(transaction, rows);

  const packages = rows.map(({ item }) => ({ ...item, type: 'labPackage' as const }));
  await upsertCatalogueItems(transaction, 'packages', packages);
}

export async function importServices(
  { transaction }: ImportContext,
  partialRows: PartialRow<ServiceImport, 'code'>[],
): Promise<void> {
  const rows = await completeRows(
    transaction,
    'catalogueItems',
    routes.importHomeCareServices,
    partialRows,
    listStoredServices,
  );

  const services = rows.map(({ item }) => item);
  await upsertCatalogueItems(transaction, 'services', services);
}
