import type { HomeCareRequest } from '@portal/contract/home-care';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { DestructiveButton } from '../../ui/destructive-button';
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
  const profile = useSelectedProfile();
  const scheduleText = useScheduleText().formatSchedule(request);
  const cancellation = useCancelRequest(request);
  const lines = [profile.name, t(`homeCare.types.${request.type}`), scheduleText];
  if (request.payment?.status === 'succeeded') lines.push(t('homeCare.cancellation.refund'));

  return (
    <>
      <OutcomeNotice action={cancellation} checkingTitle={t('homeCare.cancellation.checking')} />
      <DestructiveButton
        label={t('homeCare.cancellation.confirm')}
        confirmation={{
          title: t('homeCare.cancellation.question'),
          message: lines.join('\n'),
          cancelLabel: t('homeCare.cancellation.keep'),
        }}
        isLoading={cancellation.isPending}
        onConfirm={() => cancellation.start()}
      />
    </>
  );
}
