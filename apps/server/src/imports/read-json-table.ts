import { ApiError } from '@portal/contract/errors';
import type { ImportField } from '@portal/contract/import-fields';
import { z } from 'zod';
import { parseJson } from '../http/parse-json.ts';
import { assertRowCount, MAX_COLUMN_COUNT, type RawRow, type RawTable } from './raw-table.ts';

const jsonBodySchema = z.object({ items: z.custom<unknown[]>(Array.isArray) });

/** Reads `null` as an empty cell. */
export function readJsonTable(bytes: Buffer, fields: ImportField[]): RawTable {
  const items = jsonBodySchema.safeParse(parseJson(bytes)).data?.items;
  if (!items) throw new ApiError('invalid_import', 'Expected {"items": [...]}');
  assertRowCount(items.length);

  const fieldNames = new Set(fields.map(({ field }) => field));
  const ignoredFields = new Set<string>();

  function readRow(item: unknown, rowNumber: number): RawRow {
    const values: RawRow['values'] = {};
    if (typeof item !== 'object' || item === null || Array.isArray(item)) {
      return { rowNumber, values, shapeError: 'Expected an object' };
    }

    for (const [key, value] of Object.entries(item)) {
      if (fieldNames.has(key)) values[key] = value ?? '';
      else if (ignoredFields.size < MAX_COLUMN_COUNT) ignoredFields.add(key);
    }
    return { rowNumber, values };
  }

  const rows = items.map((item, index) => readRow(item, index + 1));
  return { format: 'json', rows, ignoredFields: [...ignoredFields] };
}
