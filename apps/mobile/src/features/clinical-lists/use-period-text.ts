import type { ClinicalItem } from '@portal/contract/clinical-lists';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';

/** Returns an empty string for an item without dates. */
export function usePeriodText({ kind, startDate, endDate, dateText }: ClinicalItem): string {
  const { t } = useTranslation();
  const { formatPartialDate } = useFormatters();
  const start = startDate ? formatPartialDate(startDate, 'medium') : dateText;
  const end = endDate && formatPartialDate(endDate, 'medium');

  if (end) return start ? `${start} – ${end}` : t('clinicalLists.endDate', { date: end });
  return start && kind !== 'immunization' ? t('clinicalLists.startDate', { date: start }) : start;
}
