import { Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ConversationStatus } from '@portal/contract/conversations';
import { routes } from '@portal/contract/route-table';
import type { StaffConversation, StaffMessage } from '@portal/contract/staff-conversations';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { commonMessages } from '../../i18n/messages/common.ts';
import { conversationMessages } from '../../i18n/messages/conversations.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { DetailList } from '../../ui/detail-list.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PageHeading, RecordPage } from '../../ui/page.tsx';
import { Panel } from '../../ui/panel.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { TONE_COLORS, type Tone } from '../../ui/theme.ts';
import { AttachmentLinks } from './attachment-links.tsx';
import { CloseConversationButton } from './close-conversation-button.tsx';
import { ReplyForm } from './reply-form.tsx';
import { SubjectDetails } from './subject-details.tsx';

const STATUS_TONES: Record<ConversationStatus, Tone> = {
  awaitingReply: 'warning',
  answered: 'success',
  closed: 'neutral',
};

interface MessageCardProps {
  conversation: StaffConversation;
  message: StaffMessage;
}

function MessageCard({ conversation, message }: MessageCardProps): ReactNode {
  const { unavailableAttachments } = useMessages(conversationMessages);
  const { formatDateTime } = useFormatters();
  const { id, unit, patient, caregiverName } = conversation;

  const isReply = message.sender === 'unit';
  const author = isReply ? (message.staffName ?? unit.name) : (caregiverName ?? patient.name);
  const { foreground, background } = TONE_COLORS[isReply ? 'info' : 'neutral'];

  return (
    <Paper component="article" bg={background} p="sm" {...(isReply ? { ml: 'xl' } : { mr: 'xl' })}>
      <Stack gap={4}>
        <Text fw={600} c={foreground} className="user-text">
          {`${author} · ${formatDateTime(message.sentAt)}`}
        </Text>
        <Text className="user-text">{message.text}</Text>
        <AttachmentLinks conversationId={id} attachments={message.attachments} />
        {message.unavailableAttachmentCount > 0 && (
          <Text c={foreground}>{unavailableAttachments(message.unavailableAttachmentCount)}</Text>
        )}
      </Stack>
    </Paper>
  );
}

function ConversationDetails({ conversation }: { conversation: StaffConversation }): ReactNode {
  const messages = useMessages(conversationMessages);
  const common = useMessages(commonMessages);
  const { formatDate } = useFormatters();
  const { status, patient, unit, caregiverName, isReachable } = conversation;
  const isOpen = status !== 'closed';

  return (
    <>
      <PageHeading
        title={patient.name}
        subtitle={
          <StatusBadge tone={STATUS_TONES[status]}>{messages.statuses[status]}</StatusBadge>
        }
        actions={isOpen && <CloseConversationButton conversation={conversation} />}
      />
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="sm">
        <div>
          <Panel title={messages.conversation}>
            <Stack gap="sm" p="md">
              {conversation.messages.map((message) => (
                <MessageCard key={message.id} conversation={conversation} message={message} />
              ))}
              {isOpen && !isReachable && (
                <Notice tone="warning">{messages.unreachableNotice}</Notice>
              )}
              <ReplyForm conversation={conversation} />
            </Stack>
          </Panel>
        </div>
        <Stack gap="sm">
          <Panel title={common.patient.label}>
            <DetailList
              items={[
                { label: common.patient.number, value: patient.patientNumber },
                { label: common.patient.birthDate, value: formatDate(patient.birthDate) },
                { label: messages.caregiver, value: caregiverName },
                { label: messages.unit, value: unit.name },
              ]}
            />
          </Panel>
          <Panel title={messages.kinds[conversation.subjectKind]}>
            <SubjectDetails conversation={conversation} />
          </Panel>
        </Stack>
      </SimpleGrid>
    </>
  );
}

export function ConversationPage(): ReactNode {
  const messages = useMessages(conversationMessages);
  const { conversationId = '' } = useParams();
  const query = useRouteQuery(routes.getConversationAsBackOffice, { params: { conversationId } });

  return (
    <RecordPage tabTitle={messages.conversation} listPath="/questions" query={query}>
      {(conversation) => <ConversationDetails key={conversation.id} conversation={conversation} />}
    </RecordPage>
  );
}
