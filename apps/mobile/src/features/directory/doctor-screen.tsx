import { formatDoctorName, type Doctor } from '@portal/contract/directory';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startDoctorBooking } from '../../navigation/start-booking';
import { AppText } from '../../ui/app-text';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Column, Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useDoctor } from './directory-queries';

function DoctorDetails({ doctor }: { doctor: Doctor }): ReactNode {
  const { t } = useTranslation();
  // Hermes has no Intl.DisplayNames. A language without a translated name shows its code.
  const languageNames: Partial<Record<string, string>> = t('directory.languageNames', {
    returnObjects: true,
  });

  return (
    <>
      <Row gap="lg">
        <Avatar name={doctor.name} photoUrl={doctor.photoUrl} size={80} />
        <Column isFlexible>
          <AppText variant="heading">{formatDoctorName(doctor)}</AppText>
          <AppText color="textSecondary">{doctor.unit.name}</AppText>
        </Column>
      </Row>
      <Card>
        <DetailRow label={t('directory.hospital')} value={doctor.hospital.name} />
        <DetailRow
          label={t('directory.languages')}
          value={doctor.languages
            .map((code) => languageNames[code] ?? code.toUpperCase())
            .join(', ')}
        />
        <DetailRow
          label={t('directory.appointmentKinds')}
          value={t(doctor.videoEnabled ? 'directory.inPersonAndVideo' : 'directory.inPersonOnly')}
        />
      </Card>
      {doctor.biography !== '' && (
        <Section title={t('directory.biography')}>
          <AppText>{doctor.biography}</AppText>
        </Section>
      )}
    </>
  );
}

export function DoctorScreen(): ReactNode {
  const { t } = useTranslation();
  const { doctorId } = useLocalSearchParams<{ doctorId: string }>();
  const doctorQuery = useDoctor(doctorId);

  return (
    <Screen
      title={t('directory.doctor')}
      footer={
        doctorQuery.data && (
          <Button label={t('booking.book')} onPress={() => startDoctorBooking(doctorQuery.data)} />
        )
      }
    >
      <QueryView query={doctorQuery}>{(doctor) => <DoctorDetails doctor={doctor} />}</QueryView>
    </Screen>
  );
}
