import type { Message } from '@portal/contract/conversations';
import { getDocumentTitle } from '@portal/contract/documents';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list-row';
import { useScrollIntoView } from '../../ui/scroll-into-view';
import { SPACING, useColors } from '../../ui/theme';

interface MessageCardProps {
  message: Message;
  unitName: string;
  /** The last message scrolls into view. */
  isLast: boolean;
}

export function MessageCard({ message, unitName, isLast }: MessageCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatAge } = useRelativeTime();
  const colors = useColors();
  const viewRef = useScrollIntoView(isLast ? message.id : undefined);

  const { text, sentAt, attachments, unavailableAttachmentCount } = message;
  const isOwn = message.sender === 'account';

  return (
    <View ref={viewRef} collapsable={false} style={isOwn ? styles.ownMessage : styles.unitMessage}>
      <Card style={[styles.card, isOwn && { backgroundColor: colors.brandSurface }]}>
        <Column gap="xs">
          <AppText variant="captionStrong" color="textSecondary">
            {`${isOwn ? t('conversations.you') : unitName} · ${formatAge(sentAt)}`}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Column>

        {attachments.length > 0 && (
          <ListGroup>
            {attachments.map(({ id, category, date, ...details }) => (
              <ListRow
                key={id}
                icon={Paperclip}
                title={getDocumentTitle(details, t(`documents.categories.${category}`))}
                subtitle={formatDate(date)}
                onPress={() => openScreen(`/records/${id}`)}
              />
            ))}
          </ListGroup>
        )}
        {unavailableAttachmentCount > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('conversations.unavailableAttachments', { count: unavailableAttachmentCount })}
          </AppText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  ownMessage: { marginStart: SPACING.xl },
  unitMessage: { marginEnd: SPACING.xl },
  card: { padding: SPACING.md },
});
