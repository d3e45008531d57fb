import { ApiError } from '@portal/contract/errors';
import { MAX_IMPORT_ROW_COUNT } from '@portal/contract/import-route';
import { z } from 'zod';
import type { UnvalidatedRow, UnvalidatedTable } from './import-row.ts';

/** The JSON parser substitutes this character for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const jsonBodySchema = z.object({ items: z.custom<unknown[]>(Array.isArray) });

function readRow(item: unknown, rowNumber: number): UnvalidatedRow {
  if (!(item instanceof Object)) return { rowNumber, item, cellErrors: [] };

  // A null is an omitted field, as an empty CSV cell is.
  const entries = Object.entries(item).filter(([, value]) => value !== null);
  const cellErrors = entries
    .filter(([, value]) => typeof value === 'string' && value.includes(REPLACEMENT_CHARACTER))
    .map(([field]) => ({
      row: rowNumber,
      field,
      message: 'The value is not UTF-8 text; encode the JSON as UTF-8',
    }));

  return { rowNumber, item: Object.fromEntries(entries), cellErrors };
}

export function readJsonTable(body: unknown, itemSchema: z.ZodObject): UnvalidatedTable {
  const items = jsonBodySchema.safeParse(body).data?.items;
  if (!items) {
    throw new ApiError(
      'invalid_import',
      'Expected {"items": [...]} as application/json, or a table as text/csv',
    );
  }

  const keys = new Set(items.flatMap((item) => (item instanceof Object ? Object.keys(item) : [])));
  return {
    rows: items.slice(0, MAX_IMPORT_ROW_COUNT + 1).map((item, index) => readRow(item, index + 1)),
    ignoredFields: [...keys].filter((key) => !Object.hasOwn(itemSchema.shape, key)),
  };
}
