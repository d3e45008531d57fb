import type { Profile } from '@portal/contract/family';
import { createContext, useMemo, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../react/use-required-context';
import { useProfileDataRemoval } from './use-profile-data-removal';

interface Profiles {
  /** In every consent status. */
  profiles: Profile[];
  activeProfiles: Profile[];
  selfProfile: Profile;
  selectedProfile: Profile;
  /** True when the selected relative's consent has ended. `selectedProfile` is then the self profile. */
  isSelectionLost: boolean;
  selectProfile: (profileId: string) => void;
}

interface ProfileProviderProps {
  profiles: Profile[];
  selfProfile: Profile;
  children: ReactNode;
}

const ProfileContext = createContext<Profiles | null>(null);

export function ProfileProvider({
  profiles,
  selfProfile,
  children,
}: ProfileProviderProps): ReactNode {
  const [selectedProfileId, selectProfile] = useState(selfProfile.id);

  const value = useMemo((): Profiles => {
    const activeProfiles = profiles.filter((profile) => profile.consentStatus === 'active');
    const selectedProfile = activeProfiles.find((profile) => profile.id === selectedProfileId);

    return {
      profiles,
      activeProfiles,
      selfProfile,
      selectedProfile: selectedProfile ?? selfProfile,
      isSelectionLost: !selectedProfile,
      selectProfile,
    };
  }, [profiles, selfProfile, selectedProfileId]);

  useProfileDataRemoval(value.activeProfiles);

  return <ProfileContext value={value}>{children}</ProfileContext>;
}

export function useProfiles(): Profiles {
  return useRequiredContext(ProfileContext, 'ProfileProvider');
}

export function useSelectedProfile(): Profile {
  return useProfiles().selectedProfile;
}
