import { isUtf8 } from 'node:buffer';
import { ApiError, type InputError } from '@portal/contract/errors';
import { MAX_IMPORT_ROW_COUNT } from '@portal/contract/import-route';
import Papa from 'papaparse';
import type { z } from 'zod';
import { CellError } from './cell-error.ts';
import { findCsvHeader, type CsvHeader } from './csv-header.ts';
import type { UnvalidatedRow, UnvalidatedTable } from './import-row.ts';
import { parseCell } from './parse-cell.ts';

function readRow(cells: string[], rowNumber: number, header: CsvHeader): UnvalidatedRow {
  const item: Record<string, unknown> = {};
  const cellErrors: InputError[] = [];

  for (const column of header.columns) {
    const text = cells[column.index]?.trim() ?? '';
    if (text === '' && !column.isRequired) continue;

    try {
      item[column.field] = parseCell(text, column.schema);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      cellErrors.push({ row: rowNumber, field: column.field, message: error.message });
    }
  }

  // An unquoted delimiter shifts the following values into the wrong columns.
  if (cells.slice(header.cellCount).some((cell) => cell.trim() !== '')) {
    const message = `Found ${cells.length} cells, expected ${header.cellCount}; quote values that contain "${header.delimiter}"`;
    cellErrors.unshift({ row: rowNumber, field: 'row', message });
  }

  return { rowNumber, item, cellErrors };
}

/** Converts a spreadsheet's CSV export to the values that the JSON form of the import has. */
export function readCsvTable(bytes: Buffer, itemSchema: z.ZodObject): UnvalidatedTable {
  if (!isUtf8(bytes)) {
    throw new ApiError('invalid_import', 'The file is not UTF-8 text; save it as "CSV UTF-8"');
  }

  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const header = findCsvHeader(text, itemSchema);
  const { data: records, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });

  const [syntaxError] = errors;
  if (syntaxError) {
    throw new ApiError(
      'invalid_import',
      `Row ${(syntaxError.row ?? 0) + 1}: ${syntaxError.message}`,
    );
  }

  const rows = records
    .entries()
    .filter(([index, cells]) => index > header.rowIndex && cells.some((cell) => cell.trim() !== ''))
    .take(MAX_IMPORT_ROW_COUNT + 1)
    .map(([index, cells]) => readRow(cells, index + 1, header))
    .toArray();

  return { rows, ignoredFields: header.ignoredLabels };
}
