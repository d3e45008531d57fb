import { addDays } from '@portal/contract/calendar-dates';
import { getStatusOnDate } from '@portal/contract/clinical-status';
import { HOUR_MS } from '@portal/contract/durations';
import type {
  Dose,
  MedicationReminder,
  MedicationSchedule,
} from '@portal/contract/medication-reminders';
import type { Clock } from '../../ports/clock';
import { getPhoneDate } from '../../time/phone-time';

// A record this close to a reminder is the same dose, under an earlier time or another account's.
const SAME_DOSE_WINDOW_MS = 2 * HOUR_MS;

export interface ProfileSchedule extends MedicationSchedule {
  profileId: string;
}

/** A dose that a reminder calls for, or that was recorded. */
export interface DayDose extends Pick<Dose, 'medicationId' | 'name' | 'date' | 'time'> {
  id: string;
  profileId: string;
  record?: Dose;
}

export function buildDoseId({
  medicationId,
  date,
  time,
}: Pick<Dose, 'medicationId' | 'date' | 'time'>): string {
  return `${medicationId}_${date}_${time}`;
}

/** Returns the milliseconds from midnight to `time`. */
export function getTimeOfDayMs(time: string): number {
  return Date.parse(`1970-01-01T${time}:00Z`);
}

export function getTimeDistanceMs(firstTime: string, secondTime: string): number {
  return Math.abs(getTimeOfDayMs(firstTime) - getTimeOfDayMs(secondTime));
}

function isDueOnDate(reminder: MedicationReminder, date: string, clock: Clock): boolean {
  const { medication, weekdays, endDate, changedAt } = reminder;

  return (
    weekdays.includes(new Date(date).getUTCDay() || 7) &&
    (endDate === null || date <= endDate) &&
    getStatusOnDate({ ...medication, kind: 'medication', status: 'active' }, date) === 'active' &&
    date >= getPhoneDate(clock, new Date(changedAt))
  );
}

function findDueDose(dueDoses: DayDose[], record: Dose): DayDose | undefined {
  const getDistanceMs = ({ date, time }: DayDose): number =>
    Math.abs(Date.parse(`${date}T${time}Z`) - Date.parse(`${record.date}T${record.time}Z`));

  return dueDoses
    .filter(
      (dose) =>
        dose.medicationId === record.medicationId && getDistanceMs(dose) <= SAME_DOSE_WINDOW_MS,
    )
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}

/** A dose counts as taken when any account says so. Otherwise this account's record comes first. */
function getRecordPriority(record: Dose | undefined): number {
  if (!record) return -1;
  return (record.status === 'taken' ? 2 : 0) + (record.recordedBy === null ? 1 : 0);
}

/** Returns the doses of `listedDate` in order of time. */
export function listDayDoses(
  { profileId, reminders, doses }: ProfileSchedule,
  listedDate: string,
  clock: Clock,
): DayDose[] {
  function createDose({
    medicationId,
    name,
    date,
    time,
  }: Omit<DayDose, 'id' | 'profileId'>): DayDose {
    return {
      id: buildDoseId({ medicationId, date, time }),
      profileId,
      medicationId,
      name,
      date,
      time,
    };
  }

  // A record and its dose can be on either side of midnight.
  const dates = [addDays(listedDate, -1), listedDate, addDays(listedDate, 1)];
  const dueDoses = dates.flatMap((date) =>
    reminders
      .filter((reminder) => isDueOnDate(reminder, date, clock))
      .flatMap(({ medication: { id: medicationId, name }, times }) =>
        times.map((time) => createDose({ medicationId, name, date, time })),
      ),
  );
  const doseById = new Map(dueDoses.map((dose) => [dose.id, dose]));

  for (const record of doses.filter(({ date }) => dates.includes(date))) {
    const dose = findDueDose(dueDoses, record) ?? createDose(record);
    if (getRecordPriority(record) > getRecordPriority(doseById.get(dose.id)?.record))
      doseById.set(dose.id, { ...dose, name: record.name, record });
  }

  return [...doseById.values()]
    .filter(({ date }) => date === listedDate)
    .sort(
      (first, second) =>
        first.time.localeCompare(second.time) || first.name.localeCompare(second.name),
    );
}

/** The unmarked doses that one profile has at one time. */
export interface DoseGroup extends Pick<DayDose, 'id' | 'profileId' | 'date' | 'time'> {
  doses: DayDose[];
}

/** Returns the groups of `date` in order of time. */
export function listUnmarkedGroups(
  schedules: ProfileSchedule[],
  date: string,
  clock: Clock,
): DoseGroup[] {
  const groups = schedules.flatMap((schedule) => {
    const { profileId } = schedule;
    const doses = listDayDoses(schedule, date, clock).filter((dose) => !dose.record);

    return [...new Set(doses.map((dose) => dose.time))].map((time) => ({
      id: `${profileId}_${date}_${time}`,
      profileId,
      date,
      time,
      doses: doses.filter((dose) => dose.time === time),
    }));
  });
  return groups.sort((first, second) => first.time.localeCompare(second.time));
}
