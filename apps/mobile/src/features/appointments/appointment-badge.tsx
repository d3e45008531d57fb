import { isUpcomingAppointment, type Appointment } from '@portal/contract/appointments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../time/use-now';
import { StatusBadge } from '../../ui/status-badge';
import { TONE_BY_STATUS } from './appointment-appearance';

export function AppointmentBadge({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const isUpcoming = isUpcomingAppointment(appointment, useNow());

  const isAwaitingOutcome = appointment.status === 'booked' && !isUpcoming;
  const status =
    isAwaitingOutcome || appointment.isAttendanceUnconfirmed ? 'past' : appointment.status;

  return <StatusBadge label={t(`appointments.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
