import type { InboxItem } from '@portal/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { StatusBadge } from '../../ui/status-badge';
import { useAppointmentTime } from '../appointments/use-appointment-time';
import { getNotificationAppearance } from './notification-appearance';

export function InboxRow({ item, onPress }: { item: InboxItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useRelativeTime();
  const { formatPhoneTime } = useAppointmentTime();
  const phoneTime = item.videoCallStartsAt && formatPhoneTime(item.videoCallStartsAt);

  return (
    <ListRow {...getNotificationAppearance(item.type)} title={item.title} onPress={onPress}>
      <AppText variant="caption">{item.body}</AppText>
      {phoneTime && (
        <AppText variant="caption">{t('appointments.phoneTime', { phoneTime })}</AppText>
      )}
      <Row gap="sm" isWrapping style={styles.footer}>
        <AppText variant="caption" color="textSecondary">
          {formatAge(item.createdAt)}
        </AppText>
        {item.readAt === null && (
          <StatusBadge isSolid tone="info" label={t('notifications.unread')} />
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 2 },
});
