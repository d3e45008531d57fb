import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { Button } from '../../ui/button';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { useConversationOptions } from './conversation-queries';
import { listSubjectUnits, type ConversationSubject } from './conversation-subject';

/** Renders nothing unless a unit takes questions about `subject`. */
export function StartConversationButton({ subject }: { subject: ConversationSubject }): ReactNode {
  const { t } = useTranslation();
  const { data: options } = useConversationOptions();
  if (listSubjectUnits(options, subject).length === 0) return null;

  return (
    <Button
      variant="secondary"
      icon={RECORD_APPEARANCE.conversation.icon}
      label={t(`conversations.actions.${subject.subjectKind}`)}
      onPress={() => openScreen({ pathname: '/new-conversation', params: subject })}
    />
  );
}
