import { isAmbiguousAmount, parseAmount } from '@portal/contract/money';
import { CellError } from './cell-error.ts';

/** Matches `2E+10` and `2,5E10`, but not a code such as `2E10`. */
const EXPONENT_NOTATION_PATTERN = /^\d([.,]\d+e\+?|e\+)\d+$/i;

/** Matches `1001.0` and `1001,00`, but not a code such as `901.000`. */
const ZERO_FRACTION_PATTERN = /^(\d+)[.,]00?$/;

/** A spreadsheet saves the digits that it displays, so `1.25E+03` can stand for 1250.50. */
function assertNoExponent(text: string): void {
  if (EXPONENT_NOTATION_PATTERN.test(text)) {
    throw new CellError(
      'exponentNotation',
      text,
      'is in exponent notation and may have lost digits; format the column as text',
    );
  }
}

/** Reads a number that is too small to have a thousands separator, such as a coordinate. */
export function parseNumberCell(text: string): number {
  assertNoExponent(text);

  const decimal = text.replace(',', '.').replace('−', '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(decimal))
    throw new CellError('invalidNumber', text, 'is not a number');

  return Number(decimal);
}

export function parseAmountCell(text: string): string {
  assertNoExponent(text);

  if (isAmbiguousAmount(text)) {
    throw new CellError(
      'invalidNumber',
      text,
      'is ambiguous: the separator can mark thousands or decimals; write 1250 or 1.25',
    );
  }

  const amount = parseAmount(text);
  if (!amount)
    throw new CellError('invalidNumber', text, 'is not a number without a sign, currency or unit');
  return amount;
}

/** Reads a code that is known to be text, so `250` and `250.0` differ. */
export function parseCodeCell(text: string): string {
  assertNoExponent(text);

  return text.normalize('NFC');
}

/** Reads a code, a phone number or an identity number that a spreadsheet may have saved as a number. */
export function parseIdentifierCell(text: string): string {
  return parseCodeCell(text).replace(ZERO_FRACTION_PATTERN, '$1');
}
