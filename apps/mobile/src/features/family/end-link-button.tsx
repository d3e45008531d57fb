import type { Profile } from '@portal/contract/family';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { DestructiveButton } from '../../ui/destructive-button';
import { ErrorNotice } from '../../ui/notice';
import { useRemoveRelative, useRevokeConsent } from './family-queries';

/** Revokes an active link, or removes a pending or revoked one from the list. */
export function EndLinkButton({ relative }: { relative: Profile }): ReactNode {
  const { t } = useTranslation();
  const actions = {
    revoke: useRevokeConsent(relative.id),
    remove: useRemoveRelative(relative.id, closeScreen),
  };
  const actionName = relative.consentStatus === 'active' ? 'revoke' : 'remove';
  const action = actions[actionName];

  return (
    <>
      <ErrorNotice error={action.error} />
      <DestructiveButton
        label={t(`family.${actionName}`)}
        confirmation={{
          title: t(`family.${actionName}Question`, { name: relative.name }),
          message: t(`family.${actionName}Message`),
        }}
        isLoading={action.isPending}
        onConfirm={() => action.start()}
      />
    </>
  );
}
