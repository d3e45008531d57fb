import { SECOND_MS } from '@portal/contract/durations';
import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConnection } from '../offline/connection-provider';
import { useDependencies } from '../ports/portal-dependencies';
import { useIsInForeground } from '../react/use-is-in-foreground';
import { useSession } from '../session/session-context';
import { useAccountCache } from './account-cache-provider';
import { isKnownTopic } from './data-changes';
import { connectToLiveEvents } from './live-event-connection';

// Some networks block WebSockets. The app then refetches without one after this time.
const SOCKET_READY_TIMEOUT_MS = 2 * SECOND_MS;

/** Refetches when the server reports a change, and after every period without a connection. */
export function useLiveUpdates(): void {
  const dependencies = useDependencies();
  const cache = useAccountCache();
  const { token } = useSession();
  const { isOnline } = useConnection();
  const isInForeground = useIsInForeground();
  const isRestoringCache = useIsRestoring();
  const shouldConnect = isOnline && isInForeground && !isRestoringCache;

  useEffect(() => {
    if (!shouldConnect) return;

    function refetchAllQueries(): void {
      clearTimeout(fallbackTimer);
      void cache.refetchAllQueries();
    }
    const fallbackTimer = setTimeout(refetchAllQueries, SOCKET_READY_TIMEOUT_MS);

    const disconnect = connectToLiveEvents(dependencies, token, {
      onMessage: (message) => {
        if (message.type === 'changed' && isKnownTopic(message.topic))
          void cache.applyChange(message);
        else refetchAllQueries();
      },
      // The refetch gets a 401 response if the session has ended, which signs the user out.
      onTokenRefused: refetchAllQueries,
    });

    return () => {
      clearTimeout(fallbackTimer);
      disconnect();
    };
  }, [dependencies, cache, token, shouldConnect]);
}
