import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { leaveFlow } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { useEndedLinkMessage } from '../family/use-ended-link-message';

/** Selects the profile that a link names, and returns to Home when the selected profile is not active. */
export function useProfileNavigation(): void {
  const { selfProfile, isSelectionLost, selectProfile } = useProfiles();
  const pathname = usePathname();
  const { profileId: linkedProfileId } = useGlobalSearchParams<{ profileId?: string }>();

  useEndedLinkMessage();

  useEffect(() => {
    if (linkedProfileId) selectProfile(linkedProfileId);
  }, [linkedProfileId, selectProfile]);

  useEffect(() => {
    if (!isSelectionLost) return;

    // The selection is reset only on Home, so no open form is ever attached to another profile.
    if (pathname === '/') selectProfile(selfProfile.id);
    else leaveFlow('/');
  }, [isSelectionLost, pathname, selectProfile, selfProfile.id]);
}
