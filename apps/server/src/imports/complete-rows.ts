import type { InputError } from '@portal/contract/errors';
import type { z } from 'zod';
import type { Transaction } from '../database/database.ts';
import type { DB } from '../database/tables.generated.ts';
import {
  assertNoImportErrors,
  listSchemaErrors,
  MAX_IMPORT_ERROR_COUNT,
  serializeKey,
  splitIntoBatches,
  type Fields,
  type ImportRow,
  type PartialItem,
  type PartialRow,
  type StoredItem,
} from './import-row.ts';
import { lockImportedRecords } from './lock-imported-records.ts';

/** The part of an `ImportRouteDefinition` that describes its records. */
interface Collection<Item, KeyField> {
  itemSchema: z.ZodType<Item>;
  keyFields: readonly KeyField[];
}

const NEW_RECORD_MESSAGE = 'The column or key is missing, and a new record requires it';

function assertUniqueKeys(rows: ImportRow<Fields>[], keyFields: readonly string[]): void {
  const rowNumberByKey = new Map<string, number>();
  const errors: InputError[] = [];

  for (const { rowNumber: row, item } of rows) {
    const key = serializeKey(item, keyFields);
    const firstRowNumber = rowNumberByKey.get(key);

    if (firstRowNumber === undefined) rowNumberByKey.set(key, row);
    else
      errors.push({
        row,
        field: keyFields.join(', '),
        kind: 'duplicate',
        message: `Duplicate of row ${firstRowNumber}`,
      });
  }
  assertNoImportErrors(errors);
}

function mergeItem(item: Fields, omittedFields: string[], storedItem: Fields = {}): Fields {
  const mergedItem = { ...item };
  for (const field of omittedFields) mergedItem[field] = storedItem[field] ?? undefined;

  return mergedItem;
}

/**
 * Gives each omitted field its stored value, or its default in a new record, so that the caller
 * derives and writes every column from whole items. `listStoredItems` receives one batch at a time.
 * A repeated key or an incomplete new record rejects the import.
 */
export async function completeRows<Item extends Fields, KeyField extends keyof Item & string>(
  transaction: Transaction,
  table: keyof DB,
  { itemSchema, keyFields }: Collection<Item, KeyField>,
  partialRows: PartialRow<NoInfer<Item>, NoInfer<KeyField>>[],
  listStoredItems: (
    transaction: Transaction,
    items: PartialItem<NoInfer<Item>, NoInfer<KeyField>>[],
  ) => Promise<StoredItem<NoInfer<Item>>[]>,
): Promise<ImportRow<Item>[]> {
  assertUniqueKeys(partialRows, keyFields);

  // Otherwise a value that is read here could overwrite the change of a concurrent import.
  const sentItems = partialRows.map(({ item }) => item);
  await lockImportedRecords(transaction, table, sentItems);

  const rows: ImportRow<Item>[] = [];
  const errors: InputError[] = [];

  for (const batch of splitIntoBatches(partialRows)) {
    const partialItems = batch.filter((row) => row.omittedFields.length > 0).map((row) => row.item);
    const storedItems =
      partialItems.length > 0 ? await listStoredItems(transaction, partialItems) : [];
    const storedItemByKey = new Map(
      storedItems.map((item) => [serializeKey(item, keyFields), item]),
    );

    for (const { rowNumber, item, omittedFields } of batch) {
      if (omittedFields.length === 0) {
        rows.push({ rowNumber, item: item as Item });
        continue;
      }

      const storedItem = storedItemByKey.get(serializeKey(item, keyFields));
      const result = itemSchema.safeParse(mergeItem(item, omittedFields, storedItem), {
        reportInput: true,
      });

      if (result.success) rows.push({ rowNumber, item: result.data });
      else errors.push(...listSchemaErrors(rowNumber, result.error, NEW_RECORD_MESSAGE));
    }
    if (errors.length >= MAX_IMPORT_ERROR_COUNT) break;
  }
  assertNoImportErrors(errors);

  return rows;
}
