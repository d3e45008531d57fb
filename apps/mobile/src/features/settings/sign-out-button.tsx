import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/notice';
import { useConfirmedSignOut } from './use-confirmed-sign-out';

function useSignOutMessage(): string {
  const { t } = useTranslation();
  return t('settings.signOutMessage');
}

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const signOut = useConfirmedSignOut(useSignOutMessage());

  return (
    <>
      <ErrorNotice error={signOut.error} />
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('settings.signOut')}
        isLoading={signOut.isPending}
        onPress={signOut.start}
      />
    </>
  );
}
