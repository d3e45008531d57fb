import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedSignOut } from '../../session/use-confirmed-sign-out';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/notice';
import { usePendingUploadCount } from '../documents/document-queries';
import { useUnsentEntryCount } from '../indicators/indicator-queries';
import { useUnsentDoseCount } from '../medication-reminders/reminder-queries';

function useSignOutMessage(): string {
  const { t } = useTranslation();
  const unsentEntryCount = useUnsentEntryCount() + useUnsentDoseCount();
  const pendingUploadCount = usePendingUploadCount();

  if (unsentEntryCount === 0 && pendingUploadCount === 0) return t('settings.signOutMessage');

  const sentences = [
    unsentEntryCount > 0 && t('settings.unsentEntries', { count: unsentEntryCount }),
    pendingUploadCount > 0 && t('settings.pendingUploads', { count: pendingUploadCount }),
    t('settings.unsentWarning'),
  ];
  return sentences.filter(Boolean).join(' ');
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
