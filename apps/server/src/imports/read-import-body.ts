import { MIMEType } from 'node:util';
import type { InputError } from '@portal/contract/errors';
import { listImportFields, type ImportField } from '@portal/contract/import-fields';
import { IMPORT_MEDIA_TYPES, type ImportRouteDefinition } from '@portal/contract/import-route';
import type { z } from 'zod';
import type { PartialRow } from './import-row.ts';
import type { RawTable } from './raw-table.ts';
import { readJsonTable } from './read-json-table.ts';
import { validateRows } from './validate-rows.ts';

export interface ImportBody<Row> {
  rowCount: number;
  /** Complete only when `errors` is empty. */
  rows: Row[];
  errors: InputError[];
  ignoredFields: string[];
}

async function readTable(
  contentType: string,
  body: Buffer,
  fields: ImportField[],
): Promise<RawTable> {
  const { essence, params } = new MIMEType(contentType);

  // The libraries of these formats load on first use.
  if (essence === IMPORT_MEDIA_TYPES.csv) {
    const { readCsvTable } = await import('./read-csv-table.ts');
    return readCsvTable(body, params.get('charset') ?? 'UTF-8', fields);
  }
  if (essence === IMPORT_MEDIA_TYPES.xlsx) {
    const { readXlsxTable } = await import('./read-xlsx-table.ts');
    return readXlsxTable(body, fields);
  }
  return readJsonTable(body, fields);
}

export async function readImportBody<
  Item extends z.ZodObject,
  KeyField extends keyof z.output<Item> & string,
>(
  route: ImportRouteDefinition<Item, KeyField>,
  contentType: string,
  body: Buffer,
): Promise<ImportBody<PartialRow<z.output<Item>, KeyField>>> {
  const fields = listImportFields(route);
  const table = await readTable(contentType, body, fields);
  const { rows, errors } = validateRows(table, fields, route.itemSchema);

  return {
    rowCount: table.rows.length,
    rows: rows as PartialRow<z.output<Item>, KeyField>[],
    errors,
    ignoredFields: table.ignoredFields,
  };
}
