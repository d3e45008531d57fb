import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useConnection } from '../../offline/connection-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import { useIsInForeground } from '../../react/use-is-in-foreground';
import { useRequiredContext } from '../../react/use-required-context';
import { useProfiles } from '../../session/profile-context';
import { useSession } from '../../session/session-context';
import { HealthSync } from './health-sync';

const HealthSyncContext = createContext<HealthSync | null>(null);

/** While sync is on, runs it at launch, on return to the foreground and after a reconnection. */
export function HealthSyncProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const { api, storage } = useSession();
  const { selfProfile } = useProfiles();
  const { isOnline } = useConnection();
  const isInForeground = useIsInForeground();

  const [healthSync] = useState(
    () => new HealthSync({ ...dependencies, api, selfProfileId: selfProfile.id }, storage),
  );
  const { subscribe, getSnapshot } = healthSync.store;
  const isEnabled = useSyncExternalStore(subscribe, () => getSnapshot().checkpoint?.isEnabled);

  useEffect(() => {
    void healthSync.loadCheckpoint();
  }, [healthSync]);

  useEffect(() => {
    if (!isEnabled || !isOnline || !isInForeground) return;

    void healthSync.runSync();
    return () => healthSync.cancelSync();
  }, [healthSync, isEnabled, isOnline, isInForeground]);

  return <HealthSyncContext value={healthSync}>{children}</HealthSyncContext>;
}

export function useHealthSync(): HealthSync {
  return useRequiredContext(HealthSyncContext, 'HealthSyncProvider');
}
