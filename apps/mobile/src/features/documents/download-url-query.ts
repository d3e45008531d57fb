import type { ApiClient } from '@portal/contract/api-client';
import { SECOND_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { buildQueryKey } from '../../api/query-keys';

// Half the lifetime of a signed URL.
const MAX_URL_AGE_MS = 30 * SECOND_MS;

export function buildDownloadUrlQuery(
  api: ApiClient,
  params: { profileId: string; documentId: string },
): FetchQueryOptions<{ url: string }> {
  return {
    queryKey: buildQueryKey(routes.getDocumentDownloadUrl, { params }),
    queryFn: () => api.callRoute(routes.getDocumentDownloadUrl, { params }),
    staleTime: MAX_URL_AGE_MS,
    gcTime: MAX_URL_AGE_MS,
  };
}
