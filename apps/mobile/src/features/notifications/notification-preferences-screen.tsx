import {
  notificationTypeSchema,
  type NotificationPreferenceChanges,
  type NotificationPreferences,
  type NotificationType,
} from '@portal/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AsyncAction } from '../../react/use-async-action';
import { AppText } from '../../ui/app-text';
import { ListGroup, SwitchRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { getNotificationAppearance } from './notification-appearance';
import { useNotificationPreferences, useSaveNotificationPreferences } from './notification-queries';
import { PushBlockedNotice, PushPermissionRequest } from './push-permission-notice';

interface PreferenceSwitchesProps {
  preferences: NotificationPreferences;
  savePreferences: AsyncAction<NotificationPreferenceChanges>;
}

function PreferenceSwitches({ preferences, savePreferences }: PreferenceSwitchesProps): ReactNode {
  const { t } = useTranslation();

  function saveType(type: NotificationType, isEnabled: boolean): void {
    savePreferences.start(isEnabled ? { typesToUnmute: [type] } : { typesToMute: [type] });
  }

  return (
    <>
      <AppText color="textSecondary">{t('notifications.preferencesIntroduction')}</AppText>
      <ListGroup>
        {notificationTypeSchema.options.map((type) => (
          <SwitchRow
            key={type}
            icon={getNotificationAppearance(type).icon}
            title={t(`notifications.types.${type}`)}
            value={!preferences.mutedTypes.includes(type)}
            isDisabled={savePreferences.isPending}
            onChange={(isEnabled) => saveType(type, isEnabled)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title={t('notifications.showDetails')}
          subtitle={t('notifications.showDetailsHint')}
          value={preferences.showsDetails}
          isDisabled={savePreferences.isPending}
          onChange={(showsDetails) => savePreferences.start({ showsDetails })}
        />
      </ListGroup>
    </>
  );
}

export function NotificationPreferencesScreen(): ReactNode {
  const { t } = useTranslation();
  const preferencesQuery = useNotificationPreferences();
  const savePreferences = useSaveNotificationPreferences();

  return (
    <Screen
      title={t('notifications.preferencesTitle')}
      footer={savePreferences.error ? <ErrorNotice error={savePreferences.error} /> : null}
    >
      <PushPermissionRequest />
      <PushBlockedNotice />
      <QueryView query={preferencesQuery}>
        {(preferences) => (
          <PreferenceSwitches preferences={preferences} savePreferences={savePreferences} />
        )}
      </QueryView>
    </Screen>
  );
}
