import type { Appointment } from '@portal/contract/appointments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startBooking } from '../../navigation/start-booking';
import { ListGroup, ListRow } from '../../ui/list-row';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { AppointmentCard } from '../appointments/appointment-card';
import { JoinCallButton } from '../appointments/join-call-button';

export function NextAppointmentSection({
  appointment,
}: {
  appointment: Appointment | null;
}): ReactNode {
  const { t } = useTranslation();

  if (!appointment) {
    return (
      <ListGroup>
        <ListRow
          {...RECORD_APPEARANCE.appointment}
          title={t('home.noAppointments')}
          action={{ label: t('booking.book'), onPress: startBooking }}
        />
      </ListGroup>
    );
  }

  return (
    <>
      <AppointmentCard appointment={appointment} />
      {appointment.kind === 'video' && (
        <JoinCallButton appointment={appointment} isHiddenUntilOpen />
      )}
    </>
  );
}
