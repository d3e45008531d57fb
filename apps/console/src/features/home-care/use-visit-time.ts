import type { HomeCareSummary } from '@portal/contract/home-care';
import { formatArrivalHours, getVisitDate } from '@portal/contract/home-care-schedule';
import { useMessages } from '../../i18n/language-context.tsx';
import { homeCareMessages } from '../../i18n/messages/home-care.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';

type Schedule = Pick<HomeCareSummary, 'preferredDate' | 'timeWindow' | 'arrival'>;

/** Returns a function that formats the arrival of a request, or else its preferred time. */
export function useVisitTime(): (schedule: Schedule) => string {
  const { timeWindows } = useMessages(homeCareMessages);
  const { formatDay } = useFormatters();

  return (schedule) => {
    const { arrival, timeWindow } = schedule;
    const time = arrival ? formatArrivalHours(arrival) : timeWindows[timeWindow];
    return `${formatDay(getVisitDate(schedule))}, ${time}`;
  };
}
