import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { DoctorCard } from '../directory/directory-cards';
import { useDoctors } from '../directory/directory-queries';
import { useBookingStep } from './use-booking-step';

export function DoctorStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { answers, screenProps, header, previousAnswer, submitAnswer } = useBookingStep('doctor');
  const doctorsQuery = useDoctors({ unitId: answers.unitId, videoUnitName: answers.videoUnitName });

  return (
    <ListScreen
      {...screenProps}
      header={
        <>
          {header}
          <ListGroup>
            <ListRow
              icon={UsersRound}
              title={t('booking.anyDoctor')}
              subtitle={t('booking.anyDoctorDescription')}
              isSelected={previousAnswer && !previousAnswer.doctorId}
              onPress={() => submitAnswer({})}
            />
          </ListGroup>
        </>
      }
      query={doctorsQuery}
      renderItem={(doctor) => (
        <DoctorCard
          doctor={doctor}
          isSelected={previousAnswer?.doctorId === doctor.id}
          onPress={() => submitAnswer({ doctorId: doctor.id })}
        />
      )}
      emptyState={{ icon: UserRound, title: t('directory.noDoctors') }}
    />
  );
}
