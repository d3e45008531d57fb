import type { Appointment } from '@portal/contract/appointments';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { startBooking } from '../../navigation/start-booking';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/state-views';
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
      <Card style={{ padding: 0 }}>
        <EmptyState
          icon={CalendarDays}
          title={t('home.noAppointments')}
          message={t('appointments.upcoming.emptyMessage')}
          action={{ label: t('booking.book'), onPress: startBooking }}
        />
      </Card>
    );
  }

  return (
    <Section
      title={t('home.nextAppointment')}
      action={{ label: t('common.seeAll'), onPress: () => openScreen('/appointments') }}
    >
      <AppointmentCard appointment={appointment} />
      {appointment.kind === 'video' && (
        <JoinCallButton appointment={appointment} isHiddenUntilOpen />
      )}
    </Section>
  );
}
