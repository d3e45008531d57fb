import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/** `invalidateQueries` alone keeps a query's first request, whose response may predate the change. */
export async function refetchAfterChange(
  queryClient: QueryClient,
  filters: QueryFilters = {},
): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
