import type { AgendaItem } from '@portal/contract/agenda';
import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import { HOUR_MS } from '@portal/contract/durations';
import type { Clock } from '../../ports/clock';
import { convertToPhoneTime } from '../../time/phone-time';
import {
  getTimeDistanceMs,
  listUnmarkedGroups,
  type DoseGroup,
  type ProfileSchedule,
} from '../medication-reminders/day-doses';
import { buildDoseLink } from '../medication-reminders/dose-link';

const DUE_WINDOW_MS = 2 * HOUR_MS;

/** The phone derives these, because they follow its clock and work offline. */
export interface DoseItem extends DoseGroup {
  kind: 'doses';
  link: string;
  /** True for the item of each profile that is nearest to the current time. */
  isNearest: boolean;
  isDue: boolean;
  isUpcoming: boolean;
}

export type AgendaEntry = AgendaItem | DoseItem;

/** Returns today's unmarked doses. */
export function listDoseItems(schedules: ProfileSchedule[], now: Date, clock: Clock): DoseItem[] {
  const phoneTime = convertToPhoneTime(now, clock);
  const groups = listUnmarkedGroups(schedules, getCalendarDate(phoneTime), clock);
  const getDistanceMs = ({ time }: DoseGroup): number =>
    getTimeDistanceMs(time, getClockTime(phoneTime));

  return groups.map((group) => ({
    ...group,
    kind: 'doses',
    link: buildDoseLink(group.profileId),
    isNearest: !groups.some(
      (other) => other.profileId === group.profileId && getDistanceMs(other) < getDistanceMs(group),
    ),
    isDue: getDistanceMs(group) <= DUE_WINDOW_MS,
    isUpcoming: group.time > getClockTime(phoneTime),
  }));
}

/** Only a critical result comes before a due or missed dose. Later doses come last. */
export function insertDoseItems(items: AgendaItem[], doseItems: DoseItem[]): AgendaEntry[] {
  const isCritical = (item: AgendaItem): boolean => item.kind === 'labReport' && item.isCritical;
  const isLater = ({ isUpcoming, isDue }: DoseItem): boolean => isUpcoming && !isDue;

  return [
    ...items.filter(isCritical),
    ...doseItems.filter((item) => !isLater(item)),
    ...items.filter((item) => !isCritical(item)),
    ...doseItems.filter(isLater),
  ];
}
