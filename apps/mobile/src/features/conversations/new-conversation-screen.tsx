import { MAX_OPEN_CONVERSATION_COUNT, type ConversationUnit } from '@portal/contract/conversations';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { returnToTab } from '../../navigation/open-screen';
import { useFirstDefinedValue } from '../../react/use-first-defined-value';
import { Button } from '../../ui/button';
import { HospitalCallButton } from '../../ui/contact-buttons';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { QueryView } from '../../ui/query-view';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { Screen } from '../../ui/screen';
import { useConversationOptions, useStartConversation } from './conversation-queries';
import { listSubjectUnits, type ConversationSubject } from './conversation-subject';
import { MessageFields } from './message-fields';
import { useMessageForm } from './use-message-form';

interface ConversationFormProps {
  subject: ConversationSubject;
  units: ConversationUnit[];
}

function ConversationForm({ subject, units }: ConversationFormProps): ReactNode {
  const { t } = useTranslation();
  const { subjectKind, subjectId, name } = subject;
  const onlyUnit = units.length === 1 ? units[0] : undefined;

  const { control, submitForm, allowLeaving } = useMessageForm({
    unitId: onlyUnit?.id ?? '',
    text: subjectKind === 'medication' ? t('conversations.renewalText', { name }) : '',
  });
  const sending = useStartConversation(({ id }) => {
    allowLeaving();
    returnToTab(`/conversations/${id}`);
  });

  function sendMessage(): void {
    submitForm((message, unitId) => sending.start({ ...message, unitId, subjectKind, subjectId }));
  }

  return (
    <Screen
      title={t(`conversations.kinds.${subjectKind}`)}
      hasPatientData
      footer={
        <Button
          label={t('conversations.send')}
          isLoading={sending.isPending}
          onPress={sendMessage}
        />
      }
    >
      <ListGroup>
        <ListRow {...RECORD_APPEARANCE[subjectKind]} title={name} />
      </ListGroup>
      <MessageFields control={control} units={units} />
      <OutcomeNotice
        action={sending}
        checkingTitle={t('conversations.checking')}
        hospital={onlyUnit?.hospital}
      />
    </Screen>
  );
}

export function NewConversationScreen(): ReactNode {
  const { t } = useTranslation();
  const subject = useLocalSearchParams<ConversationSubject>();
  const optionsQuery = useConversationOptions();

  const currentUnits = listSubjectUnits(optionsQuery.data, subject);
  const isAtLimit = (optionsQuery.data?.openCount ?? 0) >= MAX_OPEN_CONVERSATION_COUNT;
  const canStart = currentUnits.length > 0 && !isAtLimit;

  // An open form keeps its text when the options change. The server's refusal then gives the cause.
  const units = useFirstDefinedValue(canStart ? currentUnits : undefined);
  if (units) return <ConversationForm subject={subject} units={units} />;

  return (
    <Screen title={t(`conversations.kinds.${subject.subjectKind}`)} hasPatientData>
      <QueryView query={optionsQuery}>
        {() => (
          <>
            <Notice
              tone="warning"
              message={t(isAtLimit ? 'errors.conversation_limit' : 'errors.questions_not_accepted')}
            />
            <Button
              label={t('conversations.title')}
              onPress={() => returnToTab('/conversations')}
            />
            <HospitalCallButton hospital={currentUnits[0]?.hospital} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
