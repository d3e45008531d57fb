import type { ConversationHeading, ConversationSubjectKind } from '@portal/contract/conversations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { ListRow } from '../../ui/list-row';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';

/** A kind that is newer than this app has no entry. */
const PATH_BY_SUBJECT_KIND: Record<ConversationSubjectKind, string | undefined> = {
  visit: '/visits',
  labReport: '/lab-results',
  medication: '/clinical-items',
};

export function SubjectRow({ conversation }: { conversation: ConversationHeading }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { subject, subjectKind, unit } = conversation;
  const path = PATH_BY_SUBJECT_KIND[subjectKind];

  if (!subject || !path)
    return <ListRow title={t('conversations.subjectUnavailable')} subtitle={unit.name} />;

  return (
    <ListRow
      {...RECORD_APPEARANCE[subjectKind]}
      title={subject.name ?? t('conversations.visit')}
      subtitle={subject.occurredAt ? formatDate(subject.occurredAt) : undefined}
      onPress={() => openScreen(`${path}/${subject.id}`)}
    />
  );
}
