import type { AgendaItemOf } from '@portal/contract/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeTime } from '../../../time/use-relative-time';
import { RECORD_APPEARANCE } from '../../../ui/record-appearance';
import { StatusBadge } from '../../../ui/status-badge';
import { AgendaRowLayout } from './agenda-row-layout';

export function UnreadLabReportRow({ item }: { item: AgendaItemOf<'labReport'> }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useRelativeTime();
  const { name, publishedAt, isCorrection, isCritical } = item;

  return (
    <AgendaRowLayout
      {...RECORD_APPEARANCE.labReport}
      item={item}
      title={t(isCorrection ? 'agenda.updatedResult' : 'agenda.newResult', { name })}
      detail={formatAge(publishedAt)}
      badge={
        isCritical && <StatusBadge isSolid tone="danger" label={t('labResults.flags.critical')} />
      }
    />
  );
}

export function UnreadDocumentRow({ item }: { item: AgendaItemOf<'document'> }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useRelativeTime();
  const name = t(`documents.categories.${item.type}`);

  return (
    <AgendaRowLayout
      {...RECORD_APPEARANCE.document}
      item={item}
      title={t(item.isCorrection ? 'agenda.updatedDocument' : 'agenda.newDocument', { name })}
      detail={formatAge(item.publishedAt)}
    />
  );
}
