import { useEffect, useRef } from 'react';
import { useAccountCache } from '../../api/account-cache-provider';
import { useProfiles } from '../../session/profile-context';

/**
 * Outdates the cache of a profile whose `accessRevision` has increased. A closed or offline app gets
 * no live event when the hospital retracts or restricts a record.
 */
export function useLostRecordRemoval(): void {
  const accountCache = useAccountCache();
  const { activeProfiles } = useProfiles();
  const previousProfilesRef = useRef(activeProfiles);

  useEffect(() => {
    for (const { id: profileId, accessRevision } of activeProfiles) {
      const previousProfile = previousProfilesRef.current.find(({ id }) => id === profileId);
      if (accessRevision > (previousProfile?.accessRevision ?? 0)) {
        void accountCache.applyChange({ topic: 'profiles', profileId });
      }
    }

    previousProfilesRef.current = activeProfiles;
  }, [activeProfiles, accountCache]);
}
