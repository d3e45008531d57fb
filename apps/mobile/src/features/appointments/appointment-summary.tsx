import type { Appointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelectedProfile } from '../../session/profile-context';
import { AppText } from '../../ui/app-text';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Column, Row } from '../../ui/layout';
import { useAppointmentTime } from './use-appointment-time';

interface AppointmentSummaryProps {
  appointment: Pick<Appointment, 'kind' | 'startsAt' | 'unit'> & {
    doctor: Omit<Appointment['doctor'], 'code'>;
    hospital: { name: string };
  };
  children?: ReactNode;
}

export function AppointmentSummary({ appointment, children }: AppointmentSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatStart } = useAppointmentTime();
  const profile = useSelectedProfile();
  const { kind, doctor, unit, hospital } = appointment;

  return (
    <Card>
      <Row>
        <Avatar name={doctor.name} photoUrl={doctor.photoUrl} size={52} />
        <Column isFlexible>
          <AppText variant="subheading">{formatDoctorName(doctor)}</AppText>
          <AppText color="textSecondary">{unit.name}</AppText>
        </Column>
      </Row>
      <DetailRow label={t('appointments.when')} value={formatStart(appointment)} />
      <DetailRow label={t('common.patient')} value={profile.name} />
      <DetailRow
        label={t('appointments.where')}
        value={kind === 'video' ? t('appointments.kinds.video') : hospital.name}
      />
      {children}
    </Card>
  );
}
