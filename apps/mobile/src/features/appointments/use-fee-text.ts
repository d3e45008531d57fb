import type { Doctor } from '@portal/contract/directory';
import { useFormatters } from '../../i18n/use-formatters';

const ZERO_FRACTION_PATTERN = /[.,]00$/;

/** Undefined when the hospital has published no fee for the doctor. */
export function useFeeText({
  fee,
  currency,
}: Pick<Doctor, 'fee' | 'currency'>): string | undefined {
  const { formatMoney } = useFormatters();
  if (fee === null || !currency) return undefined;

  return formatMoney(fee, currency).replace(ZERO_FRACTION_PATTERN, '');
}
