import { CellError } from './cell-error.ts';

/** Reads a number that is too small to have a thousands separator, such as a coordinate. */
export function parseNumberCell(text: string): number {
  const decimal = text.replace(',', '.').replace('−', '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(decimal)) throw new CellError(text, 'is not a number');

  return Number(decimal);
}

/** Reads `1250`, `1250,5`, `1.250,50`, `1,250.50` and `1 250,50` as a decimal string with a point. */
export function parseAmountCell(text: string): string {
  const compactText = text.replace(/[\s'’](?=\d{3})/g, '');

  if (/^\d{1,3}[.,]\d{3}$/.test(compactText)) {
    throw new CellError(
      text,
      'is ambiguous: the separator can mark thousands or decimals; write 1250 or 1.25',
    );
  }
  if (/^\d+([.,]\d+)?$/.test(compactText)) return compactText.replace(',', '.');
  if (/^\d{1,3}(\.\d{3})+(,\d+)?$/.test(compactText))
    return compactText.replaceAll('.', '').replace(',', '.');
  if (/^\d{1,3}(,\d{3})+(\.\d+)?$/.test(compactText)) return compactText.replaceAll(',', '');

  throw new CellError(text, 'is not a non-negative number');
}
