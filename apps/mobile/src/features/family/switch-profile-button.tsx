import type { Profile } from '@portal/contract/family';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveFlow } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { Button } from '../../ui/button';

/** Selects `relative` and shows Home. */
export function SwitchProfileButton({ relative }: { relative: Profile }): ReactNode {
  const { t } = useTranslation();
  const { selectProfile } = useProfiles();

  function switchProfile(): void {
    selectProfile(relative.id);
    leaveFlow('/');
  }

  return <Button label={t('family.switchTo', { name: relative.name })} onPress={switchProfile} />;
}
