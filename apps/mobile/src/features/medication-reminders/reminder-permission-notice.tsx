import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction } from '../../react/use-async-action';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { usePushPermission, useRequestPushPermission } from '../notifications/use-push-permission';

function ExactAlarmNotice(): ReactNode {
  const { t } = useTranslation();
  const { reminderNotifications } = useDependencies();
  const { data: isGranted, refetch } = useQuery({
    queryKey: [null, 'exactAlarmPermission'],
    queryFn: reminderNotifications.hasExactAlarmPermission,
  });
  const request = useAsyncAction(async () => {
    await reminderNotifications.requestExactAlarmPermission();
    await refetch();
  });

  if (isGranted !== false) return null;

  return (
    <Notice tone="warning" message={t('reminders.inexactAlarms')}>
      <ErrorNotice error={request.error} />
      <Button label={t('reminders.allowAlarms')} onPress={request.start} />
    </Notice>
  );
}

/** Renders nothing when this phone can deliver reminders on time. */
export function ReminderPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { externalApps } = useDependencies();
  const permission = usePushPermission();
  const request = useRequestPushPermission();

  if (!permission) return null;
  if (permission === 'granted') return <ExactAlarmNotice />;

  return (
    <Notice tone="warning" message={t('reminders.notificationsOff')}>
      <ErrorNotice error={request.error} />
      {permission === 'requestable' ? (
        <Button label={t('notifications.permission.request')} onPress={request.start} />
      ) : (
        <Button
          label={t('common.openSettings')}
          onPress={() => void externalApps.openSystemSettings()}
        />
      )}
    </Notice>
  );
}
