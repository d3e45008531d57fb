import { SECOND_MS } from '@portal/contract/durations';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useAccountCache } from '../api/account-cache-provider';
import { useDependencies } from '../ports/portal-dependencies';
import { useIsInForeground } from '../react/use-is-in-foreground';
import { useRequiredContext } from '../react/use-required-context';
import { useProfiles } from '../session/profile-context';
import { useSession } from '../session/session-context';
import { useConnection } from './connection-provider';
import type { QueueHandler, QueueItem } from './queue-item';
import { WriteQueue, type SendAttempt } from './write-queue';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

interface WriteQueueProviderProps {
  handlers: QueueHandler[];
  children: ReactNode;
}

const WriteQueueContext = createContext<WriteQueue | null>(null);

/** Sends the queued items of every active profile, whichever profile is selected. */
export function WriteQueueProvider({ handlers, children }: WriteQueueProviderProps): ReactNode {
  const { localFiles } = useDependencies();
  const { api, storage } = useSession();
  const { activeProfiles } = useProfiles();
  const { isOnline } = useConnection();
  const isInForeground = useIsInForeground();
  const cache = useAccountCache();
  const [queue] = useState(() => new WriteQueue({ api, storage, localFiles }, cache, handlers));

  useEffect(() => {
    const loading = queue.loadProfiles(activeProfiles.map((profile) => profile.id));
    if (!isOnline || !isInForeground) return;

    void loading.then(() => queue.flushItems());
    const timer = setInterval(() => void queue.flushItems(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queue, activeProfiles, isOnline, isInForeground]);

  // Aborts the transfers when the session ends.
  useEffect(() => () => void queue.loadProfiles([]), [queue]);

  return <WriteQueueContext value={queue}>{children}</WriteQueueContext>;
}

export function useWriteQueue(): WriteQueue {
  return useRequiredContext(WriteQueueContext, 'WriteQueueProvider');
}

/** The items of `handler` for all active profiles. */
export function useQueueItems<Payload>(handler: QueueHandler<Payload>): QueueItem<Payload>[] {
  const { subscribe, getSnapshot } = useWriteQueue().items;
  const items = useSyncExternalStore(subscribe, getSnapshot);

  return useMemo(
    () => items.filter((item) => item.kind === handler.kind) as QueueItem<Payload>[],
    [items, handler],
  );
}

export function useSendAttempt(itemId: string): SendAttempt | undefined {
  const { subscribe, getSnapshot } = useWriteQueue().attemptByItemId;
  return useSyncExternalStore(subscribe, () => getSnapshot()[itemId]);
}
