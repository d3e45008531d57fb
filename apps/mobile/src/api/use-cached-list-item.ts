import type { Page } from '@portal/contract/pagination';
import type { RouteDefinition } from '@portal/contract/route';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

/** Finds a record in the cached pages of `listRoute`, so that a listed record opens offline too. */
export function useCachedListItem<Item extends { id: string }>(
  listRoute: RouteDefinition,
  profileId: string,
  itemId: string,
): Item | undefined {
  return useQueryClient()
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [profileId, listRoute.path] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === itemId);
}
