import type { ReactNode } from 'react';
import { useLiveUpdates } from '../../api/use-live-updates';
import { ProfileProvider } from '../../session/profile-context';
import { QueryFallback } from '../../ui/query-view';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { useProfileList } from '../account/account-queries';
import { FirstLaunchScreen } from '../account/first-launch-screen';

/** Shows the first-launch form until the account has a self profile. */
export function ProfileGate({ children }: { children: ReactNode }): ReactNode {
  const profileList = useProfileList();
  useLiveUpdates();

  if (!profileList.data) {
    return (
      <StandaloneScreen>
        <QueryFallback query={profileList} />
      </StandaloneScreen>
    );
  }

  const profiles = profileList.data.items;
  const selfProfile = profiles.find((profile) => profile.relation === 'self');
  if (!selfProfile) return <FirstLaunchScreen />;

  return (
    <ProfileProvider profiles={profiles} selfProfile={selfProfile}>
      {children}
    </ProfileProvider>
  );
}
