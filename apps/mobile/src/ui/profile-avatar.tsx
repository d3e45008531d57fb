import type { Profile } from '@portal/contract/family';
import type { ReactNode } from 'react';
import { useProfiles } from '../session/profile-context';
import { Avatar } from './avatar';
import type { Tint } from './theme';

const RELATIVE_TINTS: Tint[] = ['warning', 'success', 'purple', 'teal'];

/** The account holder has the brand colour, and each relative the next of `RELATIVE_TINTS`. */
export function useProfileTint(profileId: string): Tint {
  const relatives = useProfiles().profiles.filter(({ relation }) => relation !== 'self');
  const relativeIndex = relatives.findIndex(({ id }) => id === profileId);

  return RELATIVE_TINTS[relativeIndex % RELATIVE_TINTS.length] ?? 'info';
}

export function ProfileAvatar({
  profile,
  size = 40,
}: {
  profile: Pick<Profile, 'id' | 'name'>;
  size?: number;
}): ReactNode {
  return <Avatar name={profile.name} tone={useProfileTint(profile.id)} size={size} />;
}
