import { findUrgency, isCurrentMeasurement, type Reading } from '@portal/contract/indicator-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppConfiguration } from '../../api/app-configuration-provider';
import { useNow } from '../../time/use-now';
import { EmergencyCallButton } from '../../ui/contact-buttons';
import { Notice } from '../../ui/notice';

/** Treatment advice. Renders nothing unless `entry` is both urgent and current. */
export function UrgentHint({ entry }: { entry: Reading & { measuredAt: string } }): ReactNode {
  const { t } = useTranslation();
  const { clockLeadMs } = useAppConfiguration();
  const serverNow = new Date(useNow().getTime() - clockLeadMs);
  const urgency = findUrgency(entry);
  if (!urgency || !isCurrentMeasurement(entry.measuredAt, serverNow)) return null;

  return (
    <Notice
      tone="danger"
      title={t('indicators.urgent.title')}
      message={`${t(`indicators.urgent.${urgency}`)} ${t('indicators.urgent.notMonitored')}`}
    >
      <EmergencyCallButton />
    </Notice>
  );
}
