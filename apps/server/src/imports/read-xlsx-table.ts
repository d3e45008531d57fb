import { SECOND_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import type { ImportField } from '@portal/contract/import-fields';
import readXlsxFile from 'read-excel-file/node';
import { assertRowCount, type RawTable } from './raw-table.ts';
import { repackWorkbook } from './repack-workbook.ts';
import { assertValidHeader, findHeader, readDataRow, type TableHeader } from './table-header.ts';

// A spreadsheet keeps and shows this many digits of a number.
const SIGNIFICANT_DIGIT_COUNT = 15;

// A time without a date is on day 0 of the workbook's date system.
const EPOCH_DATES = ['1899-12-30', '1904-01-01'];

interface Sheet {
  name: string;
  rows: string[][];
}

function formatDateCell(date: Date): string {
  // A time is stored as a fraction of a day, so 08:30 can arrive as 08:29:59.999.
  const isoText = new Date(Math.round(date.getTime() / SECOND_MS) * SECOND_MS).toISOString();
  const calendarDate = isoText.slice(0, 10);
  const time = isoText.slice(11, 19);

  if (EPOCH_DATES.includes(calendarDate)) return time;
  return time === '00:00:00' ? calendarDate : `${calendarDate} ${time}`;
}

function formatNumberCell(literal: string): string {
  // repackWorkbook adds the leading zeros of the cell's number format.
  if (/^0\d+$/.test(literal)) return literal;

  const value = Number(literal);
  // The cell parsers refuse exponent notation as a number that has lost digits.
  if (value >= 10 ** SIGNIFICANT_DIGIT_COUNT) return value.toExponential();

  return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

function formatCell(value: string | boolean | Date | null): string {
  if (value instanceof Date) return formatDateCell(value);

  return String(value ?? '').replace(/\r\n?/g, '\n');
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(await repackWorkbook(bytes), {
      parseNumber: formatNumberCell,
    });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells) => cells.map(formatCell)),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;

    throw new ApiError(
      'invalid_import',
      `The file is not a readable .xlsx workbook; save it as "Excel Workbook" without a password (${String(error)})`,
    );
  }
}

/** Finds the sheet that names the most required fields. A tie is refused, as rows would be lost. */
function findTableSheet(sheets: Sheet[], fields: ImportField[]): Sheet & { header: TableHeader } {
  const candidates = sheets.map((sheet) => {
    const header = findHeader(sheet.rows, fields);
    return {
      ...sheet,
      header,
      requiredCount: header.columns.filter((column) => column.isRequired).length,
    };
  });

  const [best] = candidates.toSorted((first, second) => second.requiredCount - first.requiredCount);
  if (!best) throw new ApiError('invalid_import', 'The workbook has no sheet');
  assertValidHeader(best.header, fields);

  const names = candidates
    .filter(({ requiredCount }) => requiredCount === best.requiredCount)
    .map(({ name }) => `"${name}"`);
  if (names.length > 1) {
    throw new ApiError(
      'invalid_import',
      `The sheets ${names.join(', ')} each have this collection's columns; import one sheet at a time`,
    );
  }
  return best;
}

export async function readXlsxTable(bytes: Buffer, fields: ImportField[]): Promise<RawTable> {
  const sheet = findTableSheet(await readSheets(bytes), fields);

  const rows = sheet.rows.flatMap(
    (cells, index) => readDataRow(cells, index + 1, sheet.header) ?? [],
  );
  assertRowCount(rows.length);

  return { format: 'xlsx', rows, ignoredFields: sheet.header.ignoredLabels };
}
