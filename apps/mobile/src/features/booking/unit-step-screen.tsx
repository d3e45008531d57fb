import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import type { BookingAnswers } from '../../navigation/start-booking';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { UNIT_APPEARANCE, UnitRow } from '../directory/directory-rows';
import { useUnits, useVideoUnits } from '../directory/directory-queries';
import { useBookingStep } from './use-booking-step';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

function HospitalUnitStep(): ReactNode {
  const { t } = useTranslation();
  const { answers, screenProps, header, previousAnswer, submitAnswer } = useBookingStep('unit');
  const unitsQuery = useUnits({ hospitalId: answers.hospitalId });

  return (
    <ListScreen
      {...screenProps}
      header={header}
      query={unitsQuery}
      isGrouped
      renderItem={(unit) => (
        <UnitRow
          unit={unit}

          isSelected={previousAnswer?.unitId === unit.id}
          onPress={() => submitAnswer({ unitId: unit.id, unitName: unit.name })}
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
      isGrouped
      renderItem={({ name }) => (
        <ListRow
          {...UNIT_APPEARANCE}
          title={name}
          isSelected={previousAnswer?.videoUnitName === name}
          onPress={() => submitAnswer({ videoUnitName: name, unitName: name })}
        />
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
