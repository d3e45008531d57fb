import { routes } from '@portal/contract/route-table';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { buildQueryKey } from '../../api/query-keys';
import { useDependencies } from '../../ports/portal-dependencies';
import { useProfiles } from '../../session/profile-context';

/**
 * Empties the cache and downloads of a profile when it is unlinked. The app can miss the event of an
 * unlinking, and the hospital records of closed screens would then stay readable offline.
 */
export function useUnlinkedCacheReset(): void {
  const { localFiles } = useDependencies();
  const queryClient = useQueryClient();
  const { activeProfiles } = useProfiles();
  const linkedProfileIdsRef = useRef<string[]>([]);

  useEffect(() => {
    for (const { id, isLinked } of activeProfiles) {
      const wasLinked = linkedProfileIdsRef.current.includes(id);
      if (!wasLinked || isLinked) continue;

      localFiles.deleteDownloads(id);
      void queryClient.resetQueries({ queryKey: [id] });
      void queryClient.resetQueries({ queryKey: buildQueryKey(routes.listAgenda, {}) });
    }

    linkedProfileIdsRef.current = activeProfiles
      .filter(({ isLinked }) => isLinked)
      .map(({ id }) => id);
  }, [activeProfiles, localFiles, queryClient]);
}
