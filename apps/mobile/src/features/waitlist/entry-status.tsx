import { formatDoctorName } from '@portal/contract/directory';
import type { WaitlistEntry } from '@portal/contract/waitlist';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  startDateSelection,
  startDoctorSelection,
  startRescheduling,
  startWaitlistBooking,
} from '../../navigation/start-booking';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { DateTile } from '../../ui/date-tile';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useHasLargeText } from '../../ui/theme';

function openCalendar({ appointmentId, doctor, kind }: WaitlistEntry): void {
  if (appointmentId) startRescheduling({ id: appointmentId, doctor, kind });
  else startDateSelection(doctor, kind);
}

function FreeSlotList({ entry }: { entry: WaitlistEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatStartHeading } = useAppointmentTime();
  const hasLargeText = useHasLargeText();

  return (
    <ListGroup>
      {entry.freeSlots.map((slot) => (
        <ListRow
          key={slot.id}
          leading={!hasLargeText && <DateTile date={slot.startsAt} tone="success" />}
          {...formatStartHeading(slot)}
          action={{ label: t('waitlist.accept'), onPress: () => startWaitlistBooking(entry, slot) }}
        />
      ))}
    </ListGroup>
  );
}

/** The free times of `entry`, or else why it has none. */
export function EntryStatus({ entry }: { entry: WaitlistEntry }): ReactNode {
  const { t } = useTranslation();
  const { status, doctor } = entry;
  const messageKey = entry.appointmentId ? 'waitlist.earlierTime' : 'waitlist.anyTime';

  if (status !== 'waiting') {
    return (
      <Notice
        isResult
        tone={status === 'fulfilled' ? 'success' : 'neutral'}
        title={t('waitlist.ended')}
        message={t(`waitlist.endings.${status}`)}
      />
    );
  }

  if (!doctor.isActive) {
    return (
      <Notice
        tone="warning"
        message={t('booking.inactiveDoctor', { doctorName: formatDoctorName(doctor) })}
      >
        <Button
          label={t('appointments.chooseOtherDoctor')}
          onPress={() => startDoctorSelection(entry)}
        />
      </Notice>
    );
  }

  if (entry.freeSlots.length === 0) {
    return <Notice title={t('waitlist.waiting')} message={t(`${messageKey}.waitingHint`)} />;
  }

  return (
    <Section
      title={t(`${messageKey}.offer`)}
      action={{ label: t('common.seeAll'), onPress: () => openCalendar(entry) }}
    >
      <FreeSlotList entry={entry} />
      <AppText variant="caption" color="textSecondary">
        {t(`${messageKey}.offerHint`)}
      </AppText>
    </Section>
  );
}
