import type { ApiClient } from '@portal/contract/api-client';
import type { Page } from '@portal/contract/pagination';
import type { RouteDefinition, RouteInput, RouteOutput } from '@portal/contract/route';

export type PageItem<Route extends RouteDefinition> =
  RouteOutput<Route> extends Page<infer Item> ? Item : never;

interface PagedQueryOptions<Item> {
  queryFn: (context: { pageParam: string | null }) => Promise<Page<Item>>;
  initialPageParam: string | null;
  getNextPageParam: (lastPage: Page<Item>) => string | null;
}

/** For a route that takes `query.cursor` and returns `{items, nextCursor}`. */
export function buildPagedQueryOptions<Route extends RouteDefinition>(
  api: ApiClient,
  route: Route,
  input: RouteInput<Route> & { query?: object },
): PagedQueryOptions<PageItem<Route>> {
  return {
    queryFn: ({ pageParam: cursor }) =>
      api.callRoute(route, {
        ...input,
        query: { ...input.query, cursor: cursor ?? undefined },
      }) as Promise<Page<PageItem<Route>>>,
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  };
}
