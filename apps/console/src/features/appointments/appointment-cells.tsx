import type { DayAppointment } from '@portal/contract/appointments';
import { getClockTime } from '@portal/contract/calendar-dates';
import type { ClinicianAppointment } from '@portal/contract/staff-schedule';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { appointmentMessages } from '../../i18n/messages/appointments.ts';
import { commonMessages } from '../../i18n/messages/common.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { TwoLineCell } from '../../ui/data-table.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import type { Tone } from '../../ui/theme.ts';

const STATUS_TONES: Record<DayAppointment['status'], Tone> = {
  booked: 'info',
  completed: 'success',
  noShow: 'warning',
  cancelled: 'danger',
};

interface CellProps {
  appointment: Omit<ClinicianAppointment, 'call' | 'canAddFollowUp' | 'followUps'> &
    Partial<Pick<DayAppointment, 'reportedStatus'>>;
}

export function TimeCell({ appointment: { startsAt, kind } }: CellProps): ReactNode {
  const messages = useMessages(appointmentMessages);

  return <TwoLineCell title={<b>{getClockTime(startsAt)}</b>} detail={messages.kinds[kind]} />;
}

export function PatientCell({ patient }: Pick<ClinicianAppointment, 'patient'>): ReactNode {
  const { notLinked } = useMessages(commonMessages).patient;
  const { formatDate } = useFormatters();

  return (
    <TwoLineCell
      title={<b>{patient.name}</b>}
      detail={`${formatDate(patient.birthDate)} · ${patient.patientNumber ?? notLinked}`}
    />
  );
}

export function StatusCell({
  appointment: { status, reportedStatus, isAttendanceUnconfirmed },
}: CellProps): ReactNode {
  const messages = useMessages(appointmentMessages);
  if (isAttendanceUnconfirmed)
    return <StatusBadge tone="neutral">{messages.unconfirmed}</StatusBadge>;

  const shownStatus = status === 'booked' ? (reportedStatus ?? status) : status;
  return (
    <StatusBadge tone={STATUS_TONES[shownStatus]}>{messages.statuses[shownStatus]}</StatusBadge>
  );
}
