import {
  canCancelAppointment,
  CANCELLATION_CUTOFF_HOURS,
  type Appointment,
} from '@portal/contract/appointments';
import { formatDoctorName, formatHospitalPhone } from '@portal/contract/directory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { startRescheduling } from '../../navigation/start-booking';
import { useSelectedProfile } from '../../session/profile-context';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { useNow } from '../../time/use-now';
import { Button } from '../../ui/button';
import { DestructiveButton } from '../../ui/destructive-button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { AddToCalendarButton } from './add-to-calendar-button';
import { useCancelAppointment } from './appointment-queries';
import { WaitlistButton } from './waitlist/waitlist-button';
import { HospitalCallButton } from '../../ui/contact-buttons';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

/** The actions of a booked appointment. */
export function AppointmentActions({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatStart } = useAppointmentTime();
  const profile = useSelectedProfile();
  const cancellation = useCancelAppointment(appointment);
  const canCancel = canCancelAppointment(appointment, useNow());

  const rescheduleButton = canCancel && (
    <Button
      isCompact
      variant="secondary"
      icon={CalendarClock}
      label={t('booking.rescheduleTitle')}
      style={styles.button}
      onPress={() => startRescheduling(appointment)}
    />
  );

  return (
    <Column gap="sm">
      <AddToCalendarButton appointment={appointment} adjacentButton={rescheduleButton} />
      {canCancel && appointment.doctor.isActive && (
        <WaitlistButton
          isCompact
          target={{
            doctorId: appointment.doctor.id,
            kind: appointment.kind,
            appointmentId: appointment.id,
          }}
        />
      )}
      <OutcomeNotice
        action={cancellation}
        checkingTitle={t('appointments.checkingCancellation')}
        hospital={appointment.hospital}
      />
      {canCancel ? (
        <DestructiveButton
          isCompact
          label={t('appointments.cancel')}
          confirmation={{
            title: t('appointments.cancelQuestion'),
            message: [
              profile.name,
              formatDoctorName(appointment.doctor),
              formatStart(appointment),
            ].join('\n'),
            cancelLabel: t('appointments.keep'),
          }}
          isLoading={cancellation.isPending}
          onConfirm={() => cancellation.start()}
        />
      ) : (
        <Notice
          tone="neutral"
          message={t('appointments.cancellationClosed', {
            hours: CANCELLATION_CUTOFF_HOURS,
            phone: formatHospitalPhone(appointment.hospital),
          })}
        >
          <HospitalCallButton hospital={appointment.hospital} variant="primary" />
        </Notice>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
