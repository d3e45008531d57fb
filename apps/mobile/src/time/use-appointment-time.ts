import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import type { Slot } from '@portal/contract/slots';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/use-formatters';
import { useDependencies } from '../ports/portal-dependencies';
import { convertToPhoneTime } from './phone-time';
import { useRelativeTime } from './use-relative-time';

type ScheduledTime = Pick<Slot, 'kind' | 'startsAt'>;

interface AppointmentTimeFormatters {
  /** Returns null when the phone has the hospital's UTC offset at `startsAt`. */
  formatPhoneTime: (startsAt: string) => string | null;
  formatStartTime: (scheduledTime: ScheduledTime) => string;
  /** The weekday, the date and the start time. */
  formatStart: (scheduledTime: ScheduledTime) => string;
  /** "Tomorrow, 10:30" or "Friday, 10:30" within a week, and otherwise with the date. */
  formatRelativeStart: (scheduledTime: ScheduledTime) => string;
  /** For a card. A time that names its time zones is too long for the title, so it is the subtitle. */
  formatStartHeading: (scheduledTime: ScheduledTime) => { title: string; subtitle?: string };
  /** For a free slot: "Today, 15:20", "Tomorrow, 11:00" or "Mon 11 Jan, 09:00". */
  formatShortStart: (scheduledTime: ScheduledTime) => string;
}

/** Shows hospital time. When the phone's offset differs it says so, and a video call shows both times. */
export function useAppointmentTime(): AppointmentTimeFormatters {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { formatDate, formatDateTime } = useFormatters();
  const { countDaysUntil, needsYear, formatRelativeDate } = useRelativeTime();

  function formatPhoneTime(startsAt: string): string | null {
    const phoneStartsAt = convertToPhoneTime(new Date(startsAt), clock);
    const isSameDate = getCalendarDate(phoneStartsAt) === getCalendarDate(startsAt);

    const phoneTime = isSameDate
      ? getClockTime(phoneStartsAt)
      : formatDateTime(phoneStartsAt, 'dayAndMonth');

    return phoneTime === getClockTime(startsAt) ? null : phoneTime;
  }

  function formatStartTime({ kind, startsAt }: ScheduledTime): string {
    const hospitalTime = getClockTime(startsAt);
    const phoneTime = formatPhoneTime(startsAt);

    if (!phoneTime) return hospitalTime;
    if (kind === 'inPerson') return t('appointments.hospitalTime', { hospitalTime });
    return t('appointments.bothTimes', { hospitalTime, phoneTime });
  }

  function formatRelativeStart(scheduledTime: ScheduledTime): string {
    return `${formatRelativeDate(scheduledTime.startsAt)}, ${formatStartTime(scheduledTime)}`;
  }

  function formatShortDate(startsAt: string): string {
    if (countDaysUntil(startsAt) <= 1) return formatRelativeDate(startsAt);

    const date = formatDate(startsAt, needsYear(startsAt) ? 'medium' : 'dayAndMonth');
    return `${formatDate(startsAt, 'weekday')} ${date}`;
  }

  return {
    formatPhoneTime,
    formatStartTime,
    formatRelativeStart,
    formatStartHeading: (scheduledTime) =>
      formatPhoneTime(scheduledTime.startsAt)
        ? {
            title: formatRelativeDate(scheduledTime.startsAt),
            subtitle: formatStartTime(scheduledTime),
          }
        : { title: formatRelativeStart(scheduledTime) },
    formatShortStart: (scheduledTime) =>
      `${formatShortDate(scheduledTime.startsAt)}, ${formatStartTime(scheduledTime)}`,
    formatStart: (scheduledTime) =>
      `${formatDate(scheduledTime.startsAt, 'full')}\n${formatStartTime(scheduledTime)}`,
  };
}
