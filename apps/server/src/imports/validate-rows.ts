import type { InputError } from '@portal/contract/errors';
import type { ImportField } from '@portal/contract/import-fields';
import { z } from 'zod';
import { CellError } from './cell-error.ts';
import { listSchemaErrors, MAX_IMPORT_ERROR_COUNT, type PartialRow } from './import-row.ts';
import { parseCell, type CellOptions } from './parse-cell.ts';
import { findDateOrder } from './parse-date-cell.ts';
import { removeTimeSuffix } from './parse-date-time-cell.ts';
import { MAX_CELL_LENGTH, type RawRow, type RawTable } from './raw-table.ts';

const MAX_MESSAGE_LENGTH = 300;

type Column = ImportField & CellOptions;
type Item = Record<string, unknown>;

function isParsableText(value: unknown): value is string {
  return typeof value === 'string' && value.length <= MAX_CELL_LENGTH;
}

function buildColumn(importField: ImportField, { format, rows }: RawTable): Column {
  const { field, schema } = importField;
  const hasDates = ['date', 'date-time', 'partial-date'].includes(schema.format ?? '');
  const dateCells = hasDates ? rows.map(({ values }) => values[field]) : [];

  return {
    ...importField,
    hasUntypedCells: format === 'csv',
    dateOrder: findDateOrder(dateCells.filter(isParsableText).map(removeTimeSuffix)),
    // Living patients were born in both 1926 and 2026.
    requiresFullYear: field === 'birthDate',
  };
}

/** Leaves an empty optional field out of `input`, so that the schema gives it its default. */
function parseCells(
  { rowNumber, values }: RawRow,
  columns: Column[],
): { input: Item; cellErrors: InputError[] } {
  const input: Item = {};
  const cellErrors: InputError[] = [];

  for (const column of columns) {
    const rawValue = values[column.field];
    const value = typeof rawValue === 'string' ? rawValue.trim() : rawValue;
    if (value === undefined || (value === '' && !column.isRequired)) continue;

    try {
      input[column.field] = typeof value === 'string' ? parseCell(value, column) : value;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      cellErrors.push({
        row: rowNumber,
        field: column.field,
        kind: error.kind,
        message: error.message,
      });
    }
  }
  return { input, cellErrors };
}

/** An unknown column beside an omitted required one may be its misspelling, with new values. */
function listOmissionErrors(
  row: number,
  omittedColumns: Column[],
  ignoredFields: string[],
): InputError[] {
  return omittedColumns.flatMap(({ field, isKey, isRequired }) => {
    if (isKey) return { row, field, kind: 'missingValue', message: 'The value is missing' };
    if (!isRequired || ignoredFields.length === 0) return [];

    const message = `The column or key is missing; rename or remove the unknown ones: ${ignoredFields.join(', ')}`;
    return { row, field, kind: 'missingValue', message: message.slice(0, MAX_MESSAGE_LENGTH) };
  });
}

/** Checks the fields that each row has. `completeRows` checks the rest against the stored record. */
export function validateRows(
  table: RawTable,
  fields: ImportField[],
  itemSchema: z.ZodObject,
): { rows: PartialRow<Item, never>[]; errors: InputError[] } {
  const columns = fields.map((field) => buildColumn(field, table));
  const partialSchema = z.object(itemSchema.shape).partial();
  const rows: PartialRow<Item, never>[] = [];
  const errors: InputError[] = [];

  for (const rawRow of table.rows) {
    if (errors.length >= MAX_IMPORT_ERROR_COUNT) break;

    const { rowNumber, values, shapeError } = rawRow;
    if (shapeError) {
      errors.push({ row: rowNumber, field: 'row', kind: 'invalidValue', message: shapeError });
      continue;
    }

    const { input, cellErrors } = parseCells(rawRow, columns);
    const omittedColumns = columns.filter(({ field }) => values[field] === undefined);
    const schema = omittedColumns.some((column) => column.isRequired) ? partialSchema : itemSchema;

    const { data: item, error } = schema.safeParse(input, { reportInput: true });
    if (item)
      rows.push({ rowNumber, item, omittedFields: omittedColumns.map(({ field }) => field) });

    const schemaErrors = listSchemaErrors(rowNumber, error).filter(
      ({ field }) => !cellErrors.some((cellError) => cellError.field === field),
    );
    errors.push(
      ...listOmissionErrors(rowNumber, omittedColumns, table.ignoredFields),
      ...cellErrors,
      ...schemaErrors,
    );
  }
  return { rows, errors };
}
