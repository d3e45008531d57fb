import type { Profile } from '@portal/contract/family';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfiles } from '../../session/profile-context';
import { Button } from '../../ui/button';

interface SwitchProfileButtonProps {
  relative: Profile;
  /** `openScreen` inside a tab, and `leaveFlow` above the tabs. */
  navigate: (href: Href) => void;
}

/** Selects `relative` and shows Home. */
export function SwitchProfileButton({ relative, navigate }: SwitchProfileButtonProps): ReactNode {
  const { t } = useTranslation();
  const { selectProfile } = useProfiles();

  function switchProfile(): void {
    selectProfile(relative.id);
    navigate('/');
  }

  return <Button label={t('family.switchTo', { name: relative.name })} onPress={switchProfile} />;
}
