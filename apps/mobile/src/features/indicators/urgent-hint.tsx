import type { Urgency } from '@portal/contract/indicator-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

export function UrgentHint({ urgency }: { urgency: Urgency | null }): ReactNode {
  const { t } = useTranslation();
  if (!urgency) return null;

  return (
    <Notice
      tone="danger"
      title={t('indicators.urgent.title')}
      message={`${t(`indicators.urgent.${urgency}`)} ${t('indicators.urgent.notMonitored')}`}
    />
  );
}
