import type { Doctor } from '@portal/contract/directory';
import { useFormatters } from '../../i18n/use-formatters';

/** Undefined when the hospital has published no fee for the doctor. */
export function useFeeText({
  fee,
  currency,
}: Pick<Doctor, 'fee' | 'currency'>): string | undefined {
  const { formatMoney } = useFormatters();
  return fee !== null && currency ? formatMoney(fee, currency) : undefined;
}
