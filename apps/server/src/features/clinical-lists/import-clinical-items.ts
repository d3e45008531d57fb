import { randomUUID } from 'node:crypto';
import type { ClinicalImport } from '@portal/contract/clinical-imports';
import type { ClinicalKind } from '@portal/contract/clinical-status';
import { routes } from '@portal/contract/route-table';
import { completeRows } from '../../imports/complete-rows.ts';
import type { CollectionHandlers } from '../../imports/import-collection.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import {
  assertNoImportErrors,
  splitIntoBatches,
  type ImportRow,
  type PartialRow,
} from '../../imports/import-row.ts';
import { ImportTimeConverter } from '../../imports/import-time-converter.ts';
import { PATIENT_REFERENCE } from '../../imports/references.ts';
import { resolveReferences } from '../../imports/resolve-references.ts';
import { applyItemChanges } from './apply-item-changes.ts';
import {
  findItemIdsByCode,
  listStoredItems,
  upsertHospitalItems,
  type HospitalItem,
} from './hospital-item-repository.ts';

type ItemRow = PartialRow<ClinicalImport, 'code'>;

const IMPORT_ROUTE_BY_KIND = {
  medication: routes.importMedications,
  allergy: routes.importAllergies,
  condition: routes.importConditions,
  immunization: routes.importImmunizations,
};

async function convertToItems(
  { transaction, configuration }: ImportContext,
  kind: ClinicalKind,
  rows: ImportRow<ClinicalImport>[],
): Promise<HospitalItem[]> {
  const resolvedRows = await resolveReferences(transaction, rows, PATIENT_REFERENCE);
  const converter = new ImportTimeConverter(configuration.TIME_ZONE);
  const items: HospitalItem[] = [];

  for (const batch of splitIntoBatches(resolvedRows)) {
    const codes = batch.map(({ item }) => item.code);
    const idByCode = await findItemIdsByCode(transaction, kind, codes);

    for (const { rowNumber: row, item } of batch) {
      items.push({
        ...item,
        kind,
        id: idByCode.get(item.code) ?? randomUUID(),
        releaseAt: converter.convertDateTime(item.releaseAt, { row, field: 'releaseAt' }),
        selfOnly: item.selfOnly ?? false,
      });
    }
  }
  assertNoImportErrors(converter.errors);

  return items;
}

async function importItems(
  context: ImportContext,
  kind: ClinicalKind,
  partialRows: ItemRow[],
): Promise<void> {
  const { transaction, clock } = context;
  const rows = await completeRows<ClinicalImport, 'code'>(
    transaction,
    'clinicalItems',
    IMPORT_ROUTE_BY_KIND[kind],
    partialRows,
    (database, keys) => listStoredItems(database, kind, keys),
  );

  for (const items of splitIntoBatches(await convertToItems(context, kind, rows))) {
    const itemIds = items.map(({ id }) => id);
    await applyItemChanges(context, itemIds, () =>
      upsertHospitalItems(transaction, items, clock.now()),
    );
  }
}

export function createCollectionHandlers(kind: ClinicalKind): CollectionHandlers<ItemRow> {
  return {
    importRows: (context, rows) => importItems(context, kind, rows),
    listStoredItems: (database, keys) => listStoredItems(database, kind, keys),
  };
}
