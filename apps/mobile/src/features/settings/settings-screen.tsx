import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/session-context';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();

  return (
    <Screen title={t('shell.menu.settings.title')}>
      <Button variant="secondary" label={t('settings.signOut')} onPress={() => void signOut()} />
    </Screen>
  );
}
