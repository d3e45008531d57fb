import type { Appointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { IconLine } from '../../ui/icon-line';
import { Column, Row } from '../../ui/layout';
import { ICON_BY_KIND } from './appointment-appearance';
import { AppointmentBadge } from './appointment-badge';
import { useAppointmentTime } from './use-appointment-time';

export function AppointmentCard({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatStartTime } = useAppointmentTime();
  const { id, kind, startsAt, unit, doctor, hospital } = appointment;
  const kindLabel = t(`appointments.kinds.${kind}`);

  return (
    <Card onPress={() => openScreen(`/appointments/${id}`)}>
      <Row isWrapping gap="sm" style={{ justifyContent: 'space-between' }}>
        <AppText variant="subheading">{unit.name}</AppText>
        <AppointmentBadge appointment={appointment} />
      </Row>
      <Column gap="xs">
        <IconLine icon={CalendarDays} text={formatDate(startsAt, 'full')} isStrong />
        <IconLine icon={Clock} text={formatStartTime(appointment)} isStrong />
        <IconLine icon={UserRound} text={formatDoctorName(doctor)} />
        <IconLine
          icon={ICON_BY_KIND[kind]}
          text={kind === 'video' ? kindLabel : `${kindLabel}, ${hospital.name}`}
        />
      </Column>
    </Card>
  );
}
