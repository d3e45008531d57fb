import type { InboxItem } from '@portal/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RADIUS, SPACING, useColors, useHasLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getNotificationAppearance } from './notification-appearance';

export function InboxRow({ item, onPress }: { item: InboxItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useRelativeTime();
  const { formatPhoneTime } = useAppointmentTime();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const phoneTime = item.videoCallStartsAt && formatPhoneTime(item.videoCallStartsAt);
  const isUnread = item.readAt === null;

  return (
    <Touchable onPress={onPress}>
      <Row style={styles.row}>
        {!hasLargeText && <IconTile {...getNotificationAppearance(item.type)} />}
        <Column isFlexible>
          <AppText variant="bodyStrong" style={isUnread && styles.unreadTitle}>
            {item.title}
          </AppText>
          <AppText variant="caption" color={isUnread ? 'text' : 'textSecondary'}>
            {item.body}
          </AppText>
          {phoneTime && (
            <AppText variant="caption">{t('appointments.phoneTime', { phoneTime })}</AppText>
          )}
          <AppText variant="caption" color="textSecondary" style={styles.age}>
            {formatAge(item.createdAt)}
          </AppText>
        </Column>
      </Row>
      {isUnread && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={[styles.unreadDot, { backgroundColor: colors.brand }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', padding: SPACING.md },
  age: { marginTop: SPACING.xs },
  unreadTitle: { paddingRight: SPACING.lg },
  unreadDot: {
    position: 'absolute',
    top: 19,
    right: SPACING.md,
    width: 10,
    height: 10,
    borderRadius: RADIUS.full,
  },
});
