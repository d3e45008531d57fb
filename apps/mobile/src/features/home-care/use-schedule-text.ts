import type { HomeVisitSchedule } from '@portal/contract/home-care';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useRelativeTime } from '../../time/use-relative-time';

export function useScheduleText({ preferredDate, timeWindow }: HomeVisitSchedule): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return `${formatDate(preferredDate, 'full')}\n${t(`homeCare.timeWindows.${timeWindow}`)}`;
}

/** "Tomorrow · Morning" */
export function useRelativeSchedule({ preferredDate, timeWindow }: HomeVisitSchedule): string {
  const { t } = useTranslation();
  const { formatRelativeDate } = useRelativeTime();

  return `${formatRelativeDate(preferredDate)} · ${t(`homeCare.timeWindows.${timeWindow}`)}`;
}
