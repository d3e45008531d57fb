import { SECOND_MS } from '@portal/contract/durations';
import { hasErrorCode } from '@portal/contract/errors';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** Every query refreshes itself, and is read again after any change. */
export function createQueryClient(onAccessRefused: () => void): QueryClient {
  const onError = (error: unknown): void => {
    if (hasErrorCode(error, 'unauthenticated') || hasErrorCode(error, 'forbidden'))
      onAccessRefused();
  };

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({
      onSuccess: () => {
        // A page that is opened again must not show the state before the change.
        queryClient.removeQueries({ type: 'inactive' });
        // The mutation stays pending until this resolves, so its dialog closes on current data.
        return queryClient.invalidateQueries();
      },
      onError: (error) => {
        onError(error);
        // A colleague may have changed the record, or only the response may have been lost.
        void queryClient.invalidateQueries();
      },
    }),
    defaultOptions: {
      queries: {
        // A page that SessionGate hides has no observers. Without its data, it would lose its forms.
        gcTime: Infinity,
        refetchInterval: REFRESH_INTERVAL_MS,
        retry: false,
        networkMode: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
