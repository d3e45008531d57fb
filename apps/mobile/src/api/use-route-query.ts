import type { Profile } from '@portal/contract/family';
import type { Page } from '@portal/contract/pagination';
import type { RouteDefinition, RouteInput, RouteOutput } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../session/session-context';
import { buildQueryKey, getQueryProfileId } from './query-keys';

interface RouteQueryOptions {
  /** Stores the response in the encrypted cache, for offline reading. */
  isPersisted?: boolean;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number | false;
}

type PageItem<Route extends RouteDefinition> =
  RouteOutput<Route> extends Page<infer Item> ? Item : never;

/** `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function useQueryOptions(
  route: RouteDefinition,
  input: object,
  { isPersisted, ...options }: RouteQueryOptions,
): Omit<RouteQueryOptions, 'isPersisted'> & { queryKey: QueryKey; meta: QueryMeta } {
  const queryKey = buildQueryKey(route, input);
  const profileId = getQueryProfileId(queryKey);

  const profiles = useQueryClient().getQueryData<Page<Profile>>(
    buildQueryKey(routes.listProfiles, {}),
  );
  const isRelativeData = profiles?.items.some(
    ({ id, relation }) => id === profileId && relation !== 'self',
  );

  return { ...options, queryKey, meta: { isPersisted, isRelativeData } };
}

export function useRouteQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  options: RouteQueryOptions = {},
): UseQueryResult<RouteOutput<Route>> {
  const { api } = useSession();

  return useQuery({
    ...useQueryOptions(route, input, options),
    queryFn: () => api.callRoute(route, input),
  });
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

  return useInfiniteQuery({
    ...useQueryOptions(route, input, options),
    queryFn: ({ pageParam: cursor }) =>
      api.callRoute(route, {
        ...input,
        query: { ...input.query, cursor: cursor ?? undefined },
      }) as Promise<Page<PageItem<Route>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
  });
}
