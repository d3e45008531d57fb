import { SECOND_MS } from '@portal/contract/durations';
import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

interface PolledData<Data> {
  /** The last successful result. */
  data?: Data;
  /** Set while the latest request has failed. */
  error?: unknown;
}

export function usePolledData<Data>(fetchData: () => Promise<Data>): PolledData<Data> {
  const [result, setResult] = useState<PolledData<Data>>({});
  const sendRequest = useEffectEvent(fetchData);

  useEffect(() => {
    let isMounted = true;

    async function pollData(): Promise<void> {
      while (isMounted) {
        await sendRequest().then(
          (data) => setResult({ data }),
          (error: unknown) => setResult(({ data }) => ({ data, error })),
        );
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
    }

    void pollData();
    return () => {
      isMounted = false;
    };
  }, []);

  return result;
}
