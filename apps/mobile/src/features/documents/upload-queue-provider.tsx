import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useDependencies } from '../../ports/portal-dependencies';
import { useRequiredContext } from '../../react/use-required-context';
import { useProfiles } from '../../session/profile-context';
import { useSession } from '../../session/session-context';
import { UploadQueue, type QueuedUpload } from './upload-queue';

const UploadQueueContext = createContext<UploadQueue | null>(null);

export function UploadQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const { api, storage } = useSession();
  const { activeProfiles } = useProfiles();
  const [queue] = useState(
    () =>
      new UploadQueue({
        dependencies,
        api,
        storage,
        refetchDocuments: () => queryClient.invalidateQueries(),
      }),
  );

  useEffect(() => {
    queue.setActiveProfiles(activeProfiles.map((profile) => profile.id));
  }, [queue, activeProfiles]);

  // Aborts the transfers when the session ends.
  useEffect(() => () => queue.setActiveProfiles([]), [queue]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

export function useUploadQueue(): UploadQueue {
  return useRequiredContext(UploadQueueContext, 'UploadQueueProvider');
}

/** Returns the unfinished uploads of all active profiles. */
export function useQueuedUploads(): QueuedUpload[] {
  const { store } = useUploadQueue();
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}

export function usePendingUploadCount(): number {
  return useQueuedUploads().length;
}
