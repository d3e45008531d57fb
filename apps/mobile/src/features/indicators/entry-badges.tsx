import { findUrgency } from '@portal/contract/indicator-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { StatusBadge } from '../../ui/status-badge';
import type { VisibleEntry } from './visible-entries';

export function EntryBadges({ entry }: { entry: VisibleEntry }): ReactNode {
  const { t } = useTranslation();
  const { queueStatus } = entry;
  const urgency = findUrgency(entry);
  if (!urgency && !queueStatus) return null;

  return (
    <Row gap="xs" isWrapping>
      {urgency && <StatusBadge tone="danger" label={t(`indicators.urgent.badges.${urgency}`)} />}
      {queueStatus && (
        <StatusBadge
          tone={queueStatus === 'pending' ? 'warning' : 'danger'}
          label={t(`indicators.status.${queueStatus}`)}
        />
      )}
    </Row>
  );
}
