import { getClockTime } from '@portal/contract/calendar-dates';
import type { HomeCareSummary, TimeWindow } from '@portal/contract/home-care';
import {
  formatArrivalHours,
  formatClockInterval,
  getVisitDate,
  type Arrival,
} from '@portal/contract/home-care-schedule';
import { useTranslation } from 'react-i18next';
import { useAppConfiguration } from '../../api/app-configuration-provider';
import { useFormatters } from '../../i18n/use-formatters';
import { useDependencies } from '../../ports/portal-dependencies';
import { convertToPhoneTime } from '../../time/phone-time';
import { useRelativeTime } from '../../time/use-relative-time';

type Schedule = Pick<HomeCareSummary, 'preferredDate' | 'timeWindow' | 'arrival'>;

interface ScheduleFormatters {
  /** "Morning, 08:00–12:00" */
  formatTimeWindow: (timeWindow: TimeWindow) => string;
  /** "09:00–10:30". It says that this is hospital time when the phone's offset differs. */
  formatArrival: (arrival: Arrival) => string;
  /** The full date, and the time on a second line. */
  formatSchedule: (schedule: Schedule) => string;
  /** "Tomorrow · Morning", or "Tomorrow · 09:00–10:30" once it is confirmed. */
  formatRelativeSchedule: (schedule: Schedule) => string;
}

export function useScheduleText(): ScheduleFormatters {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { homeCareHours } = useAppConfiguration();
  const { formatDate } = useFormatters();
  const { formatRelativeDate } = useRelativeTime();

  function formatTimeWindow(timeWindow: TimeWindow): string {
    const name = t(`homeCare.timeWindows.${timeWindow}`);
    const hours = homeCareHours?.[timeWindow];

    return hours ? `${name}, ${formatClockInterval(hours)}` : name;
  }

  function formatArrival(arrival: Arrival): string {
    const hospitalTime = formatArrivalHours(arrival);
    const phoneStartsAt = convertToPhoneTime(new Date(arrival.startsAt), clock);
    const hasSameOffset = getClockTime(phoneStartsAt) === getClockTime(arrival.startsAt);

    return hasSameOffset ? hospitalTime : t('appointments.hospitalTime', { hospitalTime });
  }

  function formatTime({ arrival, timeWindow }: Schedule): string {
    return arrival ? formatArrival(arrival) : t(`homeCare.timeWindows.${timeWindow}`);
  }

  return {
    formatTimeWindow,
    formatArrival,
    formatSchedule: (schedule) =>
      `${formatDate(getVisitDate(schedule), 'full')}\n${formatTime(schedule)}`,
    formatRelativeSchedule: (schedule) =>
      `${formatRelativeDate(getVisitDate(schedule))} · ${formatTime(schedule)}`,
  };
}
