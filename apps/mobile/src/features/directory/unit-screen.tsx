import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Column } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { QueryView } from '../../ui/query-view';
import { DoctorRow } from './directory-rows';
import { useDoctors, useUnit } from './directory-queries';
import { formatLanguages } from './format-languages';
import UserRound from 'lucide-react-native/icons/user-round';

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
                <AppText variant="heading">{unit.name}</AppText>
                <AppText color="textSecondary">{unit.hospital.name}</AppText>
              </Column>
              {unit.description !== '' && <AppText>{unit.description}</AppText>}
              <AppText variant="subheading">{t('directory.doctors')}</AppText>
            </>
          )}
        </QueryView>
      }
      query={doctorsQuery}
      isGrouped
      renderItem={(doctor) => <DoctorRow doctor={doctor} subtitle={formatLanguages(doctor, t)} />}
      emptyState={{ icon: UserRound, title: t('directory.noDoctors') }}
    />
  );
}
