import type { IndicatorType } from '@portal/contract/indicator-rules';
import type { IndicatorEntry } from '@portal/contract/indicators';
import { routes } from '@portal/contract/route-table';
import { updatePageItems, type CacheUpdate } from '../../api/cache-updates';

/**
 * Writes `storedEntry` into its cached list, or removes the entry when it is null. A user who cannot
 * see a saved reading offline would enter it again.
 */
export function updateEntryList(
  { id, profileId, type }: { id: string; profileId: string; type: IndicatorType },
  storedEntry: IndicatorEntry | null,
): CacheUpdate {
  const input = { params: { profileId, type }, query: {} };

  return updatePageItems(routes.listIndicatorEntries, input, (entries, pageIndex) => {
    const otherEntries = entries.filter((entry) => entry.id !== id);
    // The position does not matter, because mergeEntries sorts the entries for display.
    return storedEntry && pageIndex === 0 ? [storedEntry, ...otherEntries] : otherEntries;
  });
}
