import type { Conversation } from '@portal/contract/conversations';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadReceipt } from '../../api/use-read-receipt';
import { openScreen } from '../../navigation/open-screen';
import { Button } from '../../ui/button';
import { HospitalCallButton } from '../../ui/contact-buttons';
import { ListGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { getVisibleData, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { PushPermissionRequest } from '../notifications/push-permission-notice';
import { useConversation } from './conversation-queries';
import { MessageCard } from './message-card';
import { SubjectRow } from './subject-row';

function ConversationDetails({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { status, unit, messages } = conversation;
  const replyTime = t('conversations.replyTime', { unitName: unit.name, count: unit.replyDays });

  return (
    <>
      <ListGroup>
        <SubjectRow conversation={conversation} />
      </ListGroup>

      {messages.map((message, index) => (
        <MessageCard
          key={message.id}
          message={message}
          unitName={unit.name}
          isLast={index === messages.length - 1}
        />
      ))}

      {status === 'awaitingReply' && (
        <>
          <Notice
            tone="success"
            title={t('conversations.sentTitle')}
            message={`${replyTime} ${t('conversations.callAdvice')}`}
          >
            <HospitalCallButton hospital={unit.hospital} variant="text" />
          </Notice>
          <PushPermissionRequest reason={t('conversations.pushReason')} />
        </>
      )}
      {status === 'closed' && (
        <Notice
          tone="neutral"
          title={t('conversations.closedTitle')}
          message={t('conversations.closedMessage')}
        >
          <HospitalCallButton hospital={unit.hospital} variant="text" />
        </Notice>
      )}
    </>
  );
}

export function ConversationScreen(): ReactNode {
  const { t } = useTranslation();
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const conversationQuery = useConversation(conversationId);
  const conversation = getVisibleData(conversationQuery);
  const isOpen = conversation !== undefined && conversation.status !== 'closed';
  useReadReceipt('conversation', conversation);

  return (
    <Screen
      title={conversation ? t(`conversations.kinds.${conversation.subjectKind}`) : ''}
      hasPatientData
      onRefresh={conversationQuery.refetch}
      footer={
        isOpen && (
          <Button
            label={t('conversations.write')}
            onPress={() => openScreen(`/new-message/${conversationId}`)}
          />
        )
      }
    >
      <QueryView query={conversationQuery}>
        {(data) => <ConversationDetails conversation={data} />}
      </QueryView>
    </Screen>
  );
}
