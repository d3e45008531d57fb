import { ApiError, type InputError } from '@portal/contract/errors';

export const MAX_IMPORT_ERROR_COUNT = 100;

export interface ImportRow<Item> {
  /** The spreadsheet row number for CSV, or the 1-based index in `items` for JSON. */
  rowNumber: number;
  item: Item;
}

export type UnvalidatedRow = ImportRow<unknown> & { cellErrors: InputError[] };

export interface UnvalidatedTable {
  rows: UnvalidatedRow[];
  ignoredFields: string[];
}

/** Rejects the whole import when `errors` is not empty. */
export function assertNoImportErrors(errors: InputError[]): void {
  const [firstError] = errors;
  if (!firstError) return;

  throw new ApiError(
    'invalid_import',
    `No rows were imported. Row ${firstError.row}, ${firstError.field}: ${firstError.message}`,
    errors.slice(0, MAX_IMPORT_ERROR_COUNT),
  );
}

/** Rejects the import when two rows have the same values in `keyFields`. */
export function assertUniqueRows<Item>(
  rows: ImportRow<Item>[],
  keyFields: (keyof Item & string)[],
): void {
  const rowNumberByKey = new Map<string, number>();
  const errors: InputError[] = [];

  for (const { rowNumber, item } of rows) {
    const key = JSON.stringify(keyFields.map((field) => item[field]));
    const firstRowNumber = rowNumberByKey.get(key);

    if (firstRowNumber === undefined) {
      rowNumberByKey.set(key, rowNumber);
    } else {
      errors.push({
        row: rowNumber,
        field: keyFields.join(', '),
        message: `Duplicate of row ${firstRowNumber}`,
      });
    }
  }
  assertNoImportErrors(errors);
}
