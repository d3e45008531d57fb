import { formatDoctorName } from '@portal/contract/directory';
import type { WaitlistEntry } from '@portal/contract/waitlist';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../../navigation/open-screen';
import { useAppointmentTime } from '../../../time/use-appointment-time';
import { AppText } from '../../../ui/app-text';
import { ListGroup, ListRow } from '../../../ui/list-row';
import { RECORD_APPEARANCE } from '../../../ui/record-appearance';
import { Section } from '../../../ui/section';
import { useWaitlistEntries } from './waitlist-queries';

function EntryRow({ entry }: { entry: WaitlistEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatShortStart } = useAppointmentTime();
  const { id, doctor, kind, position } = entry;
  const [firstSlot] = entry.freeSlots;

  return (
    <ListRow
      {...RECORD_APPEARANCE.waitlistEntry}
      title={formatDoctorName(doctor)}
      subtitle={`${t(`appointments.kinds.${kind}`)} · ${t('waitlist.position', { position })}`}
      onPress={() => openScreen(`/waitlist/${id}`)}
    >
      {firstSlot && (
        <AppText variant="captionStrong" color="success">
          {t('booking.firstFree', { time: formatShortStart(firstSlot) })}
        </AppText>
      )}
    </ListRow>
  );
}

/** Renders nothing while the profile has no waiting entry. */
export function WaitlistSection(): ReactNode {
  const { t } = useTranslation();
  const entries = useWaitlistEntries();
  if (entries.length === 0) return null;

  return (
    <Section title={t('waitlist.title')}>
      <ListGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
    </Section>
  );
}
