import { CANCELLATION_CUTOFF_HOURS } from '@portal/contract/appointments';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveFlow } from '../../navigation/open-screen';
import { buildStepHref } from '../../navigation/start-booking';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { AppointmentSummary } from '../appointments/appointment-summary';
import { useConfirmBooking, useSlot } from './booking-queries';
import { useBookingStep } from './use-booking-step';

export function ConfirmStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const { answers, screenProps, header } = useBookingStep('confirm');
  const slotQuery = useSlot(slotId);

  const confirmBooking = useConfirmBooking({
    slotId,
    appointmentId: answers.appointmentId,
    onBooked: (appointment) => leaveFlow(`/appointments/${appointment.id}/confirmation`),
    onSlotTaken: () => router.dismissTo(buildStepHref('time', { ...answers, isSlotTaken: 'true' })),
  });

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <ErrorNotice error={confirmBooking.error} />
          <Button
            label={t(answers.appointmentId ? 'booking.confirmReschedule' : 'booking.confirm')}
            isDisabled={!slotQuery.data}
            isLoading={confirmBooking.isPending}
            onPress={confirmBooking.start}
          />
        </>
      }
    >
      {header}
      <QueryView query={slotQuery}>
        {(slot) => (
          <AppointmentSummary
            appointment={{ ...slot, unit: slot.doctor.unit, hospital: slot.doctor.hospital }}
          />
        )}
      </QueryView>
      <AppText variant="caption" color="textSecondary">
        {t('booking.cancellationPolicy', { hours: CANCELLATION_CUTOFF_HOURS })}
      </AppText>
    </Screen>
  );
}
