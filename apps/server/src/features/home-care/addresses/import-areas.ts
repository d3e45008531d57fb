import type { InputError } from '@portal/contract/errors';
import type { AreaImport } from '@portal/contract/home-care-areas';
import { routes } from '@portal/contract/route-table';
import { completeRows } from '../../../imports/complete-rows.ts';
import type { ImportContext } from '../../../imports/import-context.ts';
import {
  assertNoImportErrors,
  type ImportRow,
  type PartialRow,
} from '../../../imports/import-row.ts';
import { upsertRows } from '../../../imports/upsert-rows.ts';
import { buildAreaKey, listStoredAreas } from './area-repository.ts';

/** `completeRows` finds only the duplicates that have the same spelling. */
function assertDistinctAreas(rows: ImportRow<AreaImport>[]): void {
  const errors: InputError[] = [];
  const rowNumberByKey = new Map<string, number>();

  for (const { rowNumber: row, item } of rows) {
    const key = buildAreaKey(item);
    const firstRow = rowNumberByKey.get(key);

    if (firstRow === undefined) rowNumberByKey.set(key, row);
    else
      errors.push({
        row,
        field: 'city, district',
        kind: 'duplicate',
        message: `Duplicate of row ${firstRow}`,
      });
  }
  assertNoImportErrors(errors);
}

export async function importAreas(
  { transaction }: ImportContext,
  partialRows: PartialRow<AreaImport, 'city' | 'district'>[],
): Promise<void> {
  const rows = await completeRows(
    transaction,
    'homeCareAreas',
    routes.importHomeCareAreas,
    partialRows,
    listStoredAreas,
  );
  assertDistinctAreas(rows);

  const areas = rows.map(({ item: { city, district, withdrawn = false } }) => ({
    importKey: buildAreaKey({ city, district }),
    city,
    district,
    withdrawn,
  }));
  await upsertRows(transaction, 'homeCareAreas', 'importKey', areas);
}
