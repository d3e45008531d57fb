import { useLocalSearchParams } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import type { BookingAnswers } from '../../navigation/start-booking';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { UnitCard } from '../directory/directory-cards';
import { useUnits, useVideoUnits } from '../directory/directory-queries';
import { useBookingStep } from './use-booking-step';

function HospitalUnitStep(): ReactNode {
  const { t } = useTranslation();
  const { answers, screenProps, header, previousAnswer, submitAnswer } = useBookingStep('unit');
  const unitsQuery = useUnits({ hospitalId: answers.hospitalId });

  return (
    <ListScreen
      {...screenProps}
      header={header}
      query={unitsQuery}
      renderItem={(unit) => (
        <UnitCard
          unit={unit}
          subtitle=""
          isSelected={previousAnswer?.unitId === unit.id}
          onPress={() => submitAnswer({ unitId: unit.id })}
        />
      )}
      emptyState={{
        icon: Stethoscope,
        title: t('directory.noUnits'),
        action: { label: t('common.back'), onPress: closeScreen },
      }}
    />
  );
}

function VideoUnitStep(): ReactNode {
  const { t } = useTranslation();
  const { screenProps, header, previousAnswer, submitAnswer } = useBookingStep('unit');
  const { data, error, refetch } = useVideoUnits();
  const units = data?.items.map(({ name }) => ({ id: name, name }));

  return (
    <ListScreen
      {...screenProps}
      header={header}
      query={{ data: units, error, refetch }}
      renderItem={({ name }) => (
        <ListGroup>
          <ListRow
            icon={Stethoscope}
            title={name}
            isSelected={previousAnswer?.videoUnitName === name}
            onPress={() => submitAnswer({ videoUnitName: name })}
          />
        </ListGroup>
      )}
      emptyState={{
        icon: Stethoscope,
        title: t('booking.noVideoUnits'),
        action: { label: t('common.back'), onPress: closeScreen },
      }}
    />
  );
}

export function UnitStepScreen(): ReactNode {
  const { kind } = useLocalSearchParams<BookingAnswers>();
  return kind === 'video' ? <VideoUnitStep /> : <HospitalUnitStep />;
}
