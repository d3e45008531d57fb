import { addDays } from '@portal/contract/calendar-dates';
import type { DailySteps } from '../../ports/health-store';
import { convertToPhoneTime, getPhoneDate } from '../../time/phone-time';
import { resolveLocalTime } from '../../time/resolve-local-time';
import { FIRST_IMPORT_DAY_COUNT, type PageResult, type SyncCheckpoint } from './sync-checkpoint';
import { uploadChanges, type SyncContext } from './upload-changes';

const STEP_SOURCE_ID_KEY = 'step-source-id';

/**
 * The id keeps this phone's totals apart from those of other phones, and the largest one counts. It
 * outlives a sign-out, so that a later session can lower a total. No backup copies the secure storage.
 */
async function loadStepSourceId({ secureStorage, cryptography }: SyncContext): Promise<string> {
  const storedId = await secureStorage.getItem(STEP_SOURCE_ID_KEY);
  if (storedId) return storedId;

  const newId = cryptography.createUuid();
  await secureStorage.setItem(STEP_SOURCE_ID_KEY, newId);
  return newId;
}

/** Totals have no change feed, so the recent days are read again to find edits and late data. */
function getStepsStartDate({ startDate, dailySteps }: SyncCheckpoint): string {
  const recentStartDate = addDays(dailySteps.at(-1)?.date ?? startDate, -FIRST_IMPORT_DAY_COUNT);
  return recentStartDate > startDate ? recentStartDate : startDate;
}

/** Reads to the end of today, because the platforms prorate a record that the period cuts. */
async function readDays(
  { healthStore, clock }: SyncContext,
  startDate: string,
): Promise<DailySteps[]> {
  const today = getPhoneDate(clock);
  const days = await healthStore.readDailySteps(
    resolveLocalTime(startDate, '00:00', clock),
    resolveLocalTime(addDays(today, 1), '00:00', clock),
  );

  return days.sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

function findStepCount(days: DailySteps[], date: string): number | undefined {
  return days.find((day) => day.date === date)?.stepCount;
}

/**
 * Reads the daily totals and uploads those that changed since the last read. Reduced access hides
 * the days before the oldest readable one and can cut that one, so their totals are never reduced.
 */
export async function syncSteps(
  context: SyncContext,
  checkpoint: SyncCheckpoint,
): Promise<PageResult> {
  const { clock } = context;
  const { dailySteps: previousDays, sharedDailySteps } = checkpoint;
  const [oldestDay, ...laterDays] = await readDays(context, getStepsStartDate(checkpoint));

  // An empty read may be a denied one, so the next read is compared with the same totals.
  if (!oldestDay) return { checkpoint, hasMore: false };

  const previousOldestCount = findStepCount(previousDays, oldestDay.date) ?? 0;
  const days = [
    { ...oldestDay, stepCount: Math.max(oldestDay.stepCount, previousOldestCount) },
    ...laterDays,
  ];

  const changedDays = days.filter(
    ({ date, stepCount }) => stepCount !== findStepCount(previousDays, date),
  );
  const deletedDays = previousDays.filter(
    ({ date }) => date > oldestDay.date && findStepCount(days, date) === undefined,
  );
  const reducedSharedDays = sharedDailySteps.filter(
    ({ date, stepCount }) => date > oldestDay.date && (findStepCount(days, date) ?? 0) < stepCount,
  );

  const stepSourceId = await loadStepSourceId(context);
  const buildExternalId = ({ date }: DailySteps): string => `steps:${date}:${stepSourceId}`;
  const nextCheckpoint = await uploadChanges(context, checkpoint, {
    deletedExternalIds: [
      ...deletedDays.map(buildExternalId),
      ...reducedSharedDays.map(({ date }) => `steps:${date}`),
    ],
    samples: changedDays.map((day) => ({
      externalId: buildExternalId(day),
      type: 'steps',
      value: Math.round(day.stepCount),
      measuredAt: convertToPhoneTime(resolveLocalTime(day.date, '00:00', clock), clock),
    })),
  });

  return {
    checkpoint: {
      ...nextCheckpoint,
      dailySteps: days,
      sharedDailySteps: sharedDailySteps.filter((day) => !reducedSharedDays.includes(day)),
    },
    hasMore: false,
  };
}
