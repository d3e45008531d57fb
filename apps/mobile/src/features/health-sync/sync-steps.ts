import { addDays } from '@portal/contract/calendar-dates';
import type { DailySteps } from '../../ports/health-store';
import { convertToPhoneTime } from '../../time/phone-time';
import { resolveLocalTime } from '../../time/resolve-local-time';
import { FIRST_IMPORT_DAY_COUNT, type PageResult, type SyncCheckpoint } from './sync-checkpoint';
import { uploadChanges, type SyncContext } from './upload-changes';

/** Totals have no change feed, so the recent days are read again to find edits and late data. */
function getStepsStartDate({ startDate, dailySteps }: SyncCheckpoint): string {
  const recentStartDate = addDays(dailySteps.at(-1)?.date ?? startDate, -FIRST_IMPORT_DAY_COUNT);
  return recentStartDate > startDate ? recentStartDate : startDate;
}

function buildStepsExternalId({ date }: DailySteps): string {
  return `steps:${date}`;
}

function findStepCount(days: DailySteps[], date: string): number | undefined {
  return days.find((day) => day.date === date)?.stepCount;
}

/** Reduced access also hides days, so only a day after the oldest visible one counts as deleted. */
function listDeletedDays(previousDays: DailySteps[], days: DailySteps[]): DailySteps[] {
  return previousDays.filter(
    ({ date }) => days.some((day) => day.date < date) && findStepCount(days, date) === undefined,
  );
}

/** Reads the daily totals and uploads those that changed since the last read. */
export async function syncSteps(
  context: SyncContext,
  checkpoint: SyncCheckpoint,
): Promise<PageResult> {
  const { healthStore, clock } = context;
  const startOfDay = resolveLocalTime(getStepsStartDate(checkpoint), '00:00', clock);
  const dailySteps = await healthStore.readDailySteps(startOfDay, clock.now());

  // An empty read may be a denied one, so the next read is compared with the same totals.
  if (dailySteps.length === 0) return { checkpoint, hasMore: false };
  dailySteps.sort((first, second) => Date.parse(first.date) - Date.parse(second.date));

  const changedDays = dailySteps.filter(
    ({ date, stepCount }) => stepCount !== findStepCount(checkpoint.dailySteps, date),
  );
  const nextCheckpoint = await uploadChanges(context, checkpoint, {
    deletedExternalIds: listDeletedDays(checkpoint.dailySteps, dailySteps).map(
      buildStepsExternalId,
    ),
    samples: changedDays.map((day) => ({
      externalId: buildStepsExternalId(day),
      type: 'steps',
      value: Math.round(day.stepCount),
      measuredAt: convertToPhoneTime(resolveLocalTime(day.date, '00:00', clock), clock),
    })),
  });

  return { checkpoint: { ...nextCheckpoint, dailySteps }, hasMore: false };
}
