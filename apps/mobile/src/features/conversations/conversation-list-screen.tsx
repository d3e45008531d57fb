import type { ConversationStatus, ConversationSummary } from '@portal/contract/conversations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { StatusBadge } from '../../ui/status-badge';
import type { Tone } from '../../ui/theme';
import { useConversations } from './conversation-queries';

const TONE_BY_STATUS: Record<ConversationStatus, Tone> = {
  awaitingReply: 'warning',
  answered: 'success',
  closed: 'neutral',
};

function ConversationRow({ conversation }: { conversation: ConversationSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useRelativeTime();
  const { id, status, subjectKind, subject, unit, updatedAt, isUnread } = conversation;

  return (
    <ListRow
      {...RECORD_APPEARANCE[subjectKind]}
      title={t(`conversations.kinds.${subjectKind}`)}
      subtitle={[subject?.name, unit.name].filter(Boolean).join(' · ')}
      onPress={() => openScreen(`/conversations/${id}`)}
    >
      <Row gap="sm" isWrapping>
        {isUnread ? (
          <StatusBadge isSolid tone="info" label={t('conversations.unread')} />
        ) : (
          <StatusBadge
            tone={TONE_BY_STATUS[status]}
            label={t(`conversations.statuses.${status}`)}
          />
        )}
        <AppText variant="caption" color="textSecondary">
          {formatAge(updatedAt)}
        </AppText>
      </Row>
    </ListRow>
  );
}

export function ConversationListScreen(): ReactNode {
  const { t } = useTranslation();
  const conversationsQuery = useConversations();
  const hasConversations = Boolean(conversationsQuery.data?.length);

  return (
    <ListScreen
      title={t('conversations.title')}
      hasPatientData
      query={conversationsQuery}
      isGrouped
      header={
        hasConversations && (
          <AppText variant="caption" color="textSecondary">
            {t('conversations.startHint')}
          </AppText>
        )
      }
      getSectionTitle={({ status }) =>
        t(status === 'closed' ? 'conversations.closedSection' : 'conversations.openSection')
      }
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      emptyState={{
        icon: RECORD_APPEARANCE.conversation.icon,
        title: t('conversations.emptyTitle'),
        message: t('conversations.emptyMessage'),
        action: { label: t('conversations.openVisits'), onPress: () => openScreen('/visits') },
      }}
    />
  );
}
