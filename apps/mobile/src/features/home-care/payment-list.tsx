import type { HomeCareRequest } from '@portal/contract/home-care';
import { isCollectedPayment, type Payment } from '@portal/contract/payments';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileDown from 'lucide-react-native/icons/file-down';
import Receipt from 'lucide-react-native/icons/receipt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import type { IconComponent } from '../../ui/icon';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { Section } from '../../ui/section';
import type { Tone } from '../../ui/theme';
import { usePaymentConfirmation } from './home-care-queries';

const APPEARANCE_BY_KIND = {
  gateway: { icon: CreditCard, tone: 'success' },
  settlement: { icon: Receipt, tone: 'success' },
  pending: { icon: CreditCard, tone: 'warning' },
  failed: { icon: CreditCard, tone: 'neutral' },
  refundDue: { icon: Undo2, tone: 'warning' },
  refund: { icon: Undo2, tone: 'info' },
} satisfies Record<string, { icon: IconComponent; tone: Tone }>;

interface PaymentEntry {
  kind: keyof typeof APPEARANCE_BY_KIND;
  payment: Payment;
  occurredAt: string | null;
  reference: string | null;
}

/** Returns the charge of `payment`, followed by its refund when it has one. */
function listPaymentEntries(payment: Payment): PaymentEntry[] {
  const { method, status, attemptedAt, reference, refundedAt, refundReference } = payment;
  const chargeKind = status === 'pending' || status === 'failed' ? status : method;
  const charge = { kind: chargeKind, payment, occurredAt: attemptedAt, reference };
  if (status !== 'refunded' && !payment.isRefundDue) return [charge];

  const refundKind = payment.isRefundDue ? 'refundDue' : 'refund';
  return [
    charge,
    { kind: refundKind, payment, occurredAt: refundedAt, reference: refundReference },
  ];
}

function PaymentRow({ kind, payment, occurredAt, reference }: PaymentEntry): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatRelativeDateTime } = useRelativeTime();

  const amount = formatMoney(payment.amount, payment.currency);

  return (
    <ListRow
      {...APPEARANCE_BY_KIND[kind]}
      title={t(`homeCare.paymentKinds.${kind}`)}
      subtitle={occurredAt ? `${amount} · ${formatRelativeDateTime(occurredAt)}` : amount}
    >
      {reference ? (
        <AppText variant="caption" color="textSecondary">
          {t('homeCare.reference', { reference })}
        </AppText>
      ) : null}
    </ListRow>
  );
}

/** Renders nothing when `request` has no payments. */
export function PaymentList({ request }: { request: HomeCareRequest }): ReactNode {
  const { t } = useTranslation();
  const confirmation = usePaymentConfirmation(request);
  const { payments } = request;
  if (payments.length === 0) return null;

  return (
    <Section title={t('homeCare.payments')}>
      <ListGroup>
        {payments.flatMap(listPaymentEntries).map((entry) => (
          <PaymentRow key={`${entry.payment.id}:${entry.kind}`} {...entry} />
        ))}
      </ListGroup>
      {payments.some(isCollectedPayment) && (
        <Button
          variant="secondary"
          icon={FileDown}
          label={t('homeCare.confirmation.label')}
          isLoading={confirmation.isPending}
          onPress={confirmation.start}
        />
      )}
      <ErrorNotice error={confirmation.error} />
    </Section>
  );
}
