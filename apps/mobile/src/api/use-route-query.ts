import type { Profile } from '@portal/contract/family';
import type { Page } from '@portal/contract/pagination';
import type { RouteDefinition, RouteInput, RouteOutput } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '../session/session-context';
import { useAccountCache } from './account-cache-provider';
import { buildPagedQueryOptions, type PageItem } from './paged-query-options';
import { buildQueryKey, getQueryProfileId } from './query-keys';

interface RouteQueryOptions {
  /** Stores the response in the encrypted cache, for offline reading. */
  isPersisted?: boolean;
  /** For a response that mixes the account's profiles. It expires like a relative's data. */
  coversAllProfiles?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number | false;
}

/** `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function useQueryOptions(
  route: RouteDefinition,
  input: object,
  { isPersisted, coversAllProfiles = false, ...options }: RouteQueryOptions,
): Omit<RouteQueryOptions, 'isPersisted'> & { queryKey: QueryKey; meta: QueryMeta } {
  const queryKey = buildQueryKey(route, input);
  const profileId = getQueryProfileId(queryKey);

  const profiles = useQueryClient().getQueryData<Page<Profile>>(
    buildQueryKey(routes.listProfiles, {}),
  );
  const isRelativeData = profiles?.items.some(
    ({ id, relation }) => (coversAllProfiles || id === profileId) && relation !== 'self',
  );

  return { ...options, queryKey, meta: { isPersisted, isRelativeData } };
}

/** A screen that opens on outdated data waits for the refetch. See `AccountCache`. */
function useCurrentResult<Result extends { isFetchedAfterMount: boolean }>(
  queryKey: QueryKey,
  result: Result,
): Result {
  const cache = useAccountCache();
  const queryHash = hashKey(queryKey);
  const wasOutdatedAtMount = useMemo(() => cache.isOutdated(queryHash), [cache, queryHash]);

  return wasOutdatedAtMount && !result.isFetchedAfterMount
    ? { ...result, data: undefined }
    : result;
}

export function useRouteQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  options: RouteQueryOptions = {},
): UseQueryResult<RouteOutput<Route>> {
  const { api } = useSession();
  const queryOptions = useQueryOptions(route, input, options);
  const result = useQuery({ ...queryOptions, queryFn: () => api.callRoute(route, input) });

  return useCurrentResult(queryOptions.queryKey, result);
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** For a route that takes `query.cursor` and returns `{items, nextCursor}`. */
export function usePagedRouteQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route> & { query: object },
  options: RouteQueryOptions = {},
): PagedQuery<PageItem<Route>> {
  const { api } = useSession();
  const queryOptions = useQueryOptions(route, input, options);
  const result = useInfiniteQuery({
    ...queryOptions,
    ...buildPagedQueryOptions(api, route, input),
    select: flattenPages,
  });

  // By default the next page cancels a refetch, which would leave the earlier pages outdated.
  async function fetchNextPage(): Promise<PagedQuery<PageItem<Route>>> {
    if (result.isRefetching) await result.refetch({ cancelRefetch: false });
    return result.fetchNextPage({ cancelRefetch: false });
  }

  return useCurrentResult(queryOptions.queryKey, { ...result, fetchNextPage });
}
