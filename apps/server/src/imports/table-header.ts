import { ApiError } from '@portal/contract/errors';
import type { ImportField } from '@portal/contract/import-fields';
import { normalizeLabel } from './parse-cell.ts';
import { MAX_COLUMN_COUNT, type RawRow } from './raw-table.ts';

export const MAX_HEADER_ROW_NUMBER = 20;

interface TableColumn extends ImportField {
  index: number;
}

export interface TableHeader {
  rowNumber: number;
  cellCount: number;
  columns: TableColumn[];
  ignoredLabels: string[];
}

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

function matchLabels(labels: string[], rowNumber: number, fields: ImportField[]): TableHeader {
  const fieldByLabel = new Map(fields.map((field) => [normalizeLabel(field.field), field]));
  const columns: TableColumn[] = [];
  const ignoredLabels: string[] = [];

  for (const [index, label] of labels.slice(0, MAX_COLUMN_COUNT).entries()) {
    const field = fieldByLabel.get(normalizeLabel(label));
    if (field) columns.push({ ...field, index });
    else if (hasText(label)) ignoredLabels.push(label.trim());
  }
  return { rowNumber, cellCount: labels.findLastIndex(hasText) + 1, columns, ignoredLabels };
}

/** Returns the first of the rows that name the most `fields`. Check it with `assertValidHeader`. */
export function findHeader(rows: string[][], fields: ImportField[]): TableHeader {
  let header = matchLabels([], 0, fields);

  for (const [index, labels] of rows.slice(0, MAX_HEADER_ROW_NUMBER).entries()) {
    const candidate = matchLabels(labels, index + 1, fields);
    if (candidate.columns.length > header.columns.length) header = candidate;
  }
  return header;
}

export function assertValidHeader(header: TableHeader, fields: ImportField[]): void {
  if (header.cellCount > MAX_COLUMN_COUNT) {
    throw new ApiError('invalid_import', `The header row exceeds ${MAX_COLUMN_COUNT} columns`);
  }

  const presentFields = header.columns.map((column) => column.field);
  const missingFields = fields
    .filter(({ field, isKey }) => isKey && !presentFields.includes(field))
    .map(({ field }) => field);
  if (missingFields.length > 0) {
    throw new ApiError(
      'invalid_import',
      `The header row lacks required columns: ${missingFields.join(', ')}`,
    );
  }

  const duplicateField = presentFields.find(
    (field, index) => presentFields.indexOf(field) !== index,
  );
  if (duplicateField) {
    throw new ApiError(
      'invalid_import',
      `The header row has more than one ${duplicateField} column`,
    );
  }
}

/** Returns undefined for a title row, the header row and an empty row. */
export function readDataRow(
  cells: string[],
  rowNumber: number,
  header: TableHeader,
): RawRow | undefined {
  if (rowNumber <= header.rowNumber || !cells.some(hasText)) return undefined;

  const values = Object.fromEntries(
    header.columns.map(({ field, index }) => [field, cells[index] ?? '']),
  );
  return { rowNumber, values };
}
