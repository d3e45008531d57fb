import type { HomeSummary } from '@portal/contract/home';
import { INDICATOR_UNITS } from '@portal/contract/indicator-rules';
import { convertToReading, type IndicatorEntry } from '@portal/contract/indicators';
import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { buildQueryKey } from '../../api/query-keys';
import { refetchAfterChange } from '../../api/refetch-after-change';
import type { QueuedEntry } from './queued-entry';

function convertToStoredEntry({ id, input }: QueuedEntry): IndicatorEntry {
  return {
    ...convertToReading(input),
    id,
    systolic: input.type === 'bloodPressure' ? input.systolic : null,
    unit: INDICATOR_UNITS[input.type],
    measuredAt: input.measuredAt,
    source: 'manual',
    note: input.note,
  };
}

function omitEntry(items: IndicatorEntry[], { id }: QueuedEntry): IndicatorEntry[] {
  return items.filter((item) => item.id !== id);
}

/** The position does not matter, because `mergeEntries` sorts the items for display. */
function applyEntry(items: IndicatorEntry[], entry: QueuedEntry): IndicatorEntry[] {
  const otherItems = omitEntry(items, entry);
  return entry.status === 'deleted' ? otherItems : [convertToStoredEntry(entry), ...otherItems];
}

function cacheEntry(queryClient: QueryClient, entry: QueuedEntry): void {
  const params = { profileId: entry.profileId };
  const listInput = { params: { ...params, type: entry.input.type }, query: {} };

  queryClient.setQueryData<InfiniteData<Page<IndicatorEntry>>>(
    buildQueryKey(routes.listIndicatorEntries, listInput),
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, pageIndex) => ({
          ...page,
          items: pageIndex === 0 ? applyEntry(page.items, entry) : omitEntry(page.items, entry),
        })),
      },
  );
  queryClient.setQueryData<Page<IndicatorEntry>>(
    buildQueryKey(routes.listLatestIndicators, { params }),
    (page) => page && { ...page, items: applyEntry(page.items, entry) },
  );
  queryClient.setQueryData<HomeSummary>(
    buildQueryKey(routes.getHomeSummary, { params }),
    (summary) =>
      summary && { ...summary, latestIndicators: applyEntry(summary.latestIndicators, entry) },
  );
}

/**
 * Copies `entries` into the cached responses, then refetches. The refetch alone can fail and skips
 * closed screens, and a user who cannot see a saved reading offline would enter it again.
 */
export async function cacheAcknowledgedEntries(
  queryClient: QueryClient,
  profileId: string,
  entries: QueuedEntry[],
): Promise<void> {
  for (const entry of entries) cacheEntry(queryClient, entry);
  await refetchAfterChange(queryClient, { queryKey: [profileId] });
}
