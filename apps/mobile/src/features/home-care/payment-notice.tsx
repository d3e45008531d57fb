import type { PatientHomeCareRequest } from '@portal/contract/home-care';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { HospitalCallButton } from '../../ui/contact-buttons';
import { Notice } from '../../ui/notice';
import type { Tone } from '../../ui/theme';
import { getPaymentState, PAYMENT_INTERRUPTIONS, type PaymentState } from './payment-state';

const TONE_BY_STATE: Record<PaymentState, Tone> = {
  awaitingQuote: 'info',
  unpaid: 'info',
  priceChanged: 'warning',
  superseded: 'warning',
  alreadyStored: 'warning',
  unavailable: 'warning',
  datePassed: 'warning',
  error: 'warning',
  checkoutOpen: 'warning',
  unknown: 'warning',
  failed: 'danger',
  paid: 'success',
  cancelledWhilePending: 'info',
  refundDue: 'info',
  refunded: 'success',
};

export function PaymentNotice({ request }: { request: PatientHomeCareRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const params = useLocalSearchParams<{ interruption?: string }>();

  const interruption = PAYMENT_INTERRUPTIONS.find((value) => value === params.interruption);
  const state = getPaymentState(request, interruption);
  if (!state) return null;

  const { payment } = request;
  const amount = payment ? formatMoney(payment.amount, payment.currency) : '';

  // The key makes a screen reader announce a second decline, which has the same text as the first.
  return (
    <Notice
      key={payment?.id}
      isResult
      tone={TONE_BY_STATE[state]}
      title={t(`homeCare.payment.${state}.title`)}
      message={t(`homeCare.payment.${state}.message`, { amount })}
    >
      {(state === 'unknown' || state === 'unavailable') && <HospitalCallButton variant="text" />}
    </Notice>
  );
}
