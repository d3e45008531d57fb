import type { ApiClient } from '@portal/contract/api-client';
import type { RouteDefinition, RouteInput } from '@portal/contract/route';
import type { Query, QueryClient } from '@tanstack/react-query';
import { buildPagedQueryOptions } from './paged-query-options';
import { findQueryRoute, getQueryInput } from './query-keys';

/** Derives the request from the key, because a query restored from storage has no query function. */
export async function refetchCachedQuery(
  queryClient: QueryClient,
  api: ApiClient,
  { queryKey, queryType, meta }: Query,
): Promise<void> {
  const input = getQueryInput(queryKey) as RouteInput<RouteDefinition> & { query?: object };
  const route = findQueryRoute(queryKey);
  if (!route) return;

  if (queryType === 'infinite') {
    const options = buildPagedQueryOptions(api, route, input);
    await queryClient.prefetchInfiniteQuery({ queryKey, meta, ...options });
  } else {
    await queryClient.prefetchQuery({ queryKey, meta, queryFn: () => api.callRoute(route, input) });
  }
}
