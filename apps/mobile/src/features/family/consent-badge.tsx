import type { Profile } from '@portal/contract/family';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../ui/status-badge';
import type { Tone } from '../../ui/theme';

const TONE_BY_STATUS: Record<Profile['consentStatus'], Tone> = {
  pending: 'warning',
  active: 'success',
  revoked: 'neutral',
};

export function ConsentBadge({ status }: { status: Profile['consentStatus'] }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge label={t(`family.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
