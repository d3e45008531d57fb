import type { CellSchema } from '@portal/contract/import-fields';
import { normalizeSearchText } from '@portal/contract/search-text';
import { CellError } from './cell-error.ts';
import { isPlaceholderDate } from './import-date-range.ts';
import { parseDateCell, type DateOptions } from './parse-date-cell.ts';
import { parseDateTimeCell } from './parse-date-time-cell.ts';
import {
  parseAmountCell,
  parseCodeCell,
  parseIdentifierCell,
  parseNumberCell,
} from './parse-number-cell.ts';
import { parseTimeCell } from './parse-time-cell.ts';
import { MAX_CELL_LENGTH } from './raw-table.ts';

export interface CellOptions extends DateOptions {
  schema: CellSchema;
  /** True for CSV, where `250.0` can be the number 250. In JSON and .xlsx, such a string is text. */
  hasUntypedCells: boolean;
}

const TRUE_LABELS = ['true', 't', 'yes', 'y', '1', 'evet', 'dogru'];
const FALSE_LABELS = ['false', 'f', 'no', 'n', '0', 'hayir', 'yanlis'];

/** The error values of Excel, in English and Turkish. */
const FORMULA_ERROR_PATTERN =
  /^#(N\/A|YOK|(NAME|AD)\?|(REF|BAŞV|NUM|SAYI|NULL|BOŞ|SPILL|TAŞMA|CALC|HESAPLA|VALUE|DEĞER|DIV\/0|SAYI\/0)!)$/;

const YEAR_OR_MONTH_PATTERNS = [
  // A program that holds the year as a number can write `1998.0`.
  /^(?<year>\d{4})([.,]0+)?$/,
  /^(?<year>\d{4})[-/](?<month>\d{1,2})$/,
  /^(?<month>\d{1,2})[-/.](?<year>\d{4})$/,
];

/** Makes `Doctor code`, `DOCTOR_CODE` and `doctorCode` equal. */
export function normalizeLabel(label: string): string {
  return normalizeSearchText(label).replace(/[\s_-]/g, '');
}

function parseBooleanCell(text: string): boolean {
  const label = normalizeSearchText(text);
  if (TRUE_LABELS.includes(label)) return true;
  if (FALSE_LABELS.includes(label)) return false;

  throw new CellError('invalidBoolean', text, 'is not a boolean; expected true or false');
}

function parseListCell(text: string): string[] {
  return text
    .split(/[,;|\n]/)
    .map((element) => element.trim())
    .filter((element) => element !== '');
}

function parseEnumCell(text: string, values: string[]): string {
  if (values.includes(text)) return text;
  return values.find((value) => normalizeLabel(value) === normalizeLabel(text)) ?? text;
}

function parsePartialDateCell(text: string, options: DateOptions): string | undefined {
  for (const pattern of YEAR_OR_MONTH_PATTERNS) {
    const { year, month } = pattern.exec(text)?.groups ?? {};
    if (year) return month ? `${year}-${month.padStart(2, '0')}` : year;
  }

  const date = parseDateCell(text, options);
  return isPlaceholderDate(date) ? undefined : date;
}

/** Converts the text of a cell to the JSON value of its field. Throws `CellError`. */
export function parseCell(text: string, options: CellOptions): unknown {
  const { schema, hasUntypedCells } = options;

  // The field's schema decides whether it may be empty.
  if (text === '') return text;
  if (FORMULA_ERROR_PATTERN.test(text))
    throw new CellError('formulaError', text, 'is a spreadsheet formula error');
  if (schema.contentEncoding === 'base64') return text;
  if (text.length > MAX_CELL_LENGTH)
    throw new CellError('outOfRange', text, `exceeds ${MAX_CELL_LENGTH} characters`);

  if (schema.enum) return parseEnumCell(text, schema.enum);
  if (schema.format === 'date') return parseDateCell(text, options);
  if (schema.format === 'partial-date') return parsePartialDateCell(text, options);
  if (schema.format === 'date-time') return parseDateTimeCell(text, options);
  if (schema.format === 'clock-time') return parseTimeCell(text);
  if (schema.format === 'decimal') return parseAmountCell(text);
  if (schema.format === 'identifier') return parseIdentifierCell(text);
  if (schema.format === 'code')
    return hasUntypedCells ? parseIdentifierCell(text) : parseCodeCell(text);
  if (schema.type === 'integer') return Number(parseAmountCell(text));
  if (schema.type === 'number') return parseNumberCell(text);
  if (schema.type === 'boolean') return parseBooleanCell(text);
  if (schema.type === 'array') return parseListCell(text);

  // Text that is pasted from a web page can have U+00A0 between all words, which prevents wrapping.
  return text.normalize('NFC').replaceAll('\u00A0', ' ');
}
