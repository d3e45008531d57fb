import { createApiClient, type ApiClient } from '@portal/contract/api-client';
import { SECOND_MS } from '@portal/contract/durations';
import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useDependencies } from '../ports/portal-dependencies';
import { useRequiredContext } from '../react/use-required-context';

const REACHABILITY_POLL_INTERVAL_MS = 5 * SECOND_MS;

interface ClientSession {
  token: string;
  onExpired: () => void;
  onAccountDeleted: () => void;
}

interface Connection {
  /** False when the phone has no network or the last request did not reach the server. */
  isOnline: boolean;
  /** Creates a client whose requests update `isOnline`. */
  createClient: (session?: ClientSession) => ApiClient;
}

const ConnectionContext = createContext<Connection | null>(null);

export function ConnectionProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiBaseUrl, network } = useDependencies();
  const [isOnline, setIsOnline] = useState(true);
  const disconnectionCountRef = useRef(0);

  const createClient = useCallback<Connection['createClient']>(
    (session) => {
      const client = createApiClient({
        baseUrl: apiBaseUrl,
        token: session?.token,
        fetch: network.fetch,
      });

      return {
        callRoute: async (route, input) => {
          const disconnectionCount = disconnectionCountRef.current;

          try {
            const output = await client.callRoute(route, input);
            // A request that started before a disconnection says nothing about the time after it.
            if (disconnectionCount === disconnectionCountRef.current) setIsOnline(true);
            return output;
          } catch (error) {
            setIsOnline(
              !hasErrorCode(error, 'network_unavailable') &&
                !hasErrorCode(error, 'service_unavailable'),
            );
            if (hasErrorCode(error, 'unauthenticated')) session?.onExpired();
            if (hasErrorCode(error, 'account_deleted')) session?.onAccountDeleted();
            throw error;
          }
        },
      };
    },
    [apiBaseUrl, network],
  );

  useEffect(
    () =>
      network.subscribeToConnectivity((isConnected) => {
        if (!isConnected) disconnectionCountRef.current += 1;
        setIsOnline(isConnected);
      }),
    [network],
  );

  useEffect(() => {
    if (isOnline) return;

    const timer = setInterval(() => {
      // The client records the outcome in isOnline.
      createClient()
        .callRoute(routes.getReadiness, {})
        .catch(() => undefined);
    }, REACHABILITY_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, createClient]);

  const connection = useMemo(() => ({ isOnline, createClient }), [isOnline, createClient]);
  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext, 'ConnectionProvider');
}
