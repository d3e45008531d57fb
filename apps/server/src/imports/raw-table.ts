import { ApiError } from '@portal/contract/errors';
import { MAX_IMPORT_ROW_COUNT } from '@portal/contract/import-route';

export const MAX_COLUMN_COUNT = 200;

/** Applies to every field except a file's content. */
export const MAX_CELL_LENGTH = 200_000;

export interface RawRow {
  rowNumber: number;
  /** The text of a cell or a JSON value, by field. An empty cell is `''`; an omitted field has no key. */
  values: Record<string, unknown>;
  /** The cause, when the row does not have the shape of the table. */
  shapeError?: string;
}

/** The content of an import body in any format, before conversion and validation. */
export interface RawTable {
  format: 'json' | 'csv' | 'xlsx';
  rows: RawRow[];
  ignoredFields: string[];
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ApiError('payload_too_large', `The import exceeds ${MAX_IMPORT_ROW_COUNT} rows`);
  }
}
