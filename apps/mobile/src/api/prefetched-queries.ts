import type { ApiClient } from '@portal/contract/api-client';
import type { Profile } from '@portal/contract/family';
import type { RouteInput, RouteOutput } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import type { QueryKey, QueryMeta } from '@tanstack/react-query';
import { buildQueryKey, isRouteQuery } from './query-keys';

/** `AccountCache` keeps these current for every active profile, so they work offline unopened. */
export const PREFETCHED_ROUTES = [routes.getMedicationSchedule, routes.getEmergencyCard];

type PrefetchedRoute = (typeof PREFETCHED_ROUTES)[number];

export function isPrefetchedQuery(queryKey: QueryKey): boolean {
  return PREFETCHED_ROUTES.some((route) => isRouteQuery(queryKey, route));
}

export function buildPrefetchedQuery<Route extends PrefetchedRoute>(
  api: ApiClient,
  route: Route,
  { id: profileId, relation }: Profile,
): { queryKey: QueryKey; queryFn: () => Promise<RouteOutput<Route>>; meta: QueryMeta } {
  const input = { params: { profileId } } as RouteInput<Route>;

  return {
    queryKey: buildQueryKey(route, input),
    queryFn: () => api.callRoute(route, input),
    meta: { isPersisted: true, isRelativeData: relation !== 'self' },
  };
}
