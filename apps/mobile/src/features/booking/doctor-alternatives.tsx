import { formatDoctorName, type Doctor } from '@portal/contract/directory';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { startDoctorSelection, type BookingAnswers } from '../../navigation/start-booking';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { EmptyState } from '../../ui/state-views';
import { WaitlistButton } from '../appointments/waitlist/waitlist-button';
import { useDoctor } from '../directory/directory-queries';
import { getSlotFilter, listBookingSteps } from './booking-steps';

interface DoctorAlternativesProps {
  doctorId: string;
  answers: BookingAnswers;
}

/** What the date step offers when the doctor has no free time. */
export function DoctorAlternatives({ doctorId, answers }: DoctorAlternativesProps): ReactNode {
  const { t } = useTranslation();
  const doctorQuery = useDoctor(doctorId);
  const { kind } = getSlotFilter(answers);
  const { appointmentId } = answers;

  function openDoctorStep({ unit, hospital }: Doctor): void {
    if (listBookingSteps(answers).includes('doctor')) closeScreen();
    else startDoctorSelection({ kind, unit, hospital });
  }

  return (
    <QueryView query={doctorQuery}>
      {(doctor) => (
        <Column gap="sm">
          <EmptyState
            icon={CalendarX}
            title={t('booking.noSlots')}
            message={
              doctor.isActive
                ? t('booking.waitlistHint')
                : t('booking.inactiveDoctor', { doctorName: formatDoctorName(doctor) })
            }
          />
          {doctor.isActive && (
            <WaitlistButton variant="primary" target={{ doctorId, kind, appointmentId }} />
          )}
          {!appointmentId && (
            <Button
              variant={doctor.isActive ? 'secondary' : 'primary'}
              icon={UsersRound}
              label={t('appointments.chooseOtherDoctor')}
              onPress={() => openDoctorStep(doctor)}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}
