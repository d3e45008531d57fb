import { useState } from 'react';
import { useSelectedProfile } from './profile-context';

/**
 * Follows `data`, but keeps the previous value when a failed refetch makes it undefined. It never
 * returns the value of a profile that is no longer selected.
 */
export function useLastProfileData<Data>(data: Data | undefined): Data | undefined {
  const { id: profileId } = useSelectedProfile();
  const [last, setLast] = useState({ profileId, data });
  if (data !== undefined && data !== last.data) setLast({ profileId, data });

  return data ?? (last.profileId === profileId ? last.data : undefined);
}
