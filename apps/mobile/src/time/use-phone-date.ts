import { MINUTE_MS } from '@portal/contract/durations';
import { useEffect, useState } from 'react';
import { useDependencies } from '../ports/portal-dependencies';
import { getPhoneDate } from './phone-time';

/** Returns the phone's `YYYY-MM-DD` date, and renders again when it changes. */
export function usePhoneDate(): string {
  const { clock, appLifecycle } = useDependencies();
  const [today, setToday] = useState(() => getPhoneDate(clock));

  useEffect(() => {
    const updateDate = (): void => setToday(getPhoneDate(clock));
    const timer = setInterval(updateDate, MINUTE_MS);
    // Timers stop in the background.
    const unsubscribe = appLifecycle.subscribeToStatus(updateDate);

    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appLifecycle]);

  return today;
}
