import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { usePushPermission, useRequestPushPermission } from './use-push-permission';

/** Gives the reason before the system prompt. Renders nothing once the user has decided. */
export function PushPermissionRequest({ reason }: { reason?: string }): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  if (permission !== 'requestable') return null;

  return (
    <Notice
      title={t('notifications.permission.title')}
      message={reason ?? t('notifications.permission.reason')}
    >
      <ErrorNotice error={requestPermission.error} />
      <Button
        label={t('notifications.permission.request')}
        isLoading={requestPermission.isPending}
        onPress={requestPermission.start}
      />
    </Notice>
  );
}

/** Links to system settings. Renders nothing unless the permission is blocked. */
export function PushBlockedNotice(): ReactNode {
  const { t } = useTranslation();
  const { externalApps } = useDependencies();

  if (usePushPermission() !== 'blocked') return null;

  return (
    <Notice
      tone="warning"
      title={t('notifications.permission.blockedTitle')}
      message={t('notifications.permission.blockedMessage')}
    >
      <Button
        label={t('common.openSettings')}
        onPress={() => void externalApps.openSystemSettings()}
      />
    </Notice>
  );
}
