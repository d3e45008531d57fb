import type { Appointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHospitalAddress } from '../../i18n/format-hospital-address';
import { useFormatters } from '../../i18n/use-formatters';
import { useSelectedProfile } from '../../session/profile-context';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Avatar } from '../../ui/avatar';
import { DateTile } from '../../ui/date-tile';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ProfileAvatar } from '../../ui/profile-avatar';
import { ICON_BY_KIND } from './appointment-appearance';
import { useFeeText } from './use-fee-text';

interface AppointmentSummaryProps {
  appointment: Pick<Appointment, 'kind' | 'startsAt' | 'unit' | 'hospital'> & {
    doctor: Omit<Appointment['doctor'], 'code'>;
  };
  /** Shown under the date. */
  status?: ReactNode;
  /** The directory has only the current fee and preparation, so a past appointment omits them. */
  isPast?: boolean;
  /** Shown above the location and the preparation, which can fill a small screen. */
  children?: ReactNode;
}

export function AppointmentSummary({
  appointment,
  status,
  isPast,
  children,
}: AppointmentSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { countDaysUntil } = useRelativeTime();
  const { formatStartTime, formatRelativeStart } = useAppointmentTime();
  const profile = useSelectedProfile();
  const { kind, startsAt, doctor, unit, hospital } = appointment;
  const feeText = useFeeText(doctor);

  const startText =
    Math.abs(countDaysUntil(startsAt)) <= 1
      ? { title: formatRelativeStart(appointment), subtitle: formatDate(startsAt, 'full') }
      : {
          title: `${formatDate(startsAt, 'longWeekday')}, ${formatStartTime(appointment)}`,
          subtitle: formatDate(startsAt),
        };
  const locationText =
    kind === 'video'
      ? { title: t('appointments.kinds.video') }
      : { title: hospital.name, subtitle: formatHospitalAddress(hospital) };

  return (
    <>
      <ListGroup>
        <ListRow leading={<DateTile date={startsAt} />} {...startText}>
          {status}
        </ListRow>
        <ListRow
          leading={<ProfileAvatar profile={profile} />}
          title={profile.name}
          subtitle={t('common.patient')}
        />
        <ListRow
          leading={<Avatar name={doctor.name} photoUrl={doctor.photoUrl} size={40} />}
          title={formatDoctorName(doctor)}
          subtitle={unit.name}
        >
          {!isPast && feeText ? (
            <AppText variant="caption">{`${t('directory.fee')}: ${feeText}`}</AppText>
          ) : null}
        </ListRow>
      </ListGroup>
      {children}
      <ListGroup>
        <ListRow icon={ICON_BY_KIND[kind]} {...locationText}>
          {kind === 'inPerson' && unit.location !== '' && (
            <AppText variant="caption">{unit.location}</AppText>
          )}
        </ListRow>
        {!isPast && unit.preparation !== '' && (
          <ListRow icon={ClipboardList} title={t('appointments.preparation')}>
            <AppText variant="caption">{unit.preparation}</AppText>
          </ListRow>
        )}
      </ListGroup>
    </>
  );
}
