import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const MAX_BADGE_COUNT = 99;

/** The bell in the header of Home. */
export function InboxButton({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const hasUnreadItems = unreadCount > 0;
  const label = hasUnreadItems
    ? `${t('notifications.title')}, ${t('notifications.unreadCount', { unreadCount })}`
    : t('notifications.title');

  return (
    <Touchable
      aria-label={label}
      style={styles.button}
      onPress={() => openScreen('/notifications')}
    >
      <Icon icon={Bell} color="onHeader" />
      {hasUnreadItems && (
        <View
          aria-hidden
          style={[styles.badge, { backgroundColor: colors.onHeader, borderColor: colors.header }]}
        >
          <AppText
            variant="captionStrong"
            color="header"
            allowFontScaling={false}
            style={styles.count}
          >
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    borderWidth: 2,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  count: { fontSize: 12, lineHeight: 16 },
});
