import {
  canCancelAppointment,
  CANCELLATION_CUTOFF_HOURS,
  MAX_REASON_LENGTH,
} from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import type { SlotDetails } from '@portal/contract/slots';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen, leaveFlow } from '../../navigation/open-screen';
import { buildStepHref } from '../../navigation/start-booking';
import { useNow } from '../../time/use-now';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/state-views';
import { useAnnouncement } from '../../ui/use-announcement';
import { AppointmentSummary } from '../appointments/appointment-summary';
import { useSlot } from './booking-queries';
import { useBookingStep } from './use-booking-step';
import { useConfirmBooking } from './use-confirm-booking';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { TextBox } from '../../ui/forms/text-box';
import { FieldFrame } from '../../ui/forms/field-frame';

/** Replaces the form when another patient was first to accept a waitlist offer. */
function MissedOfferScreen(): ReactNode {
  const { t } = useTranslation();
  const { answers, screenProps } = useBookingStep('confirm');
  const title = t('errors.slot_unavailable');
  const message = t(`waitlist.${answers.appointmentId ? 'earlierTime' : 'anyTime'}.slotTakenHint`);
  useAnnouncement(`${title} ${message}`);

  return (
    <Screen {...screenProps}>
      <EmptyState
        icon={CalendarX}
        tone="warning"
        title={title}
        message={message}
        action={{ label: t('waitlist.return'), onPress: closeScreen }}
      />
    </Screen>
  );
}

function ConfirmationForm({ chosenSlot }: { chosenSlot: SlotDetails }): ReactNode {
  const { t } = useTranslation();
  const { answers, screenProps, header } = useBookingStep('confirm');
  const [offeredSlot, setOfferedSlot] = useState<SlotDetails>();
  const [isOfferMissed, setIsOfferMissed] = useState(false);
  const [reason, setReason] = useState(answers.reason ?? '');
  const { allowLeaving } = useDiscardConfirmation(reason !== (answers.reason ?? ''));

  const slot = offeredSlot ?? chosenSlot;
  const currentAnswers = { ...answers, reason };
  const doctorName = formatDoctorName(slot.doctor);
  const locationName = slot.kind === 'video' ? t('appointments.kinds.video') : slot.hospital.name;
  const canCancel = canCancelAppointment({ ...slot, status: 'booked' }, useNow());
  const confirmLabel = t(answers.appointmentId ? 'booking.confirmReschedule' : 'booking.confirm');

  const booking = useConfirmBooking(slot, currentAnswers, {
    onBooked: (appointment) => {
      allowLeaving();
      leaveFlow(`/appointments/${appointment.id}/confirmation`);
    },
    onSlotTaken: (alternativeSlot) => {
      if (alternativeSlot) return setOfferedSlot(alternativeSlot);

      allowLeaving();
      if (answers.waitlistEntryId) return setIsOfferMissed(true);
      router.dismissTo(buildStepHref('time', { ...currentAnswers, isSlotTaken: 'true' }));
    },
  });
  if (isOfferMissed) return <MissedOfferScreen />;

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {offeredSlot && !booking.error && !booking.isChecking && (
            <Notice tone="warning" message={t('booking.otherDoctorOffer', { doctorName })} />
          )}
          <OutcomeNotice
            action={booking}
            checkingTitle={t('booking.checking')}
            hospital={slot.hospital}
          />
          <Button
            label={offeredSlot ? t('booking.confirmOtherDoctor', { doctorName }) : confirmLabel}
            isLoading={booking.isPending}
            onPress={booking.start}
          />
        </>
      }
    >
      {header}
      {!canCancel && (
        <Notice
          tone="warning"
          message={t('booking.cannotCancel', { hours: CANCELLATION_CUTOFF_HOURS })}
        />
      )}
      <AppointmentSummary
        appointment={slot}
        status={<AppText variant="caption">{locationName}</AppText>}
      >
        {!answers.appointmentId && (
          <FieldFrame label={t('appointments.reason')} hint={t('booking.reasonHint')}>
            <TextBox
              multiline
              aria-label={t('appointments.reason')}
              accessibilityHint={t('booking.reasonHint')}
              maxLength={MAX_REASON_LENGTH}
              readOnly={booking.isPending}
              value={reason}
              onChangeText={setReason}
            />
          </FieldFrame>
        )}
      </AppointmentSummary>
      {canCancel && (
        <AppText variant="caption" color="textSecondary">
          {t('booking.cancellationPolicy', { hours: CANCELLATION_CUTOFF_HOURS })}
        </AppText>
      )}
    </Screen>
  );
}

export function ConfirmStepScreen(): ReactNode {
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const { screenProps, header } = useBookingStep('confirm');
  const slotQuery = useSlot(slotId);
  if (slotQuery.data) return <ConfirmationForm chosenSlot={slotQuery.data} />;

  return (
    <Screen {...screenProps}>
      {header}
      <QueryFallback query={slotQuery} />
    </Screen>
  );
}
