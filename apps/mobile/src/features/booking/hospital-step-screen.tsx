import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../ui/list-screen';
import { HospitalRow } from '../directory/directory-rows';
import { useHospitals } from '../directory/directory-queries';
import { useBookingStep } from './use-booking-step';

export function HospitalStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { screenProps, header, previousAnswer, submitAnswer } = useBookingStep('hospital');
  const hospitalsQuery = useHospitals();

  return (
    <ListScreen
      {...screenProps}
      header={header}
      query={hospitalsQuery}
      isGrouped
      renderItem={(hospital) => (
        <HospitalRow
          hospital={hospital}
          isSelected={previousAnswer?.hospitalId === hospital.id}
          onPress={() => submitAnswer({ hospitalId: hospital.id, hospitalName: hospital.name })}
        />
      )}
      emptyState={{ icon: Hospital, title: t('directory.noHospitals') }}
    />
  );
}
