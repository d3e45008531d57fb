import { ApiError } from '@portal/contract/errors';
import Papa from 'papaparse';
import type { z } from 'zod';
import { listImportFields, type ImportField } from './import-fields.ts';
import { normalizeLabel } from './parse-cell.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const MAX_COLUMN_COUNT = 200;

interface CsvColumn extends ImportField {
  index: number;
}

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  cellCount: number;
  columns: CsvColumn[];
  ignoredLabels: string[];
}

function matchLabels(
  labels: string[],
  fields: ImportField[],
): Pick<CsvHeader, 'cellCount' | 'columns' | 'ignoredLabels'> {
  const fieldByLabel = new Map(fields.map((field) => [normalizeLabel(field.field), field]));
  const columns: CsvColumn[] = [];
  const ignoredLabels: string[] = [];

  for (const [index, label] of labels.slice(0, MAX_COLUMN_COUNT).entries()) {
    const field = fieldByLabel.get(normalizeLabel(label));
    if (field) columns.push({ ...field, index });
    else if (label.trim() !== '') ignoredLabels.push(label.trim());
  }
  return {
    cellCount: labels.findLastIndex((label) => label.trim() !== '') + 1,
    columns,
    ignoredLabels,
  };
}

/**
 * Finds the row and the delimiter that name the most fields of `itemSchema`. Guessing the delimiter
 * from the content fails on a title row and on decimal commas.
 */
export function findCsvHeader(text: string, itemSchema: z.ZodObject): CsvHeader {
  const fields = listImportFields(itemSchema);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROW_NUMBER,
      fastMode: false,
    });
    return data.map((labels, rowIndex) => ({
      delimiter,
      rowIndex,
      ...matchLabels(labels, fields),
    }));
  });

  const [header] = candidates.toSorted(
    (first, second) => second.columns.length - first.columns.length,
  );
  if (!header) throw new ApiError('invalid_import', 'The file is empty');
  if (header.cellCount > MAX_COLUMN_COUNT) {
    throw new ApiError('invalid_import', `The header row exceeds ${MAX_COLUMN_COUNT} columns`);
  }

  const presentFields = header.columns.map((column) => column.field);
  const missingFields = fields
    .filter(({ field, isRequired }) => isRequired && !presentFields.includes(field))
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
  return header;
}
