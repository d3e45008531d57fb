import { addDays } from '@portal/contract/calendar-dates';
import { ALL_WEEKDAYS, type MedicationReminder } from '@portal/contract/medication-reminders';
import { isBeforeDate } from '@portal/contract/partial-dates';
import type { Clock } from '../../ports/clock';
import type { ReminderTrigger } from '../../ports/reminder-notifications';
import { getPhoneDate } from '../../time/phone-time';
import { resolveLocalTime } from '../../time/resolve-local-time';
import { listDayDoses, listUnmarkedGroups, type ProfileSchedule } from './day-doses';

/** iOS keeps this many scheduled notifications, and counts a repeating one once. */
export const MAX_NOTIFICATION_COUNT = 64;

const MIN_DATED_CAPACITY = 16;

// In this many days, even one weekly reminder exceeds the limit.
const PLANNING_DAY_COUNT = 7 * (MAX_NOTIFICATION_COUNT + 2);

/** One notification covers all of a profile's medicines at one time. */
export interface PlannedNotification {
  /** It starts with `profileId`. */
  id: string;
  profileId: string;
  time: string;
  medications: { id: string; name: string }[];
  trigger: ReminderTrigger;
  /** True when later doses get no notification until the app is opened. */
  needsRenewal?: boolean;
}

function hasDoseMarkedEarly(
  schedule: ProfileSchedule,
  time: string,
  today: string,
  clock: Clock,
): boolean {
  // After a flight to the west, the marked dose can be tomorrow's.
  return [today, addDays(today, 1)]
    .filter((date) => resolveLocalTime(date, time, clock) > clock.now())
    .flatMap((date) => listDayDoses(schedule, date, clock))
    .some((dose) => dose.time === time && dose.record);
}

function isOpenEnded({ endDate, medication }: MedicationReminder, today: string): boolean {
  return !endDate && !medication.endDate && !isBeforeDate(today, medication.startDate ?? today);
}

/**
 * A repeating trigger goes on while the app stays closed, but it has no start, no end and no
 * exception. Returns nothing for a `time` that needs one of those.
 */
function planRepeatingNotifications(
  schedule: ProfileSchedule,
  time: string,
  today: string,
  clock: Clock,
): PlannedNotification[] {
  const { profileId } = schedule;
  const reminders = schedule.reminders.filter(({ times }) => times.includes(time));
  if (!reminders.every((reminder) => isOpenEnded(reminder, today))) return [];
  if (hasDoseMarkedEarly(schedule, time, today, clock)) return [];

  if (reminders.every(({ weekdays }) => weekdays.length === ALL_WEEKDAYS.length)) {
    const medications = reminders.map(({ medication }) => medication);
    return [
      {
        id: `${profileId}_${time}`,
        profileId,
        time,
        medications,
        trigger: { type: 'daily', time },
      },
    ];
  }

  return ALL_WEEKDAYS.flatMap((weekday) => {
    const medications = reminders
      .filter(({ weekdays }) => weekdays.includes(weekday))
      .map(({ medication }) => medication);
    const trigger = { type: 'weekly', time, weekday } as const;

    return medications.length > 0
      ? { id: `${profileId}_${weekday}_${time}`, profileId, time, medications, trigger }
      : [];
  });
}

function planDatedNotifications(
  schedules: ProfileSchedule[],
  repeatingNotifications: PlannedNotification[],
  { today, clock, capacity }: { today: string; clock: Clock; capacity: number },
): PlannedNotification[] {
  const isRepeating = (profileId: string, time: string): boolean =>
    repeatingNotifications.some((other) => other.profileId === profileId && other.time === time);

  const datedSchedules = schedules.map((schedule) => ({
    ...schedule,
    reminders: schedule.reminders.filter(({ times }) =>
      times.some((time) => !isRepeating(schedule.profileId, time)),
    ),
  }));
  if (datedSchedules.every(({ reminders }) => reminders.length === 0)) return [];

  const notifications: PlannedNotification[] = [];

  for (
    let dayIndex = 0;
    dayIndex < PLANNING_DAY_COUNT && notifications.length <= capacity;
    dayIndex++
  ) {
    const date = addDays(today, dayIndex);

    for (const { id, profileId, time, doses } of listUnmarkedGroups(datedSchedules, date, clock)) {
      const instant = resolveLocalTime(date, time, clock);
      if (instant <= clock.now() || isRepeating(profileId, time)) continue;

      const medications = doses.map(({ medicationId, name }) => ({ id: medicationId, name }));
      notifications.push({ id, profileId, time, medications, trigger: { type: 'once', instant } });
    }
  }

  return notifications.slice(0, capacity).map((notification, index) => ({
    ...notification,
    needsRenewal: index === capacity - 1 && notifications.length > capacity,
  }));
}

function omitEndedReminders(schedule: ProfileSchedule, today: string): ProfileSchedule {
  const hasEnded = ({ endDate, medication }: MedicationReminder): boolean =>
    [endDate, medication.endDate].some((date) => date && isBeforeDate(date, today));

  return { ...schedule, reminders: schedule.reminders.filter((reminder) => !hasEnded(reminder)) };
}

/** Returns at most `capacity` notifications. */
export function planNotifications(
  allSchedules: ProfileSchedule[],
  clock: Clock,
  capacity = MAX_NOTIFICATION_COUNT,
): PlannedNotification[] {
  const today = getPhoneDate(clock);
  const schedules = allSchedules.map((schedule) => omitEndedReminders(schedule, today));

  const candidates = schedules.flatMap((schedule) =>
    [...new Set(schedule.reminders.flatMap(({ times }) => times))].flatMap((time) =>
      planRepeatingNotifications(schedule, time, today, clock),
    ),
  );
  const repeatingNotifications =
    candidates.length <= capacity - MIN_DATED_CAPACITY ? candidates : [];

  return [
    ...repeatingNotifications,
    ...planDatedNotifications(schedules, repeatingNotifications, {
      today,
      clock,
      capacity: capacity - repeatingNotifications.length,
    }),
  ];
}
