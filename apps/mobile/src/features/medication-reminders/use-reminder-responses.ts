import { DAY_MS } from '@portal/contract/durations';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Clock } from '../../ports/clock';
import { useDependencies } from '../../ports/portal-dependencies';
import type { ReminderResponse } from '../../ports/reminder-notifications';
import { useProfiles } from '../../session/profile-context';
import { getPhoneDate } from '../../time/phone-time';
import { useAppLock } from '../app-lock/app-lock-context';
import { useOpenNotification } from '../notifications/use-open-notification';
import { getTimeOfDayMs, listDayDoses, type DayDose, type ProfileSchedule } from './day-doses';
import { buildDoseLink } from './dose-link';
import { useRecordDoses } from './use-record-doses';

/** A repeating notification has no date, so this is the day whose dose is nearest to the delivery. */
function getDoseDate({ deliveredAt, subject }: ReminderResponse, clock: Clock): string {
  const middayMs = deliveredAt.getTime() - getTimeOfDayMs(subject.time) + DAY_MS / 2;
  return getPhoneDate(clock, new Date(middayMs));
}

/** Without `schedule`, which for a relative expires offline, the notification alone names the doses. */
function listOpenDoses(
  response: ReminderResponse,
  schedule: ProfileSchedule | undefined,
  clock: Clock,
): Omit<DayDose, 'id'>[] {
  const { profileId, time, medicationIds } = response.subject;
  const date = getDoseDate(response, clock);
  const knownDoses = schedule ? listDayDoses(schedule, date, clock) : [];

  return medicationIds
    .filter((id) => !schedule || schedule.reminders.some(({ medication }) => medication.id === id))
    .map(
      (medicationId): Omit<DayDose, 'id'> =>
        knownDoses.find((dose) => dose.medicationId === medicationId && dose.time === time) ?? {
          profileId,
          medicationId,
          name: '',
          date,
          time,
        },
    )
    .filter(({ record }) => record?.status !== 'taken');
}

/** Once the app is unlocked, records the button that was pressed and opens that profile's doses. */
export function useReminderResponses(schedules: ProfileSchedule[]): void {
  const { reminderNotifications, clock } = useDependencies();
  const { activeProfiles } = useProfiles();
  const { isLocked } = useAppLock();
  const openLink = useOpenNotification();
  const recordDoses = useRecordDoses();
  // As state, the response that launched the app is handled after the queue has begun to load.
  const [lastResponse, setLastResponse] = useState<ReminderResponse>();

  const handleResponse = useEffectEvent((response: ReminderResponse) => {
    const { profileId } = response.subject;
    if (!activeProfiles.some(({ id }) => id === profileId)) return;

    openLink(buildDoseLink(profileId));
    if (!response.status) return;

    const schedule = schedules.find((candidate) => candidate.profileId === profileId);
    recordDoses(listOpenDoses(response, schedule, clock), response.status);
  });

  useEffect(() => {
    if (isLocked) return;
    return reminderNotifications.subscribeToResponses(setLastResponse);
  }, [isLocked, reminderNotifications]);

  useEffect(() => {
    if (lastResponse) handleResponse(lastResponse);
  }, [lastResponse]);
}
