import type { HomeCareRequest } from '@portal/contract/home-care';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/notice';
import { useCancelRequest, usePayRequest } from './home-care-queries';
import { useScheduleText } from './use-schedule-text';

function usePayLabel({ payment, price, currency }: HomeCareRequest): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  if (payment) return t(payment.checkoutUrl ? 'homeCare.continuePayment' : 'homeCare.retryPayment');
  return t('homeCare.pay', { amount: price && currency ? formatMoney(price, currency) : '' });
}

export function PayButton({ request }: { request: HomeCareRequest }): ReactNode {
  const label = usePayLabel(request);
  const payment = usePayRequest(request);

  return (
    <>
      <ErrorNotice error={payment.error} />
      <Button
        icon={CreditCard}
        label={label}
        isLoading={payment.isPending}
        onPress={payment.start}
      />
    </>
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
      <ErrorNotice error={cancellation.error} />
      <Button
        variant="destructive"
        label={t('homeCare.cancellation.confirm')}
        isLoading={cancellation.isPending}
        onPress={() => void confirmCancellation()}
      />
    </>
  );
}
