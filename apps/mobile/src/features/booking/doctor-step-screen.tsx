import { formatDoctorName, type Doctor } from '@portal/contract/directory';
import type { AppointmentKind, DoctorAvailability, Slot } from '@portal/contract/slots';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  buildSlotAnswers,
  startBooking,
  type BookingAnswers,
  type BookingStep,
} from '../../navigation/start-booking';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { AppText } from '../../ui/app-text';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { useDoctorAvailability } from '../appointments/availability-queries';
import { LastVisitText } from '../appointments/last-visit';
import { NextSlotButtons } from '../appointments/next-slot-buttons';
import { useFeeText } from '../appointments/use-fee-text';
import { WaitlistButton } from '../appointments/waitlist/waitlist-button';
import { useDoctors } from '../directory/directory-queries';
import { DoctorRow } from '../directory/directory-rows';
import { formatLanguages } from '../directory/format-languages';
import { getSlotFilter } from './booking-steps';
import { sortDoctors } from './sort-doctors';
import { useBookingStep } from './use-booking-step';

interface DoctorChoiceProps {
  doctor: Doctor;
  kind: AppointmentKind;
  /** Undefined when its request failed. The row still leads to the doctor's calendar. */
  availability: DoctorAvailability | undefined;
  isSelected: boolean;
  onAnswer: (answer: BookingAnswers, nextStep?: BookingStep) => void;
}

function DoctorChoice({
  doctor,
  kind,
  availability,
  isSelected,
  onAnswer,
}: DoctorChoiceProps): ReactNode {
  const { t } = useTranslation();
  const feeText = useFeeText(doctor);
  const answer = { doctorId: doctor.id, doctorName: formatDoctorName(doctor) };

  return (
    <ListGroup>
      <View>
        <DoctorRow
          doctor={doctor}
          subtitle={[formatLanguages(doctor, t), feeText].filter(Boolean).join(' · ')}
          isSelected={isSelected}
          onPress={() => onAnswer(answer)}
        >
          {availability?.lastVisitAt ? (
            <LastVisitText visitedAt={availability.lastVisitAt} />
          ) : null}
          {availability?.nextSlots.length === 0 && (
            <AppText variant="caption" color="textSecondary">
              {t('directory.noFreeTimes')}
            </AppText>
          )}
        </DoctorRow>
        <NextSlotButtons
          doctor={doctor}
          slots={availability?.nextSlots}
          onSelect={(slot) => onAnswer({ ...answer, ...buildSlotAnswers(slot) }, 'confirm')}
        />
        {availability?.nextSlots.length === 0 && (
          <WaitlistButton
            key={doctor.id}
            target={{ doctorId: doctor.id, kind }}
            rowTitle={answer.doctorName}
          />
        )}
      </View>
    </ListGroup>
  );
}

function findFirstSlot(availabilities: DoctorAvailability[]): Slot | undefined {
  return availabilities
    .flatMap(({ nextSlots }) => nextSlots)
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt))[0];
}

export function DoctorStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatShortStart } = useAppointmentTime();
  const { answers, screenProps, header, previousAnswer, submitAnswer } = useBookingStep('doctor');
  const doctorsQuery = useDoctors({ unitId: answers.unitId, videoUnitName: answers.videoUnitName });
  const filter = getSlotFilter(answers);
  const availabilityQuery = useDoctorAvailability(filter);
  const availabilities = availabilityQuery.data?.items ?? [];
  const firstSlot = findFirstSlot(availabilities);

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
              subtitle={firstSlot && t('booking.firstFree', { time: formatShortStart(firstSlot) })}
              isSelected={previousAnswer && !previousAnswer.doctorId}
              onPress={() => submitAnswer({})}
            />
          </ListGroup>
        </>
      }
      query={{
        ...doctorsQuery,
        // Rows that grew when their times arrived would move under the user's finger.
        data: availabilityQuery.isPending
          ? undefined
          : doctorsQuery.data && sortDoctors(doctorsQuery.data, availabilities),
        refetch: () => Promise.all([doctorsQuery.refetch(), availabilityQuery.refetch()]),
      }}
      renderItem={(doctor) => (
        <DoctorChoice
          doctor={doctor}
          kind={filter.kind}
          availability={availabilities.find(({ doctorId }) => doctorId === doctor.id)}
          isSelected={previousAnswer?.doctorId === doctor.id}
          onAnswer={submitAnswer}
        />
      )}
      emptyState={{
        icon: UserRound,
        title: t('directory.noDoctors'),
        action: { label: t('booking.chooseAnotherUnit'), onPress: startBooking },
      }}
    />
  );
}
