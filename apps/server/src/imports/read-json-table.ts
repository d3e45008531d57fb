import { ApiError } from '@portal/contract/errors';
import { MAX_IMPORT_ROW_COUNT } from '@portal/contract/import-route';
import { z } from 'zod';
import type { UnvalidatedRow, UnvalidatedTable } from './import-row.ts';

const jsonBodySchema = z.object({ items: z.custom<unknown[]>(Array.isArray) });

function readRow(item: unknown, rowNumber: number): UnvalidatedRow {
  if (!(item instanceof Object)) return { rowNumber, item, cellErrors: [] };

  // A null is an omitted field, as an empty CSV cell is.
  const entries = Object.entries(item).filter(([, value]) => value !== null);
  return { rowNumber, item: Object.fromEntries(entries), cellErrors: [] };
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
