import { routes } from '@portal/contract/route-table';
import type { WaitlistEntry, WaitlistRequest } from '@portal/contract/waitlist';
import { useAccountCache } from '../../../api/account-cache-provider';
import { replaceResponse, updateResponse, type CacheUpdate } from '../../../api/cache-updates';
import { useCheckedAction, type CheckedAction } from '../../../api/use-checked-action';
import { useRouteQuery } from '../../../api/use-route-query';
import { useSelectedProfile } from '../../../session/profile-context';
import type { ViewableQuery } from '../../../ui/query-view';

// A new position sends no live event, so entries are fetched on every visit.
const ENTRY_OPTIONS = { isPersisted: true, staleTime: 0 };

/** Empty until the list has loaded. */
export function useWaitlistEntries(): WaitlistEntry[] {
  const { id: profileId } = useSelectedProfile();
  const query = useRouteQuery(routes.listWaitlistEntries, { params: { profileId } }, ENTRY_OPTIONS);

  return query.data?.items ?? [];
}

export function useWaitlistEntry(waitlistEntryId: string): ViewableQuery<WaitlistEntry> {
  const { id: profileId } = useSelectedProfile();
  const cache = useAccountCache();
  const { data, error, refetch } = useRouteQuery(
    routes.getWaitlistEntry,
    { params: { profileId, waitlistEntryId } },
    ENTRY_OPTIONS,
  );
  const list = cache.findResponse(routes.listWaitlistEntries, { params: { profileId } });

  return { data: data ?? list?.items.find(({ id }) => id === waitlistEntryId), error, refetch };
}

function buildCacheUpdates(entry: WaitlistEntry): CacheUpdate[] {
  const { id: waitlistEntryId, profileId } = entry;

  return [
    replaceResponse(routes.getWaitlistEntry, { params: { profileId, waitlistEntryId } }, entry),
    updateResponse(routes.listWaitlistEntries, { params: { profileId } }, (page) => {
      const otherEntries = page.items.filter(({ id }) => id !== waitlistEntryId);
      return {
        ...page,
        items: entry.status === 'waiting' ? [...otherEntries, entry] : otherEntries,
      };
    }),
  ];
}

export function useJoinWaitlist(
  onSuccess: (entry: WaitlistEntry) => void,
): CheckedAction<WaitlistRequest> {
  const { id: profileId } = useSelectedProfile();

  return useCheckedAction({
    change: { topic: 'waitlist', profileId },
    sendRequest: (api, body) => api.callRoute(routes.joinWaitlist, { params: { profileId }, body }),
    readRecord: (api, { id }) =>
      api.callRoute(routes.getWaitlistEntry, { params: { profileId, waitlistEntryId: id } }),
    buildCacheUpdates,
    onSuccess,
  });
}

export function useWithdrawWaitlistEntry({ id, profileId }: WaitlistEntry): CheckedAction<void> {
  const params = { profileId, waitlistEntryId: id };

  return useCheckedAction({
    change: { topic: 'waitlist', profileId, recordId: id },
    sendRequest: (api) => api.callRoute(routes.withdrawWaitlistEntry, { params }),
    readRecord: (api) => api.callRoute(routes.getWaitlistEntry, { params }),
    hasChange: ({ status }) => status !== 'waiting',
    buildCacheUpdates,
  });
}
