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
  const unsentEntryCount = useUnsentEntryCount();
  const unsentDoseCount = useUnsentDoseCount();
  const pendingUploadCount = usePendingUploadCount();

  const sentences = [
    unsentEntryCount > 0 && t('settings.unsentEntries', { count: unsentEntryCount }),
    unsentDoseCount > 0 && t('settings.unsentDoses', { count: unsentDoseCount }),
    pendingUploadCount > 0 && t('settings.pendingUploads', { count: pendingUploadCount }),
  ].filter(Boolean);
  if (sentences.length === 0) return t('settings.signOutMessage');

  return [...sentences, t('settings.unsentWarning')].join(' ');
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
