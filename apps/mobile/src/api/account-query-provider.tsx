import { SECOND_MS } from '@portal/contract/durations';
import { isTransientError } from '@portal/contract/errors';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import { createPersistOptions } from '../offline/cache-persister';
import { useDependencies } from '../ports/portal-dependencies';
import { useSession } from '../session/session-context';

const STALE_TIME_MS = 30 * SECOND_MS;

function createQueryClient(): QueryClient {
  const createdAt = Date.now();

  return new QueryClient({
    queryCache: new QueryCache({
      // Cached data stays only after a network failure, a timeout or a 5xx response.
      onError: (error, query) => {
        if (!isTransientError(error)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // useLiveUpdates invalidates restored data once its socket is ready, so it is fetched once.
        refetchOnMount: ({ state }) => state.isInvalidated || state.dataUpdatedAt >= createdAt,
        // A query that is removed from memory is also removed from the persisted cache.
        gcTime: Infinity,
        // A failed request shows cached data or an error at once. useLiveUpdates refetches it.
        networkMode: 'always',
        retry: false,
      },
    },
  });
}

/** One query cache per session, restored from and saved to the account's encrypted storage. */
export function AccountQueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useDependencies();
  const { storage } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage, clock));

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
