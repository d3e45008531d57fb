import { formatDoctorName } from '@portal/contract/directory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startDateSelection } from '../../navigation/start-booking';
import { useSelectedProfile } from '../../session/profile-context';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Avatar } from '../../ui/avatar';
import { ListGroup, ListRow } from '../../ui/list-row';
import { useLastVisit } from './appointment-queries';

export function LastVisitText({ visitedAt }: { visitedAt: string }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useRelativeTime();
  const { relation } = useSelectedProfile();
  const messageKey = relation === 'self' ? 'lastVisit' : 'relativeLastVisit';

  return (
    <AppText variant="captionStrong" color="brand">
      {t(`appointments.${messageKey}`, { date: formatRelativeDate(visitedAt) })}
    </AppText>
  );
}

/** A shortcut to the doctor of the last visit. Renders nothing while none is known. */
export function LastDoctorCard(): ReactNode {
  const { t } = useTranslation();
  const lastVisit = useLastVisit();
  if (!lastVisit) return null;

  const { doctor, kind, visitedAt } = lastVisit;
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={doctor.name} photoUrl={doctor.photoUrl} size={40} />}
        title={t('appointments.bookAgain')}
        subtitle={`${formatDoctorName(doctor)} · ${t(`appointments.kinds.${kind}`)}`}
        onPress={() => startDateSelection(doctor, kind)}
      >
        <LastVisitText visitedAt={visitedAt} />
      </ListRow>
    </ListGroup>
  );
}
