import type { Payment } from '@portal/contract/payments';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { paymentMessages } from '../../i18n/messages/payments.ts';
import { StatusBadge } from '../../ui/status-badge.tsx';
import type { Tone } from '../../ui/theme.ts';

const STATUS_TONES: Record<Payment['status'], Tone> = {
  pending: 'warning',
  succeeded: 'success',
  failed: 'danger',
  refunded: 'neutral',
};

export function PaymentStatusBadge({ payment }: { payment: Payment }): ReactNode {
  const messages = useMessages(paymentMessages);
  if (payment.isRefundDue) return <StatusBadge tone="warning">{messages.refundDue}</StatusBadge>;

  return (
    <StatusBadge tone={STATUS_TONES[payment.status]}>
      {messages.statuses[payment.status]}
    </StatusBadge>
  );
}
