import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ProfileAvatar } from '../../ui/profile-avatar';
import { Screen } from '../../ui/screen';
import { AppLockSetting } from '../app-lock/app-lock-setting';
import { HealthSyncRow } from '../health-sync/health-sync-row';
import { PrivacyPolicyRow } from '../privacy-policy/privacy-policy-links';
import { LanguageSetting } from './language-setting';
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
        <PrivacyPolicyRow />
      </ListGroup>
      <AppLockSetting />
      <ListGroup>
        <HealthSyncRow />
      </ListGroup>
      <LanguageSetting />
      <SignOutButton />
      <Button
        variant="text"
        label={t('settings.deletion.title')}
        onPress={() => openScreen('/settings/delete-account')}
      />
    </Screen>
  );
}
