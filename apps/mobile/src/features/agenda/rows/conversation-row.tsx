import type { AgendaItemOf } from '@portal/contract/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeTime } from '../../../time/use-relative-time';
import { RECORD_APPEARANCE } from '../../../ui/record-appearance';
import { AgendaRowLayout } from './agenda-row-layout';

export function ConversationRow({ item }: { item: AgendaItemOf<'conversation'> }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useRelativeTime();
  const { type, status, isUnread, unitName, updatedAt } = item;

  return (
    <AgendaRowLayout
      {...RECORD_APPEARANCE.conversation}
      item={item}
      title={isUnread ? t('conversations.update', { unitName }) : t(`conversations.kinds.${type}`)}
      detail={isUnread ? formatAge(updatedAt) : t(`conversations.statuses.${status}`)}
    />
  );
}
