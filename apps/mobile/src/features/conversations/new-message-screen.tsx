import type { Conversation } from '@portal/contract/conversations';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { useFirstDefinedValue } from '../../react/use-first-defined-value';
import { Button } from '../../ui/button';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { getVisibleData, QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useConversation, useSendMessage } from './conversation-queries';
import { MessageFields } from './message-fields';
import { useMessageForm } from './use-message-form';

function MessageForm({ conversation: { id, unit } }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { control, submitForm, allowLeaving } = useMessageForm({ unitId: unit.id, text: '' });
  const sending = useSendMessage(id, () => {
    allowLeaving();
    closeScreen();
  });

  return (
    <Screen
      title={t('conversations.write')}
      hasPatientData
      footer={
        <Button
          label={t('conversations.send')}
          isLoading={sending.isPending}
          onPress={() => submitForm(sending.start)}
        />
      }
    >
      <MessageFields control={control} units={[unit]} />
      <OutcomeNotice
        action={sending}
        checkingTitle={t('conversations.checking')}
        hospital={unit.hospital}
      />
    </Screen>
  );
}

export function NewMessageScreen(): ReactNode {
  const { t } = useTranslation();
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const conversationQuery = useConversation(conversationId);

  const conversation = useFirstDefinedValue(getVisibleData(conversationQuery));
  if (conversation) return <MessageForm conversation={conversation} />;

  return (
    <Screen title={t('conversations.write')}>
      <QueryFallback query={conversationQuery} />
    </Screen>
  );
}
