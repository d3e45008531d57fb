import type { Appointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { startDoctorSelection, startSlotBooking } from '../../navigation/start-booking';
import { Avatar } from '../../ui/avatar';
import { ListGroup, ListRow } from '../../ui/list-row';
import { SkeletonRow } from '../../ui/skeleton-row';
import { useDoctorAvailability } from './availability-queries';
import { NextSlotButtons } from './next-slot-buttons';

/** The alternatives to an appointment that the hospital has cancelled. */
export function NewTimeOffer({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { doctor, unit, kind } = appointment;
  const { data, error } = useDoctorAvailability({ doctorId: doctor.id, kind });
  const slots = data?.items[0]?.nextSlots ?? [];

  return (
    <ListGroup>
      {!data && !error && <SkeletonRow />}
      {slots.length > 0 && (
        <View>
          <ListRow
            leading={<Avatar name={doctor.name} photoUrl={doctor.photoUrl} size={40} />}
            title={t('appointments.nextTimesWithDoctor', { doctorName: formatDoctorName(doctor) })}
          />
          <NextSlotButtons
            doctor={doctor}
            slots={slots}
            onSelect={(slot) => startSlotBooking(doctor, slot)}
          />
        </View>
      )}
      <ListRow
        icon={UsersRound}
        title={t('appointments.chooseOtherDoctor')}
        subtitle={unit.name}
        onPress={() => startDoctorSelection(appointment)}
      />
    </ListGroup>
  );
}
