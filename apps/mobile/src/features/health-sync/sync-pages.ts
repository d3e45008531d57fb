import type { ApiClient } from '@portal/contract/api-client';
import { addDays, getCalendarDate } from '@portal/contract/calendar-dates';
import { roundIndicatorValue } from '@portal/contract/indicator-rules';
import type { HealthSample } from '@portal/contract/indicators';
import { routes } from '@portal/contract/route-table';
import type { Clock } from '../../ports/clock';
import type { HealthStore, SampledType, StoreSample, SyncedType } from '../../ports/health-store';
import { convertToPhoneTime } from '../../time/phone-time';
import { resolveLocalTime } from '../../time/resolve-local-time';
import { FIRST_IMPORT_DAY_COUNT, type SyncCheckpoint } from './sync-checkpoint';

const BATCH_SIZE = 1000;

export interface SyncContext {
  api: ApiClient;
  clock: Clock;
  healthStore: HealthStore;
  /** The health store is the phone owner's, so its samples never go to the selected relative. */
  selfProfileId: string;
}

interface PageResult {
  checkpoint: SyncCheckpoint;
  hasMore: boolean;
}

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_item, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

function convertToHealthSample(type: SampledType, sample: StoreSample, clock: Clock): HealthSample {
  const { externalId, time, utcOffsetMinutes = clock.getUtcOffsetMinutes(time) } = sample;
  const measuredAt = convertToPhoneTime(time, {
    ...clock,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
  });

  const value = roundIndicatorValue(type, sample.value);
  if (type !== 'bloodPressure') return { externalId, type, measuredAt, value };

  const diastolic = roundIndicatorValue(type, sample.diastolic ?? NaN);
  return { externalId, type, measuredAt, systolic: value, diastolic };
}

/** Returns `checkpoint` with updated totals. Repeating an upload changes nothing on the server. */
async function uploadChanges(
  { api, selfProfileId }: SyncContext,
  checkpoint: SyncCheckpoint,
  changes: { samples: HealthSample[]; deletedExternalIds: string[] },
): Promise<SyncCheckpoint> {
  const bodies = [
    ...splitIntoBatches(changes.deletedExternalIds).map((ids) => ({ deletedExternalIds: ids })),
    ...splitIntoBatches(changes.samples).map((samples) => ({ samples })),
  ];
  let { importedCount, skippedCount, earliestDate } = checkpoint;

  for (const body of bodies) {
    const counts = await api.callRoute(routes.importHealthSamples, {
      params: { profileId: selfProfileId },
      body,
    });
    importedCount += counts.insertedCount;
    skippedCount += counts.skippedCount;
  }

  for (const { measuredAt } of changes.samples) {
    const date = getCalendarDate(measuredAt);
    if (earliestDate === null || date < earliestDate) earliestDate = date;
  }

  return { ...checkpoint, importedCount, skippedCount, earliestDate };
}

async function syncSamplePage(
  context: SyncContext,
  checkpoint: SyncCheckpoint,
  type: SampledType,
): Promise<PageResult> {
  const { healthStore, clock } = context;
  const page = await healthStore.readChanges({
    type,
    startTime: resolveLocalTime(checkpoint.startDate, '00:00', clock),
    cursor: checkpoint.cursors[type] ?? null,
  });

  const nextCheckpoint = await uploadChanges(context, checkpoint, {
    samples: page.samples.map((sample) => convertToHealthSample(type, sample, clock)),
    deletedExternalIds: page.deletedExternalIds,
  });

  const cursors = { ...checkpoint.cursors, [type]: page.nextCursor };
  return { checkpoint: { ...nextCheckpoint, cursors }, hasMore: page.hasMore };
}

/** Totals have no change feed, so the recent days are read again to find edits and late data. */
function getStepsStartDate({ startDate, stepDates }: SyncCheckpoint): string {
  const recentStartDate = addDays(stepDates.at(-1) ?? startDate, -FIRST_IMPORT_DAY_COUNT);
  return recentStartDate > startDate ? recentStartDate : startDate;
}

function buildStepsExternalId(date: string): string {
  return `steps:${date}`;
}

async function syncSteps(context: SyncContext, checkpoint: SyncCheckpoint): Promise<PageResult> {
  const { healthStore, clock } = context;
  const startOfDay = resolveLocalTime(getStepsStartDate(checkpoint), '00:00', clock);
  const days = await healthStore.readDailySteps(startOfDay, clock.now());
  const stepDates = days.map((day) => day.date).sort();

  // Reduced access also hides days, so only a day after the oldest visible one counts as deleted.
  const [oldestDate] = stepDates;
  const deletedDates = checkpoint.stepDates.filter(
    (date) => oldestDate !== undefined && date > oldestDate && !stepDates.includes(date),
  );

  const nextCheckpoint = await uploadChanges(context, checkpoint, {
    deletedExternalIds: deletedDates.map(buildStepsExternalId),
    samples: days.map(({ date, stepCount }) => ({
      externalId: buildStepsExternalId(date),
      type: 'steps',
      value: Math.round(stepCount),
      measuredAt: convertToPhoneTime(resolveLocalTime(date, '00:00', clock), clock),
    })),
  });

  return { checkpoint: { ...nextCheckpoint, stepDates }, hasMore: false };
}

/** Reads one page of `type` and uploads it. The result's checkpoint is then safe to save. */
export function syncNextPage(
  context: SyncContext,
  checkpoint: SyncCheckpoint,
  type: SyncedType,
): Promise<PageResult> {
  return type === 'steps'
    ? syncSteps(context, checkpoint)
    : syncSamplePage(context, checkpoint, type);
}
