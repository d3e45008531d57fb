import { ApiError, type InputError } from '@portal/contract/errors';
import { MAX_IMPORT_ROW_COUNT } from '@portal/contract/import-route';
import { z } from 'zod';
import { CellError } from './cell-error.ts';
import { listImportFields, type ImportField } from './import-fields.ts';
import type { UnvalidatedRow, UnvalidatedTable } from './import-row.ts';
import { parseCell } from './parse-cell.ts';

const jsonBodySchema = z.object({ items: z.custom<unknown[]>(Array.isArray) });

/** Reads `null` as an omitted field, and a string as the CSV cell with that text. */
function readRow(input: unknown, rowNumber: number, fields: ImportField[]): UnvalidatedRow {
  if (!(input instanceof Object)) return { rowNumber, item: input, cellErrors: [] };

  const item: Record<string, unknown> = {};
  const cellErrors: InputError[] = [];

  for (const { field, isRequired, schema } of fields) {
    const value = (input as Record<string, unknown>)[field];
    if (value === undefined || value === null) continue;
    if (!isRequired && typeof value === 'string' && value.trim() === '') continue;

    try {
      item[field] = typeof value === 'string' ? parseCell(value.trim(), schema) : value;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      cellErrors.push({ row: rowNumber, field, message: error.message });
    }
  }
  return { rowNumber, item, cellErrors };
}

export function readJsonTable(body: unknown, itemSchema: z.ZodObject): UnvalidatedTable {
  const items = jsonBodySchema.safeParse(body).data?.items;
  if (!items) {
    throw new ApiError(
      'invalid_import',
      'Expected {"items": [...]} as application/json, or a table as text/csv',
    );
  }

  const fields = listImportFields(itemSchema);
  const keys = new Set(items.flatMap((item) => (item instanceof Object ? Object.keys(item) : [])));
  return {
    rows: items
      .slice(0, MAX_IMPORT_ROW_COUNT + 1)
      .map((item, index) => readRow(item, index + 1, fields)),
    ignoredFields: [...keys].filter((key) => !Object.hasOwn(itemSchema.shape, key)),
  };
}
