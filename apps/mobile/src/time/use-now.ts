import { SECOND_MS } from '@portal/contract/durations';
import { useEffect, useState } from 'react';
import { useDependencies } from '../ports/portal-dependencies';

/** Returns the current time and renders again every `intervalMs`. */
export function useNow(intervalMs = 10 * SECOND_MS): Date {
  const { clock } = useDependencies();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return now;
}
