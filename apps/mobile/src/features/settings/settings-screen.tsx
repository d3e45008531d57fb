import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ProfileAvatar } from '../../ui/profile-avatar';
import { Screen } from '../../ui/screen';
import { HealthSyncRow } from '../health-sync/health-sync-row';
import { LanguageSetting } from './language-setting';
import { PrivacySection, SignInSection } from './security-sections';
import { SignOutButton } from './sign-out-button';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { selfProfile } = useProfiles();

  return (
    <Screen title={t('shell.menu.settings.title')}>
      <ListGroup>
        <ListRow
          leading={<ProfileAvatar profile={selfProfile} />}
          title={t('settings.profile')}
          subtitle={selfProfile.name}
          onPress={() => openScreen('/edit-profile')}
        />
        <ListRow
          icon={Bell}
          tone="warning"
          title={t('notifications.preferencesTitle')}
          subtitle={t('settings.notificationsHint')}
          onPress={() => openScreen('/settings/notifications')}
        />
      </ListGroup>
      <ListGroup>
        <HealthSyncRow />
      </ListGroup>
      <LanguageSetting />
      <PrivacySection />
      <SignInSection />
      <SignOutButton />
      <Button
        variant="text"
        label={t('settings.deletion.title')}
        onPress={() => openScreen('/settings/delete-account')}
      />
    </Screen>
  );
}
