import { z } from 'zod';

/** The largest amount that `decimalAmountSchema` accepts, in minor units. */
export const MAX_MINOR_UNITS = 999_999_999;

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

export function sumPrices(items: { price: number }[]): number {
  return items.reduce((total, item) => total + item.price, 0);
}
