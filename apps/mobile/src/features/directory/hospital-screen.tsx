import { formatHospitalPhone, type Hospital } from '@portal/contract/directory';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../ports/portal-dependencies';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { ContactButtons } from '../../ui/contact-buttons';
import { DetailRow } from '../../ui/detail-row';
import { ListScreen } from '../../ui/list-screen';
import { QueryView } from '../../ui/query-view';
import { RADIUS } from '../../ui/theme';
import { UnitRow } from './directory-rows';
import { useHospital, useUnits } from './directory-queries';
import { formatHospitalAddress } from '../../i18n/format-hospital-address';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

function HospitalDetails({ hospital }: { hospital: Hospital }): ReactNode {
  const { t } = useTranslation();
  const { MapPreview } = useDependencies();

  return (
    <>
      <AppText variant="heading">{hospital.name}</AppText>
      <Card>
        {MapPreview && (
          <View aria-hidden style={styles.map}>
            <MapPreview latitude={hospital.latitude} longitude={hospital.longitude} />
          </View>
        )}
        <DetailRow label={t('directory.address')} value={formatHospitalAddress(hospital)} />
        <DetailRow label={t('directory.phone')} value={formatHospitalPhone(hospital)} />
        <ContactButtons facility={hospital} />
      </Card>
      <AppText variant="subheading">{t('directory.units')}</AppText>
    </>
  );
}

export function HospitalScreen(): ReactNode {
  const { t } = useTranslation();
  const { hospitalId } = useLocalSearchParams<{ hospitalId: string }>();
  const hospitalQuery = useHospital(hospitalId);
  const unitsQuery = useUnits({ hospitalId });

  return (
    <ListScreen
      title={t('directory.hospital')}
      header={
        <QueryView query={hospitalQuery}>
          {(hospital) => <HospitalDetails hospital={hospital} />}
        </QueryView>
      }
      query={unitsQuery}
      isGrouped
      renderItem={(unit) => <UnitRow unit={unit} />}
      emptyState={{ icon: Stethoscope, title: t('directory.noUnits') }}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderRadius: RADIUS.control, overflow: 'hidden' },
});
