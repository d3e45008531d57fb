import type { Profile } from '@portal/contract/family';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { useDependencies } from '../../ports/portal-dependencies';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/notice';
import { useRemoveRelative, useRevokeConsent } from './family-queries';

/** Revokes an active link, or removes a pending or revoked one from the list. */
export function EndLinkButton({ relative }: { relative: Profile }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const actions = {
    revoke: useRevokeConsent(relative.id),
    remove: useRemoveRelative(relative.id, closeScreen),
  };
  const actionName = relative.consentStatus === 'active' ? 'revoke' : 'remove';
  const action = actions[actionName];

  async function confirmAction(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t(`family.${actionName}Question`, { name: relative.name }),
      message: t(`family.${actionName}Message`),
      confirmLabel: t(`family.${actionName}`),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) action.start();
  }

  return (
    <>
      <ErrorNotice error={action.error} />
      <Button
        variant="destructive"
        label={t(`family.${actionName}`)}
        isLoading={action.isPending}
        onPress={() => void confirmAction()}
      />
    </>
  );
}
