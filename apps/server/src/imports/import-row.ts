import { ApiError, type InputError } from '@portal/contract/errors';
import type { z } from 'zod';

export const MAX_IMPORT_ERROR_COUNT = 100;

// A batch fits PostgreSQL's 65,535 parameters.
const BATCH_ROW_COUNT = 1000;

export type Fields = Record<string, unknown>;

export interface ImportRow<Item> {
  /** The row number that a spreadsheet shows, or the 1-based index in `items` for JSON. */
  rowNumber: number;
  item: Item;
}

export type PartialItem<Item, KeyField extends keyof Item> = Pick<Item, KeyField> & Partial<Item>;

/** A row as it was sent. `completeRows` converts it to an `ImportRow<Item>`. */
export interface PartialRow<Item, KeyField extends keyof Item> extends ImportRow<
  PartialItem<Item, KeyField>
> {
  /** These keep their stored values. Any other field that `item` lacks is cleared. */
  omittedFields: string[];
}

/** A stored record as the item that would publish it. Null is an empty cell. */
export type StoredItem<Item> = { [Field in keyof Item]-?: Item[Field] | null };

export function serializeKey(item: Fields, keyFields: readonly string[]): string {
  return JSON.stringify(keyFields.map((field) => item[field]));
}

export function splitIntoBatches<Row>(rows: Row[], batchSize = BATCH_ROW_COUNT): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / batchSize) }, (_batch, index) =>
    rows.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** `error` must come from a parse with `reportInput`. */
export function listSchemaErrors(
  row: number,
  error: z.ZodError | undefined,
  missingValueMessage = 'The value is missing',
): InputError[] {
  return (error?.issues ?? [])
    .slice(0, MAX_IMPORT_ERROR_COUNT)
    .map(({ code, path, input, message }) => {
      const cell = { row, field: path.join('.') };
      if (input === undefined || input === '')
        return { ...cell, kind: 'missingValue', message: missingValueMessage };

      const isOutOfRange = code === 'too_small' || code === 'too_big';
      return { ...cell, kind: isOutOfRange ? 'outOfRange' : 'invalidValue', message };
    });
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
