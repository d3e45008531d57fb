import { addDays, getCalendarDate } from '@portal/contract/calendar-dates';
import type { Clock } from '../../ports/clock';
import type { SampledType } from '../../ports/health-store';
import { convertToPhoneTime } from '../../time/phone-time';

export const FIRST_IMPORT_DAY_COUNT = 90;

/** How far the sync has come. It is saved after the server has each page, and exists while sync is on. */
export interface SyncCheckpoint {
  /** The first day of the first import. */
  startDate: string;
  cursors: Partial<Record<SampledType, string | null>>;
  /** The days that had a step total in the last read, oldest first. */
  stepDates: string[];
  /** The day of the oldest sample that was read. The platform may allow less than `startDate`. */
  earliestDate: string | null;
  importedCount: number;
  skippedCount: number;
  lastSyncedAt: string | null;
}

export function createCheckpoint(clock: Clock): SyncCheckpoint {
  const today = getCalendarDate(convertToPhoneTime(clock.now(), clock));

  return {
    startDate: addDays(today, -FIRST_IMPORT_DAY_COUNT),
    cursors: {},
    stepDates: [],
    earliestDate: null,
    importedCount: 0,
    skippedCount: 0,
    lastSyncedAt: null,
  };
}
