import {
  isCriticalFlag,
  type LabFlag,
  type LabReportSummary,
  type LabStatus,
} from '@portal/contract/lab-results';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../ui/status-badge';
import type { Tone } from '../../ui/theme';

/** A flag that is newer than this app has no entry. */
const TONE_BY_FLAG: Record<LabFlag, Tone | undefined> = {
  normal: 'success',
  low: 'warning',
  high: 'warning',
  abnormal: 'warning',
  criticalLow: 'danger',
  criticalHigh: 'danger',
  critical: 'danger',
};

export function getFlagTone(flag: LabFlag | null): Tone {
  return (flag && TONE_BY_FLAG[flag]) ?? 'neutral';
}

/** The badge of a report in a list. Undefined when no value is flagged. */
export function getReportBadge(
  { flaggedCount, criticalCount }: Pick<LabReportSummary, 'flaggedCount' | 'criticalCount'>,
  t: TFunction,
): ComponentProps<typeof StatusBadge> | undefined {
  if (criticalCount > 0)
    return { label: t('labResults.flags.critical'), tone: 'danger', isSolid: true };
  if (flaggedCount > 0)
    return { label: t('labResults.flaggedCount', { flaggedCount }), tone: 'warning' };
  return undefined;
}

export function LabFlagBadge({ flag }: { flag: LabFlag | null }): ReactNode {
  const { t } = useTranslation();
  if (!flag) return null;

  return (
    <StatusBadge
      label={t(`labResults.flags.${flag}`)}
      tone={getFlagTone(flag)}
      isSolid={isCriticalFlag(flag)}
    />
  );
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
