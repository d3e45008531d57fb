import { addDays, getCalendarDate } from '@portal/contract/calendar-dates';
import { formatDoctorName } from '@portal/contract/directory';
import { WAITLIST_ENTRY_DAYS, type WaitlistEntry } from '@portal/contract/waitlist';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadReceipt } from '../../api/use-read-receipt';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { useSelectedProfile } from '../../session/profile-context';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { Avatar } from '../../ui/avatar';
import { DestructiveButton } from '../../ui/destructive-button';
import { ListGroup, ListRow } from '../../ui/list-row';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { getVisibleData, QueryView } from '../../ui/query-view';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { Screen } from '../../ui/screen';
import { PushBlockedNotice, PushPermissionRequest } from '../notifications/push-permission-notice';
import { EntryStatus } from './entry-status';
import {
  useWaitlistEntry,
  useWithdrawWaitlistEntry,
} from '../appointments/waitlist/waitlist-queries';

function EntrySummary({ entry }: { entry: WaitlistEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatRelativeStart } = useAppointmentTime();
  const { doctor, unit, hospital, kind, position, createdAt, appointmentId, appointmentStartsAt } =
    entry;

  const location = kind === 'inPerson' ? hospital.name : t(`appointments.kinds.${kind}`);
  const period = appointmentId
    ? t('waitlist.since', { date: formatDate(createdAt) })
    : t('waitlist.until', {
        date: formatDate(addDays(getCalendarDate(createdAt), WAITLIST_ENTRY_DAYS)),
      });

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={doctor.name} photoUrl={doctor.photoUrl} size={40} />}
        title={formatDoctorName(doctor)}
        subtitle={`${unit.name} · ${location}`}
      />
      {position !== null && (
        <ListRow
          {...RECORD_APPEARANCE.waitlistEntry}
          title={t('waitlist.position', { position })}
          subtitle={period}
        />
      )}
      {appointmentStartsAt !== null && (
        <ListRow
          {...RECORD_APPEARANCE.appointment}
          title={t('appointments.detailTitle')}
          subtitle={formatRelativeStart({ kind, startsAt: appointmentStartsAt })}
          onPress={() => openScreen(`/appointments/${appointmentId}`)}
        />
      )}
    </ListGroup>
  );
}

function WithdrawalButton({ entry }: { entry: WaitlistEntry }): ReactNode {
  const { t } = useTranslation();
  const profile = useSelectedProfile();
  const withdrawal = useWithdrawWaitlistEntry(entry);
  const hint = t(`waitlist.${entry.appointmentId ? 'earlierTime' : 'anyTime'}.withdrawalHint`);

  return (
    <>
      <OutcomeNotice action={withdrawal} checkingTitle={t('waitlist.checking')} />
      <DestructiveButton
        label={t('waitlist.withdraw')}
        confirmation={{
          title: t('waitlist.withdrawalQuestion'),
          message: [profile.name, formatDoctorName(entry.doctor), hint].join('\n'),
          cancelLabel: t('waitlist.keepWaiting'),
        }}
        isLoading={withdrawal.isPending}
        onConfirm={() => withdrawal.start()}
      />
    </>
  );
}

export function WaitlistEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const { waitlistEntryId } = useLocalSearchParams<{ waitlistEntryId: string }>();
  const entryQuery = useWaitlistEntry(waitlistEntryId);
  useReadReceipt('waitlistEntry', getVisibleData(entryQuery));

  return (
    <Screen title={t('waitlist.title')} hasPatientData onRefresh={entryQuery.refetch}>
      <QueryView query={entryQuery}>
        {(entry) => (
          <>
            <EntryStatus entry={entry} />
            <EntrySummary entry={entry} />
            {entry.status === 'waiting' && (
              <>
                <PushPermissionRequest reason={t('waitlist.pushReason')} />
                <PushBlockedNotice />
                <WithdrawalButton entry={entry} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
