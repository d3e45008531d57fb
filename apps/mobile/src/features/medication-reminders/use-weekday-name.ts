import { addDays } from '@portal/contract/calendar-dates';
import { useFormatters } from '../../i18n/use-formatters';

const REFERENCE_MONDAY = '2024-01-01';

/** In `weekday`, Monday is 1. */
export function useWeekdayName(): (weekday: number) => string {
  const { formatDate } = useFormatters();
  return (weekday) => formatDate(addDays(REFERENCE_MONDAY, weekday - 1), 'longWeekday');
}
