import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { ApiError } from '@portal/contract/errors';
import type { ImportField } from '@portal/contract/import-fields';
import Papa from 'papaparse';
import { assertRowCount, type RawRow, type RawTable } from './raw-table.ts';
import {
  assertValidHeader,
  findHeader,
  hasText,
  MAX_HEADER_ROW_NUMBER,
  readDataRow,
  type TableHeader,
} from './table-header.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SEPARATORS = new Set([...DELIMITERS, '"']);

// A spreadsheet can save every row of its grid, and most of them are empty.
const MAX_LINE_COUNT = 1_048_576;
const MAX_SEPARATORS_PER_LINE = 100_000;
const MAX_HEADER_SEARCH_LENGTH = 1_000_000;

// The fast mode splits the whole text into an array of lines.
const PARSE_OPTIONS = { newline: '\n', fastMode: false } as const;

type CsvHeader = TableHeader & { delimiter: string };

function decodeText(bytes: Buffer, charset: string): string {
  const encoding = getBOMEncoding(bytes) ?? charset;

  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError(
      'invalid_import',
      `The file is not ${encoding} text; save it as "CSV UTF-8", or send its Content-Type, such as "text/csv; charset=windows-1254"`,
    );
  }
}

/** The parser allocates memory for each separator before it returns the row. */
function assertBoundedLines(text: string): void {
  let lineNumber = 1;
  let separatorCount = 0;

  for (let index = 0; index < text.length; index += 1) {
    const character = text.charAt(index);

    if (character === '\n' || (character === '\r' && text[index + 1] !== '\n')) {
      lineNumber += 1;
      separatorCount = 0;
    } else if (SEPARATORS.has(character)) {
      separatorCount += 1;
    }

    if (lineNumber > MAX_LINE_COUNT) {
      throw new ApiError('payload_too_large', `The file exceeds ${MAX_LINE_COUNT} lines`);
    }
    if (separatorCount > MAX_SEPARATORS_PER_LINE) {
      throw new ApiError(
        'payload_too_large',
        `Line ${lineNumber} exceeds ${MAX_SEPARATORS_PER_LINE} delimiters and quotes`,
      );
    }
  }
}

/**
 * Finds the row and the delimiter that name the most `fields`. Guessing the delimiter from the
 * content fails on a title row and on decimal commas.
 */
function findCsvHeader(text: string, fields: ImportField[]): CsvHeader {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      ...PARSE_OPTIONS,
      delimiter,
      preview: MAX_HEADER_ROW_NUMBER,
    });
    return { ...findHeader(data, fields), delimiter };
  });

  return candidates.reduce((best, candidate) =>
    candidate.columns.length > best.columns.length ? candidate : best,
  );
}

/** An unquoted delimiter shifts the following values into the wrong columns. */
function describeExtraCells(
  cells: string[],
  { cellCount, delimiter }: CsvHeader,
): string | undefined {
  if (cells.findLastIndex(hasText) < cellCount) return undefined;

  return `Found ${cells.length} cells, expected ${cellCount}; quote values that contain "${delimiter}"`;
}

export function readCsvTable(bytes: Buffer, charset: string, fields: ImportField[]): RawTable {
  const decodedText = decodeText(bytes, charset).trimEnd();
  if (decodedText === '') throw new ApiError('invalid_import', 'The file is empty');
  assertBoundedLines(decodedText);

  const text = decodedText.replace(/\r\n?/g, '\n');
  const header = findCsvHeader(text.slice(0, MAX_HEADER_SEARCH_LENGTH), fields);
  assertValidHeader(header, fields);

  const rows: RawRow[] = [];
  let rowNumber = 0;

  function addRow({ data: cells, errors: [syntaxError] }: Papa.ParseStepResult<string[]>): void {
    rowNumber += 1;
    if (syntaxError)
      throw new ApiError('invalid_import', `Row ${rowNumber}: ${syntaxError.message}`);

    const row = readDataRow(cells, rowNumber, header);
    if (row) rows.push({ ...row, shapeError: describeExtraCells(cells, header) });
    assertRowCount(rows.length);
  }
  Papa.parse<string[]>(text, { ...PARSE_OPTIONS, delimiter: header.delimiter, step: addRow });

  return { format: 'csv', rows, ignoredFields: header.ignoredLabels };
}
