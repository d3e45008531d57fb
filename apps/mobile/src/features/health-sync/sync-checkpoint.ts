import { addDays } from '@portal/contract/calendar-dates';
import type { Clock } from '../../ports/clock';
import type { DailySteps, SampledType } from '../../ports/health-store';
import { getPhoneDate } from '../../time/phone-time';

export const FIRST_IMPORT_DAY_COUNT = 90;

/** One full read of a type from `startDate`, and the changes that followed it. */
export interface ImportState {
  /** The server stores it with each sample. */
  importId: string;
  cursor: string | null;
  oldestSampleTime?: string;
  /** The imports whose cursors expired. Empty once this import has read its last page. */
  supersededImportIds: string[];
}

/** The sync's progress. It is saved after the server has each page. */
export interface SyncCheckpoint {
  /** The checkpoint is kept while sync is off, because only its cursors lead to later deletions. */
  isEnabled: boolean;
  /** The first day of the first import. */
  startDate: string;
  imports: Partial<Record<SampledType, ImportState>>;
  /** The totals of the last read, oldest first. */
  dailySteps: DailySteps[];
  /** The totals that version 1 uploaded without a source id. Each is deleted once it is too large. */
  sharedDailySteps: DailySteps[];
  /** The day of the oldest sample that was read. The platform may allow less than `startDate`. */
  earliestDate: string | null;
  importedCount: number;
  skippedCount: number;
  lastSyncedAt: string | null;
}

export interface PageResult {
  /** Safe to save, because the server has the page. */
  checkpoint: SyncCheckpoint;
  hasMore: boolean;
}

export function createCheckpoint(clock: Clock): SyncCheckpoint {
  const today = getPhoneDate(clock);

  return {
    isEnabled: false,
    startDate: addDays(today, -FIRST_IMPORT_DAY_COUNT),
    imports: {},
    dailySteps: [],
    sharedDailySteps: [],
    earliestDate: null,
    importedCount: 0,
    skippedCount: 0,
    lastSyncedAt: null,
  };
}

/** Migrates a checkpoint of version 1, so that its step totals are uploaded again per phone. */
export function parseCheckpoint(text: string): SyncCheckpoint {
  const checkpoint = JSON.parse(text) as SyncCheckpoint;
  if (checkpoint.sharedDailySteps) return checkpoint;

  return { ...checkpoint, dailySteps: [], sharedDailySteps: checkpoint.dailySteps };
}
