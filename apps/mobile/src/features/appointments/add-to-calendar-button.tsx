import type { Appointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHospitalAddress } from '../../i18n/format-hospital-address';
import { useSelectedProfile } from '../../session/profile-context';
import { CalendarEventButton } from '../../ui/calendar-event-button';

export function AddToCalendarButton({
  appointment,
  adjacentButton,
}: {
  appointment: Appointment;
  adjacentButton?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const profile = useSelectedProfile();
  const { kind, doctor, hospital, startsAt, endsAt } = appointment;

  const title = t('appointments.calendarTitle', {
    patientName: profile.name,
    doctorName: formatDoctorName(doctor),
  });
  const location =
    kind === 'video'
      ? t('appointments.kinds.video')
      : `${hospital.name}, ${formatHospitalAddress(hospital)}`;

  return (
    <CalendarEventButton
      event={{ title, location, startsAt, endsAt }}
      adjacentButton={adjacentButton}
    />
  );
}
