import type { Page } from '@portal/contract/pagination';
import type { RouteDefinition, RouteInput, RouteOutput } from '@portal/contract/route';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { PageItem } from './paged-query-options';
import { buildQueryKey } from './query-keys';

/** Writes the result of a change into one cached query, which then is not outdated by it. */
export interface CacheUpdate {
  queryKey: QueryKey;
  /** True when the new data does not build on the cached data, which may be outdated already. */
  isReplacement: boolean;
  updateData(cachedData: unknown): unknown;
}

export function replaceResponse<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  response: RouteOutput<Route>,
): CacheUpdate {
  return { queryKey: buildQueryKey(route, input), isReplacement: true, updateData: () => response };
}

/** Has no effect when the response is not cached. */
export function updateResponse<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  update: (response: RouteOutput<Route>) => RouteOutput<Route>,
): CacheUpdate {
  return {
    queryKey: buildQueryKey(route, input),
    isReplacement: false,
    updateData: (response: RouteOutput<Route> | undefined) => response && update(response),
  };
}

/** For a query of `usePagedRouteQuery`. Has no effect when the list is not cached. */
export function updatePageItems<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  update: (items: PageItem<Route>[], pageIndex: number) => PageItem<Route>[],
): CacheUpdate {
  return {
    queryKey: buildQueryKey(route, input),
    isReplacement: false,
    updateData: (list: InfiniteData<Page<PageItem<Route>>> | undefined) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
      },
  };
}
