import { useLocalSearchParams } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Column } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { QueryView } from '../../ui/query-view';
import { DoctorCard } from './directory-cards';
import { useDoctors, useUnit } from './directory-queries';

export function UnitScreen(): ReactNode {
  const { t } = useTranslation();
  const { unitId } = useLocalSearchParams<{ unitId: string }>();
  const unitQuery = useUnit(unitId);
  const doctorsQuery = useDoctors({ unitId });

  return (
    <ListScreen
      title={t('directory.unit')}
      header={
        <QueryView query={unitQuery}>
          {(unit) => (
            <>
              <Column>
                <AppText variant="title">{unit.name}</AppText>
                <AppText color="textSecondary">{unit.hospital.name}</AppText>
              </Column>
              <AppText>{unit.description}</AppText>
              <AppText variant="subheading">{t('directory.doctors')}</AppText>
            </>
          )}
        </QueryView>
      }
      query={doctorsQuery}
      renderItem={(doctor) => <DoctorCard doctor={doctor} />}
      emptyState={{ icon: UserRound, title: t('directory.noDoctors') }}
    />
  );
}
