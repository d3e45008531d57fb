import type { ClinicalItem } from '@portal/contract/clinical-lists';
import type { ClinicalStatus } from '@portal/contract/clinical-status';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { StatusBadge } from '../../ui/status-badge';
import { SPACING } from '../../ui/theme';

const WARNING_STATUSES: ClinicalStatus[] = ['unconfirmed', 'unknown', 'onHold'];

/** An active item and a vaccine need no badge. */
export function getStatusBadge(
  { kind, status }: Pick<ClinicalItem, 'kind' | 'status'>,
  t: TFunction,
): ComponentProps<typeof StatusBadge> | undefined {
  if (status === 'active' || kind === 'immunization') return undefined;

  return {
    label: t(`clinicalLists.statuses.${status}`),
    tone: WARNING_STATUSES.includes(status) ? 'warning' : 'neutral',
  };
}

export function ItemBadges({ item }: { item: ClinicalItem }): ReactNode {
  const { t } = useTranslation();
  const statusBadge = getStatusBadge(item, t);
  if (!statusBadge && !item.isSevere && !item.isSubpotent) return null;

  return (
    <Row gap="xs" isWrapping style={{ marginVertical: SPACING.xs }}>
      {item.isSevere && <StatusBadge isSolid tone="danger" label={t('clinicalLists.severe')} />}
      {item.isSubpotent && <StatusBadge tone="warning" label={t('clinicalLists.subpotent')} />}
      {statusBadge && <StatusBadge {...statusBadge} />}
    </Row>
  );
}
