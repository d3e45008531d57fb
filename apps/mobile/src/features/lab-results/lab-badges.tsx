import { CRITICAL_FLAGS, type LabFlag, type LabStatus } from '@portal/contract/lab-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../ui/status-badge';
import type { Tone } from '../../ui/theme';

const TONE_BY_FLAG: Record<LabFlag, Tone> = {
  normal: 'success',
  low: 'warning',
  high: 'warning',
  abnormal: 'warning',
  criticalLow: 'danger',
  criticalHigh: 'danger',
  critical: 'danger',
};

export function isCriticalFlag(flag: LabFlag | null): boolean {
  return flag !== null && CRITICAL_FLAGS.includes(flag);
}

export function LabFlagBadge({ flag }: { flag: LabFlag | null }): ReactNode {
  const { t } = useTranslation();
  return flag && <StatusBadge label={t(`labResults.flags.${flag}`)} tone={TONE_BY_FLAG[flag]} />;
}

/** Renders nothing for a final result, which is the usual case. */
export function LabStatusBadge({ status }: { status: LabStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'final' || status === 'unknown') return null;

  return (
    <StatusBadge
      label={t(`labResults.statuses.${status}`)}
      tone={status === 'cancelled' ? 'neutral' : 'info'}
    />
  );
}
