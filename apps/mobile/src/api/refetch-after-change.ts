import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { isDownloadQuery } from './query-keys';

/** `invalidateQueries` alone keeps a query's first request, whose response may predate the change. */
export async function refetchAfterChange(
  queryClient: QueryClient,
  filters: Pick<QueryFilters, 'queryKey'> = {},
): Promise<void> {
  // A change never alters the file of a fileKey, and a cancelled download would restart at byte 0.
  await queryClient.cancelQueries({
    ...filters,
    predicate: ({ queryKey }) => !isDownloadQuery(queryKey),
  });
  await queryClient.invalidateQueries(filters);
}
