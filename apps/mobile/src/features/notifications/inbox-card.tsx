import type { InboxItem } from '@portal/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { useDependencies } from '../../ports/portal-dependencies';
import { convertToPhoneTime } from '../../time/phone-time';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { StatusBadge } from '../../ui/status-badge';
import { useAppointmentTime } from '../appointments/use-appointment-time';
import { ICON_BY_NOTIFICATION_TYPE } from './notification-icons';

export function InboxCard({ item, onPress }: { item: InboxItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { formatDateTime } = useFormatters();
  const { formatPhoneTime } = useAppointmentTime();
  const isUnread = item.readAt === null;
  const phoneTime = item.videoCallStartsAt && formatPhoneTime(item.videoCallStartsAt);

  return (
    <Card onPress={onPress}>
      <Row style={styles.content}>
        <IconTile
          icon={ICON_BY_NOTIFICATION_TYPE[item.type]}
          tone={isUnread ? 'info' : 'neutral'}
        />
        <Column gap="xs" isFlexible>
          <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{item.title}</AppText>
          <AppText variant="caption">{item.body}</AppText>
          {phoneTime && (
            <AppText variant="caption">{t('appointments.phoneTime', { phoneTime })}</AppText>
          )}
          <Row gap="sm" isWrapping style={styles.footer}>
            <AppText variant="caption" color="textSecondary">
              {formatDateTime(convertToPhoneTime(new Date(item.createdAt), clock))}
            </AppText>
            {isUnread && <StatusBadge tone="info" label={t('notifications.unread')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start' },
  footer: { justifyContent: 'space-between' },
});
