import type { HomeCareRequest } from '@portal/contract/home-care';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useDependencies } from '../../ports/portal-dependencies';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { usePayRequest } from './home-care-queries';
import { getPaymentState } from './payment-state';

export function PayButton({ request }: { request: HomeCareRequest }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const { formatMoney } = useFormatters();
  const { payment, price, currency } = request;

  const amount = price && currency ? formatMoney(price, currency) : '';
  const [seenAmount, setSeenAmount] = useState(amount);
  const [retriedPaymentId, setRetriedPaymentId] = useState<string>();
  const payAction = usePayRequest(request);

  const payLabel = t('homeCare.pay', { amount });
  const retryLabel = t(payment?.checkoutUrl ? 'homeCare.continuePayment' : 'homeCare.retryPayment');

  // Such a retry changes nothing else on the screen.
  const isRetryUnanswered =
    !payAction.isPending &&
    !payAction.error &&
    getPaymentState(request) === 'unknown' &&
    payment?.id === retriedPaymentId;

  function confirmNewAmount(): Promise<boolean> {
    return dialogs.confirmAction({
      title: t('homeCare.payment.priceChanged.title'),
      message: t('homeCare.newTotal', { amount, previousAmount: seenAmount }),
      confirmLabel: payLabel,
      cancelLabel: t('common.cancel'),
      confirmStyle: 'default',
    });
  }

  async function startPayment(): Promise<void> {
    // A live event can change the label just before the tap.
    if (amount !== seenAmount && !(await confirmNewAmount())) return;

    setSeenAmount(amount);
    setRetriedPaymentId(payment?.id);
    payAction.start();
  }

  return (
    <>
      <ErrorNotice error={payAction.error} />
      {isRetryUnanswered && <Notice tone="warning" message={t('homeCare.retryUnanswered')} />}
      <Button
        icon={CreditCard}
        label={payment ? retryLabel : payLabel}
        isLoading={payAction.isPending}
        onPress={() => void startPayment()}
      />
    </>
  );
}
