import type { HomeCareRequest } from '@portal/contract/home-care';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { useCancelRequest, usePayRequest } from './home-care-queries';
import { getPaymentState } from './payment-state';
import { useScheduleText } from './use-schedule-text';

function usePayLabel({ payment, price, currency }: HomeCareRequest): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  if (payment) return t(payment.checkoutUrl ? 'homeCare.continuePayment' : 'homeCare.retryPayment');
  return t('homeCare.pay', { amount: price && currency ? formatMoney(price, currency) : '' });
}

export function PayButton({ request }: { request: HomeCareRequest }): ReactNode {
  const { t } = useTranslation();
  const label = usePayLabel(request);
  const payment = usePayRequest(request);
  const [retriedPaymentId, setRetriedPaymentId] = useState<string>();

  // Such a retry changes nothing else on the screen.
  const isRetryUnanswered =
    !payment.isPending &&
    !payment.error &&
    getPaymentState(request) === 'unknown' &&
    request.payment?.id === retriedPaymentId;

  function startPayment(): void {
    setRetriedPaymentId(request.payment?.id);
    payment.start();
  }

  return (
    <>
      <ErrorNotice error={payment.error} />
      {isRetryUnanswered && <Notice tone="warning" message={t('homeCare.retryUnanswered')} />}
      <Button
        icon={CreditCard}
        label={label}
        isLoading={payment.isPending}
        onPress={startPayment}
      />
    </>
  );
}

export function NewDateButton({ request }: { request: HomeCareRequest }): ReactNode {
  const { t } = useTranslation();

  return (
    <Button
      icon={CalendarDays}
      label={t('homeCare.chooseNewDate')}
      onPress={() => openScreen(`/reschedule-home-care/${request.id}`)}
    />
  );
}

export function CancelButton({ request }: { request: HomeCareRequest }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const profile = useSelectedProfile();
  const scheduleText = useScheduleText(request);
  const cancellation = useCancelRequest(request);

  async function confirmCancellation(): Promise<void> {
    const lines = [profile.name, t(`homeCare.types.${request.type}`), scheduleText];
    if (request.payment?.status === 'succeeded') lines.push(t('homeCare.cancellation.refund'));

    const isConfirmed = await dialogs.confirmAction({
      title: t('homeCare.cancellation.question'),
      message: lines.join('\n'),
      confirmLabel: t('homeCare.cancellation.confirm'),
      cancelLabel: t('homeCare.cancellation.keep'),
    });
    if (isConfirmed) cancellation.start();
  }

  return (
    <>
      <OutcomeNotice action={cancellation} checkingTitle={t('homeCare.cancellation.checking')} />
      <Button
        variant="destructive"
        label={t('homeCare.cancellation.confirm')}
        isLoading={cancellation.isPending}
        onPress={() => void confirmCancellation()}
      />
    </>
  );
}
