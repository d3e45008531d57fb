import { SECOND_MS } from '@portal/contract/durations';
import { isRetryableError } from '@portal/contract/errors';
import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

interface PolledData<Data> {
  /** The last successful result. */
  data?: Data;
  /** Set while the latest request has failed. */
  error?: unknown;
}

/**
 * Stops at an error that is not retryable. A hospital's clinicians share the rate limit of one
 * address, which the open tabs of past calls would otherwise consume.
 */
export function usePolledData<Data>(
  fetchData: () => Promise<Data>,
  intervalMs = POLL_INTERVAL_MS,
): PolledData<Data> & { setData: (data: Data) => void } {
  const [result, setResult] = useState<PolledData<Data>>({});
  const sendRequest = useEffectEvent(fetchData);

  useEffect(() => {
    let isMounted = true;

    async function pollData(): Promise<void> {
      while (isMounted) {
        try {
          setResult({ data: await sendRequest() });
        } catch (error) {
          setResult(({ data }) => ({ data, error }));
          if (!isRetryableError(error)) return;
        }
        await new Promise((resolve) => setTimeout(resolve, intervalMs));
      }
    }

    void pollData();
    return () => {
      isMounted = false;
    };
  }, [intervalMs]);

  return { ...result, setData: (data) => setResult({ data }) };
}
