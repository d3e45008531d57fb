import type { HomeVisitDetails } from '@portal/contract/home-care';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';

export function useScheduleText({
  preferredDate,
  timeWindow,
}: Pick<HomeVisitDetails, 'preferredDate' | 'timeWindow'>): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return `${formatDate(preferredDate, 'full')}\n${t(`homeCare.timeWindows.${timeWindow}`)}`;
}
