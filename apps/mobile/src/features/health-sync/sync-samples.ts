import { isFutureMeasurement, roundIndicatorValue } from '@portal/contract/indicator-rules';
import type { HealthSample } from '@portal/contract/indicators';
import { routes } from '@portal/contract/route-table';
import type { Clock } from '../../ports/clock';
import type { ChangePage, SampledType, StoreSample } from '../../ports/health-store';
import { convertToPhoneTime } from '../../time/phone-time';
import { resolveLocalTime } from '../../time/resolve-local-time';
import type { ImportState, PageResult, SyncCheckpoint } from './sync-checkpoint';
import { uploadChanges, type SyncContext } from './upload-changes';

function convertToHealthSample(type: SampledType, sample: StoreSample, clock: Clock): HealthSample {
  const { externalId, time, utcOffsetMinutes = clock.getUtcOffsetMinutes(time) } = sample;
  const measuredAt = convertToPhoneTime(time, {
    ...clock,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
  });

  const value = roundIndicatorValue(type, sample.value);
  if (type === 'glucose')
    return { externalId, type, measuredAt, value, mealContext: sample.mealContext ?? null };
  if (type !== 'bloodPressure') return { externalId, type, measuredAt, value };

  const diastolic = roundIndicatorValue(type, sample.diastolic ?? NaN);
  return { externalId, type, measuredAt, systolic: value, diastolic };
}

function createImport({ cryptography }: SyncContext, expiredImport?: ImportState): ImportState {
  const supersededImportIds = expiredImport
    ? [...expiredImport.supersededImportIds, expiredImport.importId]
    : [];
  return { importId: cryptography.createUuid(), cursor: null, supersededImportIds };
}

/** A first page and a restarted page each begin an import with a new `importId`. */
function advanceImport(
  context: SyncContext,
  previousState: ImportState | undefined,
  page: ChangePage,
): ImportState {
  const state =
    previousState && !page.isRestarted ? previousState : createImport(context, previousState);

  const sampleTimes = page.samples.map((sample) => sample.time.toISOString());
  const [oldestSampleTime] = sampleTimes.concat(state.oldestSampleTime ?? []).sort();

  return { ...state, cursor: page.nextCursor, oldestSampleTime };
}

/**
 * Applies the deletions that an expired cursor no longer reports: the samples that the new import
 * did not repeat. Reduced access also hides samples, so those before `oldestSampleTime` are kept.
 */
async function deleteSupersededSamples(
  { api, selfProfileId }: SyncContext,
  type: SampledType,
  { supersededImportIds, oldestSampleTime }: ImportState,
): Promise<void> {
  if (!oldestSampleTime) return;

  for (const importId of supersededImportIds) {
    await api.callRoute(routes.importHealthSamples, {
      params: { profileId: selfProfileId },
      body: { supersededImport: { importId, type, startTime: oldestSampleTime } },
    });
  }
}

/** True when a sample's time is in the future on the server's clock, but not on the phone's. */
async function hasFastClockSample(
  { api, clock }: SyncContext,
  samples: HealthSample[],
  uploadStartMs: number,
): Promise<boolean> {
  const { serverTime } = await api.callRoute(routes.getAppConfiguration, {});
  const elapsedMs = clock.now().getTime() - uploadStartMs;
  const serverUploadTime = new Date(Date.parse(serverTime) - elapsedMs);

  return samples.some(
    ({ measuredAt }) =>
      isFutureMeasurement(measuredAt, serverUploadTime) &&
      !isFutureMeasurement(measuredAt, clock.now()),
  );
}

/** Reads one page of `type` and uploads it. */
export async function syncSamplePage(
  context: SyncContext,
  checkpoint: SyncCheckpoint,
  type: SampledType,
): Promise<PageResult> {
  const { healthStore, clock } = context;
  const page = await healthStore.readChanges({
    type,
    startTime: resolveLocalTime(checkpoint.startDate, '00:00', clock),
    cursor: checkpoint.imports[type]?.cursor ?? null,
  });
  const importState = advanceImport(context, checkpoint.imports[type], page);

  const samples = page.samples.map((sample) => convertToHealthSample(type, sample, clock));
  const uploadStartMs = clock.now().getTime();
  const nextCheckpoint = await uploadChanges(context, checkpoint, {
    samples,
    deletedExternalIds: page.deletedExternalIds,
    importId: importState.importId,
  });

  // The server will accept such a sample later, so the next sync reads this page again.
  const { skippedCount } = checkpoint;
  const hasSkippedSample = nextCheckpoint.skippedCount > skippedCount;
  if (hasSkippedSample && (await hasFastClockSample(context, samples, uploadStartMs)))
    return { checkpoint: { ...nextCheckpoint, skippedCount }, hasMore: false };

  if (!page.hasMore) {
    await deleteSupersededSamples(context, type, importState);
    importState.supersededImportIds = [];
  }

  const imports = { ...checkpoint.imports, [type]: importState };
  return { checkpoint: { ...nextCheckpoint, imports }, hasMore: page.hasMore };
}
