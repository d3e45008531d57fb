import { z } from 'zod';
import { LOCALE_BY_LANGUAGE, type Language } from './fields.ts';

/** The largest amount that `decimalAmountSchema` accepts, in minor units. */
export const MAX_MINOR_UNITS = 999_999_999;

const MINOR_UNITS_PER_MAJOR_UNIT = 100;

const CURRENCIES_WITHOUT_TWO_DECIMALS =
  'BHD BIF CLP DJF GNF IQD ISK JOD JPY KMF KRW KWD LYD OMR PYG RWF TND UGX VND VUV XAF XOF XPF'.split(
    ' ',
  );

export const minorUnitsSchema = z.int().describe('In minor units: 125000 is 1,250.00.');

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code such as TRY')
  .refine(
    (currency) => !CURRENCIES_WITHOUT_TWO_DECIMALS.includes(currency),
    'Expected a currency with two decimal places',
  );

/** `decimalAmount` must match `decimalAmountSchema`. Multiplying it by 100 would round 19.99 down. */
export function convertToMinorUnits(decimalAmount: string): number {
  const [majorDigits, fractionDigits = ''] = decimalAmount.split('.');
  return Number(`${majorDigits}${fractionDigits.padEnd(2, '0')}`);
}

export function convertToDecimalAmount(minorUnits: number): string {
  return (minorUnits / MINOR_UNITS_PER_MAJOR_UNIT).toFixed(2);
}

export function formatMoney(minorUnits: number, currency: string, language: Language): string {
  const amount = minorUnits / MINOR_UNITS_PER_MAJOR_UNIT;
  const text = amount.toLocaleString(LOCALE_BY_LANGUAGE[language], { style: 'currency', currency });

  // en-GB has no symbol for TRY, and Hermes on Android ignores `currencyDisplay: 'narrowSymbol'`.
  return text.replace(/TRY\s?/, '₺');
}

function removeGroupSpaces(text: string): string {
  return text.trim().replace(/[\s'’](?=\d{3})/g, '');
}

/** True for `1.250` and `1,250`, whose separator can mark thousands or decimals. */
export function isAmbiguousAmount(text: string): boolean {
  return /^\d{1,3}[.,]\d{3}$/.test(removeGroupSpaces(text));
}

/** Reads `1250`, `1250,5`, `1.250,50`, `1,250.50` and `1 250,50` as a decimal string with a point. */
export function parseAmount(text: string): string | undefined {
  if (isAmbiguousAmount(text)) return undefined;

  const compactText = removeGroupSpaces(text);
  if (/^\d+([.,]\d+)?$/.test(compactText)) return compactText.replace(',', '.');
  if (/^\d{1,3}(\.\d{3})+(,\d+)?$/.test(compactText))
    return compactText.replaceAll('.', '').replace(',', '.');
  if (/^\d{1,3}(,\d{3})+(\.\d+)?$/.test(compactText)) return compactText.replaceAll(',', '');

  return undefined;
}

export function sumPrices(items: { price: number }[]): number {
  return items.reduce((total, item) => total + item.price, 0);
}
