import { SECOND_MS } from '@portal/contract/durations';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useConnection } from '../../offline/connection-provider';
import { useIsInForeground } from '../../react/use-is-in-foreground';
import { useRequiredContext } from '../../react/use-required-context';
import { useProfiles } from '../../session/profile-context';
import { useSession } from '../../session/session-context';
import { cacheAcknowledgedEntries } from './cache-acknowledged-entries';
import { EntryQueue } from './entry-queue';
import type { QueuedEntry } from './queued-entry';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

const EntryQueueContext = createContext<EntryQueue | null>(null);

/** Sends the queued entries of every active profile, whichever profile is selected. */
export function EntryQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const { api, storage } = useSession();
  const { activeProfiles } = useProfiles();
  const { isOnline } = useConnection();
  const isInForeground = useIsInForeground();
  const queryClient = useQueryClient();

  const [queue] = useState(
    () =>
      new EntryQueue({
        api,
        storage,
        onAcknowledged: (profileId, entries) =>
          cacheAcknowledgedEntries(queryClient, profileId, entries),
      }),
  );

  useEffect(() => {
    const loading = queue.loadProfiles(activeProfiles.map((profile) => profile.id));
    if (!isOnline || !isInForeground) return;

    void loading.then(() => queue.flushEntries());
    const timer = setInterval(() => void queue.flushEntries(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queue, activeProfiles, isOnline, isInForeground]);

  return <EntryQueueContext value={queue}>{children}</EntryQueueContext>;
}

export function useEntryQueue(): EntryQueue {
  return useRequiredContext(EntryQueueContext, 'EntryQueueProvider');
}

/** The queued entries of all profiles. */
export function useQueuedEntries(): QueuedEntry[] {
  const { store } = useEntryQueue();
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}

/** The number of entries that signing out would lose. */
export function useUnsentEntryCount(): number {
  return useQueuedEntries().filter((entry) => entry.status !== 'deleted').length;
}
