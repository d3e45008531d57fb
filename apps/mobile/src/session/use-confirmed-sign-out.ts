import { useTranslation } from 'react-i18next';
import { useDependencies } from '../ports/portal-dependencies';
import { useAsyncAction, type AsyncAction } from '../react/use-async-action';
import { useSession } from './session-context';

/** Signs out after the user confirms a dialog that shows `message`. */
export function useConfirmedSignOut(message: string): AsyncAction<void> {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const { signOut } = useSession();

  return useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: t('settings.signOutTitle'),
      message,
      confirmLabel: t('settings.signOut'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await signOut();
  });
}
