import type { HomeCareRequest } from '@portal/contract/home-care';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { useCancelRequest } from './home-care-queries';
import { useScheduleText } from './use-schedule-text';

export function openScheduleForm({ id }: HomeCareRequest): void {
  openScreen(`/reschedule-home-care/${id}`);
}

export function NewDateButton({ request }: { request: HomeCareRequest }): ReactNode {
  const { t } = useTranslation();

  return (
    <Button
      icon={CalendarDays}
      label={t('homeCare.chooseNewDate')}
      onPress={() => openScheduleForm(request)}
    />
  );
}

export function OrderAgainButton({ request }: { request: HomeCareRequest }): ReactNode {
  const { t } = useTranslation();

  return (
    <Button
      icon={Repeat}
      label={t('homeCare.orderAgain')}
      onPress={() => openScreen(`/order-again/${request.id}`)}
    />
  );
}

export function CancelButton({ request }: { request: HomeCareRequest }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const profile = useSelectedProfile();
  const scheduleText = useScheduleText().formatSchedule(request);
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
