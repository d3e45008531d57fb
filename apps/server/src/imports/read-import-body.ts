import { ApiError, type InputError } from '@portal/contract/errors';
import { MAX_IMPORT_ROW_COUNT } from '@portal/contract/import-route';
import type { z } from 'zod';
import { assertNoImportErrors, MAX_IMPORT_ERROR_COUNT, type ImportRow } from './import-row.ts';
import { readCsvTable } from './read-csv-table.ts';
import { readJsonTable } from './read-json-table.ts';

function describeMissingValue({ input }: { input: unknown }): string | undefined {
  return input === undefined || input === '' ? 'The value is missing' : undefined;
}

/** `body` is the bytes of a CSV file or a parsed JSON value. */
export function readImportBody<Schema extends z.ZodObject>(
  body: unknown,
  itemSchema: Schema,
): { rows: ImportRow<z.output<Schema>>[]; ignoredFields: string[] } {
  const table = Buffer.isBuffer(body)
    ? readCsvTable(body, itemSchema)
    : readJsonTable(body, itemSchema);
  if (table.rows.length > MAX_IMPORT_ROW_COUNT) {
    throw new ApiError('payload_too_large', `The import exceeds ${MAX_IMPORT_ROW_COUNT} rows`);
  }

  const rows: ImportRow<z.output<Schema>>[] = [];
  const errors: InputError[] = [];

  for (const { rowNumber, item, cellErrors } of table.rows) {
    const result = itemSchema.safeParse(item, { error: describeMissingValue });
    if (result.success) rows.push({ rowNumber, item: result.data });

    const schemaErrors = (result.error?.issues ?? [])
      .map((issue) => ({ row: rowNumber, field: issue.path.join('.'), message: issue.message }))
      .filter(({ field }) => !cellErrors.some((cellError) => cellError.field === field));

    errors.push(...cellErrors, ...schemaErrors.slice(0, MAX_IMPORT_ERROR_COUNT));
    if (errors.length >= MAX_IMPORT_ERROR_COUNT) break;
  }
  assertNoImportErrors(errors);

  return { rows, ignoredFields: table.ignoredFields };
}
