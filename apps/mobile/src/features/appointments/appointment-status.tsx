import { isUpcomingAppointment, type Appointment } from '@portal/contract/appointments';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../time/use-now';
import { AppText } from '../../ui/app-text';
import { AppointmentBadge } from './appointment-badge';

function describeBooker({ kind, name }: Appointment['bookedBy'], t: TFunction): string {
  if (kind === 'hospital') return t('appointments.bookedBy.hospital');

  return name
    ? t('appointments.bookedBy.otherAccount', { name })
    : t('appointments.bookedBy.unknown');
}

/** The badge, and who booked when that was not this account. "Booked by" replaces "Booked". */
export function AppointmentStatus({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const isUpcoming = isUpcomingAppointment(appointment, useNow());
  if (appointment.bookedBy.isOwnAccount) return <AppointmentBadge appointment={appointment} />;

  return (
    <>
      <AppText variant="captionStrong" color="brand">
        {describeBooker(appointment.bookedBy, t)}
      </AppText>
      {!isUpcoming && <AppointmentBadge appointment={appointment} />}
    </>
  );
}
