import { getCalendarDate } from '@portal/contract/calendar-dates';
import { useDependencies } from '../../ports/portal-dependencies';
import { convertToPhoneTime } from '../../time/phone-time';

/** Returns the phone's current `YYYY-MM-DD` date. */
export function usePhoneDate(): string {
  const { clock } = useDependencies();
  return getCalendarDate(convertToPhoneTime(clock.now(), clock));
}
