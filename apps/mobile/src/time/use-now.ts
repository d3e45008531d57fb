import { SECOND_MS } from '@portal/contract/durations';
import { useEffect, useState } from 'react';
import { useDependencies } from '../ports/portal-dependencies';

/** Returns the current time and renders again every `intervalMs`. */
export function useNow(intervalMs = 10 * SECOND_MS): Date {
  const { clock, appLifecycle } = useDependencies();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    // Timers stop in the background.
    const unsubscribe = appLifecycle.subscribeToStatus(() => setNow(clock.now()));

    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appLifecycle, intervalMs]);

  return now;
}
