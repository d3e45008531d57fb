import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { ErrorNotice } from '../../ui/notice';
import { SPACING } from '../../ui/theme';
import { InboxRow } from './inbox-row';
import { useInbox, useMarkAsRead, useUnreadCount } from './notification-queries';
import { PushPermissionRequest } from './push-permission-notice';
import { useOpenNotification } from './use-open-notification';

function UnreadSummary(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const markAsRead = useMarkAsRead();

  if (unreadCount === 0) return null;

  return (
    <>
      <Row isWrapping style={styles.summary}>
        <AppText variant="bodyStrong">{t('notifications.unreadCount', { unreadCount })}</AppText>
        <Button
          variant="text"
          label={t('notifications.markAllAsRead')}
          isLoading={markAsRead.isPending}
          onPress={() => markAsRead.start({})}
        />
      </Row>
      <ErrorNotice error={markAsRead.error} />
    </>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const inboxQuery = useInbox();
  const openNotification = useOpenNotification();

  return (
    <ListScreen
      title={t('notifications.title')}
      header={
        <>
          <PushPermissionRequest />
          <UnreadSummary />
        </>
      }
      isGrouped
      query={inboxQuery}
      renderItem={(item) => <InboxRow item={item} onPress={() => openNotification(item.link)} />}
      emptyState={{
        icon: Bell,
        title: t('notifications.emptyTitle'),
        message: t('notifications.emptyMessage'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', marginVertical: -SPACING.sm },
});
