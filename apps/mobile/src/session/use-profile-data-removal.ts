import type { AgendaItem } from '@portal/contract/agenda';
import { MINUTE_MS } from '@portal/contract/durations';
import type { Profile } from '@portal/contract/family';
import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { buildQueryKey, getQueryProfileId, isRouteQuery } from '../api/query-keys';
import { isExpiredRelativeData } from '../offline/cache-persister';
import { useDependencies } from '../ports/portal-dependencies';
import { useIsInForeground } from '../react/use-is-in-foreground';
import { useSession } from './session-context';

/** Removes the cache, stored values and files of inactive profiles, and relatives' expired cache. */
export function useProfileDataRemoval(activeProfiles: Profile[]): void {
  const { clock, localFiles } = useDependencies();
  const { storage } = useSession();
  const queryClient = useQueryClient();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    const activeProfileIds = activeProfiles.map((profile) => profile.id);

    queryClient.removeQueries({
      predicate: ({ queryKey }) => {
        // A pending relative can be edited, and the form's query is removed when it closes.
        if (isRouteQuery(queryKey, routes.getRelativeDetails)) return false;

        const profileId = getQueryProfileId(queryKey);
        return profileId !== null && !activeProfileIds.includes(profileId);
      },
    });

    const agendaKey = buildQueryKey(routes.listAgenda, {});
    const agenda = queryClient.getQueryData<Page<AgendaItem>>(agendaKey);
    if (agenda?.items.some(({ profileId }) => !activeProfileIds.includes(profileId)))
      void queryClient.resetQueries({ queryKey: agendaKey });

    void storage.retainProfiles(activeProfileIds);
    void localFiles.retainProfiles(activeProfileIds);
  }, [activeProfiles, queryClient, storage, localFiles]);

  useEffect(() => {
    if (!isInForeground) return;

    function resetExpiredQueries(): void {
      const expiredQueries = queryClient
        .getQueryCache()
        .findAll({ predicate: (query) => isExpiredRelativeData(query, clock.now()) });
      for (const { queryKey } of expiredQueries)
        void queryClient.resetQueries({ queryKey, exact: true });
    }

    resetExpiredQueries();
    const timer = setInterval(resetExpiredQueries, MINUTE_MS);
    return () => clearInterval(timer);
  }, [isInForeground, queryClient, clock]);
}
