import type { Language } from './fields.ts';

// Excel reads a file without this mark in the system's legacy encoding.
export const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet with Turkish settings splits at semicolons, and reads 8.5 as a date.
export const CSV_FORMATS: Record<Language, { delimiter: string; decimalSeparator: string }> = {
  en: { delimiter: ',', decimalSeparator: '.' },
  tr: { delimiter: ';', decimalSeparator: ',' },
};
