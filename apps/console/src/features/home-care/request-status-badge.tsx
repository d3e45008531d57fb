import type { HomeCareStatus } from '@portal/contract/home-care-status';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { homeCareMessages } from '../../i18n/messages/home-care.ts';
import { StatusBadge } from '../../ui/status-badge.tsx';
import type { Tone } from '../../ui/theme.ts';

/** `warning` marks the statuses in which the patient waits for staff. */
export const STATUS_TONES: Record<HomeCareStatus, Tone> = {
  awaitingQuote: 'warning',
  awaitingPayment: 'neutral',
  submitted: 'warning',
  confirmed: 'info',
  onTheWay: 'info',
  completed: 'success',
  cancelled: 'danger',
};

export function RequestStatusBadge({ status }: { status: HomeCareStatus }): ReactNode {
  const messages = useMessages(homeCareMessages);

  return <StatusBadge tone={STATUS_TONES[status]}>{messages.statuses[status]}</StatusBadge>;
}
