import { formatDoctorName, type Doctor } from '@portal/contract/directory';
import type { AppointmentKind } from '@portal/contract/slots';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startDoctorBooking, startSlotBooking } from '../../navigation/start-booking';
import { AppText } from '../../ui/app-text';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SkeletonRow } from '../../ui/skeleton-row';
import { ICON_BY_KIND } from '../appointments/appointment-appearance';
import { useDoctorAvailability } from '../appointments/availability-queries';
import { FeeRow } from './fee-row';
import { NextSlotButtons } from '../appointments/next-slot-buttons';
import { useFeeText } from '../appointments/use-fee-text';
import { WaitlistButton } from '../appointments/waitlist/waitlist-button';
import { useDoctor } from './directory-queries';
import { UnitRow } from './directory-rows';
import { formatLanguages } from './format-languages';

function NextSlots({ doctor, kind }: { doctor: Doctor; kind: AppointmentKind }): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useDoctorAvailability({ doctorId: doctor.id, kind });
  if (!data && !error) return <SkeletonRow />;

  const slots = data?.items[0]?.nextSlots;
  const emptyText = t(slots ? 'directory.noFreeTimes' : 'common.loadFailed');
  return (
    <>
      <ListRow
        icon={ICON_BY_KIND[kind]}
        title={t(`appointments.kinds.${kind}`)}
        subtitle={slots?.length ? undefined : emptyText}
      />
      <NextSlotButtons
        doctor={doctor}
        slots={slots}
        onSelect={(slot) => startSlotBooking(doctor, slot)}
      />
      {doctor.isActive && slots?.length === 0 && (
        <WaitlistButton
          target={{ doctorId: doctor.id, kind }}
          rowTitle={t(`appointments.kinds.${kind}`)}
        />
      )}
    </>
  );
}

function DoctorDetails({ doctor }: { doctor: Doctor }): ReactNode {
  const { t } = useTranslation();
  const feeText = useFeeText(doctor);

  return (
    <>
      <Row gap="lg">
        <Avatar name={doctor.name} photoUrl={doctor.photoUrl} size={64} />
        <Column isFlexible>
          <AppText variant="heading">{formatDoctorName(doctor)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {`${t('directory.languages')}: ${formatLanguages(doctor, t)}`}
          </AppText>
        </Column>
      </Row>
      <ListGroup>
        <UnitRow unit={doctor.unit} subtitle={doctor.hospital.name} />
        {feeText ? <FeeRow feeText={feeText} /> : null}
      </ListGroup>
      <Section title={t('directory.nextTimes')}>
        <ListGroup>
          <NextSlots doctor={doctor} kind="inPerson" />
          {doctor.videoEnabled && <NextSlots doctor={doctor} kind="video" />}
        </ListGroup>
      </Section>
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
