import type { HomeVisitDetails } from '@portal/contract/home-care';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useSelectedProfile } from '../../session/profile-context';
import { DateTile } from '../../ui/date-tile';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ProfileAvatar } from '../../ui/profile-avatar';

export function VisitDetailsCard({
  details,
}: {
  details: Omit<HomeVisitDetails, 'contactPhone'>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const profile = useSelectedProfile();
  const { preferredDate, timeWindow, address, notes } = details;

  return (
    <ListGroup>
      <ListRow
        leading={<DateTile date={preferredDate} />}
        title={`${formatDate(preferredDate, 'longWeekday')} · ${t(`homeCare.timeWindows.${timeWindow}`)}`}
        subtitle={`${formatDate(preferredDate)}\n${t('homeCare.preferredTime')}`}
      />
      <ListRow
        leading={<ProfileAvatar profile={profile} />}
        title={profile.name}
        subtitle={t('common.patient')}
      />
      <ListRow icon={MapPin} tone="teal" title={t('homeCare.address')} subtitle={address} />
      {notes ? (
        <ListRow
          icon={MessageSquareText}
          tone="neutral"
          title={t('homeCare.notes')}
          subtitle={notes}
        />
      ) : null}
    </ListGroup>
  );
}
