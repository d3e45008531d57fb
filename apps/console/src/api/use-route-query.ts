import type { RouteDefinition, RouteInput, RouteOutput } from '@portal/contract/route';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './api.ts';

interface QueryOptions {
  isEnabled?: boolean;
  /** Keeps the previous rows on the screen while another page or filter loads. */
  isList?: boolean;
  /** For a large response that rarely changes. It is not read again at intervals. */
  isStatic?: boolean;
}

export function useRouteQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  { isEnabled = true, isList = false, isStatic = false }: QueryOptions = {},
): UseQueryResult<RouteOutput<Route>> {
  return useQuery({
    queryKey: [route.method, route.path, input],
    queryFn: () => api.callRoute(route, input),
    enabled: isEnabled,
    placeholderData: isList ? keepPreviousData : undefined,
    ...(isStatic && { refetchInterval: false }),
  });
}
