import type { HomeCareRequest, HomeVisitSchedule } from '@portal/contract/home-care';
import type { Arrival } from '@portal/contract/home-care-schedule';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useSelectedProfile } from '../../session/profile-context';
import { DateTile } from '../../ui/date-tile';
import { IconLine } from '../../ui/icon-line';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ProfileAvatar } from '../../ui/profile-avatar';
import { useScheduleText } from './use-schedule-text';

type AddressDetails = Pick<HomeCareRequest, 'address' | 'contactPhone'> & { notes?: string };

interface ChangeableRowProps {
  /** Adds a "Change" button. */
  onChange?: () => void;
}

export function PreferredTimeRow({
  schedule: { preferredDate, timeWindow },
  onChange,
}: ChangeableRowProps & { schedule: HomeVisitSchedule }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatTimeWindow } = useScheduleText();

  return (
    <ListRow
      leading={<DateTile date={preferredDate} />}
      title={t('homeCare.preferredTime')}
      subtitle={`${formatDate(preferredDate)}\n${formatTimeWindow(timeWindow)}`}
      action={onChange && { label: t('homeCare.change'), onPress: onChange }}
    />
  );
}

export function AddressRow({
  details: { address, contactPhone, notes },
  onChange,
}: ChangeableRowProps & { details: AddressDetails }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={MapPin}
      tone="teal"
      title={t('homeCare.address')}
      subtitle={address}
      action={onChange && { label: t('homeCare.change'), onPress: onChange }}
    >
      {contactPhone ? <IconLine icon={Phone} text={contactPhone} /> : null}
      {notes ? <IconLine icon={MessageSquareText} text={notes} /> : null}
    </ListRow>
  );
}

interface VisitDetailsCardProps {
  details: HomeVisitSchedule & AddressDetails & { arrival?: Arrival | null };
  onChangeSchedule?: () => void;
}

/** It omits the preferred time once there is an arrival, so that the screen has only one date. */
export function VisitDetailsCard({ details, onChangeSchedule }: VisitDetailsCardProps): ReactNode {
  const { t } = useTranslation();
  const profile = useSelectedProfile();

  return (
    <ListGroup>
      {!details.arrival && <PreferredTimeRow schedule={details} onChange={onChangeSchedule} />}
      <ListRow
        leading={<ProfileAvatar profile={profile} />}
        title={profile.name}
        subtitle={t('common.patient')}
      />
      <AddressRow details={details} />
    </ListGroup>
  );
}
