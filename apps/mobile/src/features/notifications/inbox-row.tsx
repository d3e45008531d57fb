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
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="sm">
        {!hasLargeText && <IconTile {...getNotificationAppearance(item.type)} size={32} />}
        <Column isFlexible>
          <AppText variant="captionStrong">{item.title}</AppText>
          <Row gap="xs">
            {isUnread && (
              <View
                role="img"
                aria-label={t('notifications.unread')}
                style={[styles.unreadDot, { backgroundColor: colors.brand }]}
              />
            )}
            <AppText variant="caption" color={isUnread ? 'brand' : 'textSecondary'}>
              {formatAge(item.createdAt)}
            </AppText>
          </Row>
        </Column>
      </Row>
      <AppText variant="caption" color={isUnread ? 'text' : 'textSecondary'}>
        {item.body}
      </AppText>
      {phoneTime && (
        <AppText variant="caption">{t('appointments.phoneTime', { phoneTime })}</AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: SPACING.md },
  unreadDot: { width: 10, height: 10, borderRadius: RADIUS.full },
});
