import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import { BYTE_ORDER_MARK, CSV_FORMATS } from '@portal/contract/csv-format';
import type { Language } from '@portal/contract/fields';
import { convertToDecimalAmount } from '@portal/contract/money';
import { LEDGER_NAMES, type LedgerEntry } from '@portal/contract/payment-ledger';
import { escapeFormulas, serializeRows } from '../../../text/csv.ts';

const HEADERS: Record<Language, string[]> = {
  en: [
    'Date',
    'Time',
    'Patient',
    'Type',
    'Method',
    'Amount',
    'Currency',
    'Reference',
    'Payment id',
  ],
  tr: [
    'Tarih',
    'Saat',
    'Hasta',
    'Tür',
    'Yöntem',
    'Tutar',
    'Para birimi',
    'İşlem numarası',
    'Ödeme kimliği',
  ],
};

function buildCells(entry: LedgerEntry, language: Language): string[] {
  return [
    getCalendarDate(entry.occurredAt),
    getClockTime(entry.occurredAt),
    escapeFormulas(entry.patientName ?? ''),
    LEDGER_NAMES[language][entry.kind],
    LEDGER_NAMES[language][entry.method],
    convertToDecimalAmount(entry.amount).replace('.', CSV_FORMATS[language].decimalSeparator),
    entry.currency,
    escapeFormulas(entry.reference ?? ''),
    entry.paymentId,
  ];
}

export function buildLedgerCsv(entries: LedgerEntry[], language: Language): string {
  const rows = entries.map((entry) => buildCells(entry, language));
  return BYTE_ORDER_MARK + serializeRows([HEADERS[language], ...rows], language);
}
