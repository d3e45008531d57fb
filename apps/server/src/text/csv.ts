import { CSV_FORMATS } from '@portal/contract/csv-format';
import type { Language } from '@portal/contract/fields';
import Papa from 'papaparse';

/**
 * Puts an apostrophe before a formula character wherever a cell can start. That includes the
 * inside of `text`: a spreadsheet that expects another delimiter ignores the quotes around it.
 */
export function escapeFormulas(text: string): string {
  return text.replace(/(^|[,;\t\r\n])(?="*[=+\-@])/g, "$1'");
}

export function serializeRows(rows: string[][], language: Language): string {
  return `${Papa.unparse(rows, { delimiter: CSV_FORMATS[language].delimiter })}\r\n`;
}
