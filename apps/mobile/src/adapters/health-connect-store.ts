import { getCalendarDate } from '@portal/contract/calendar-dates';
import { DAY_MS } from '@portal/contract/durations';
import type * as HealthConnect from 'react-native-health-connect';
import type { Clock } from '../ports/clock';
import {
  SYNCED_TYPES,
  type ChangePage,
  type ChangeRequest,
  type DailySteps,
  type HealthStore,
  type SyncedType,
} from '../ports/health-store';
import { getPhoneDate } from '../time/phone-time';
import { convertToSamples, getRecordId, type SampledRecord } from './health-connect-records';

type HealthConnectLibrary = typeof HealthConnect;

interface Cursor {
  changesToken: string;
  /** Present while the first import has more pages. */
  pageToken?: string;
}

const PAGE_SIZE = 1000;

// One heart rate record can hold hundreds of samples.
const HEART_RATE_PAGE_SIZE = 250;

// Without ReadHealthDataHistory, a read covers only this period before the first grant.
const LIMITED_HISTORY_MS = 30 * DAY_MS;

const RECORD_TYPES = {
  weight: 'Weight',
  bloodPressure: 'BloodPressure',
  glucose: 'BloodGlucose',
  bodyFat: 'BodyFat',
  steps: 'Steps',
  heartRate: 'HeartRate',
} as const;

async function initializeClient(healthConnect: HealthConnectLibrary): Promise<boolean> {
  const status = await healthConnect.getSdkStatus();
  return status === healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE && healthConnect.initialize();
}

async function listGrantedTypes(healthConnect: HealthConnectLibrary): Promise<SyncedType[]> {
  const permissions = await healthConnect.getGrantedPermissions();

  return SYNCED_TYPES.filter((type) =>
    permissions.some(
      ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[type],
    ),
  );
}

async function readImportPage(
  healthConnect: HealthConnectLibrary,
  { type, startTime }: ChangeRequest,
  { changesToken, pageToken }: Cursor,
): Promise<ChangePage> {
  const response = await healthConnect.readRecords(RECORD_TYPES[type], {
    timeRangeFilter: { operator: 'after', startTime: startTime.toISOString() },
    pageSize: type === 'heartRate' ? HEART_RATE_PAGE_SIZE : PAGE_SIZE,
    pageToken,
  });

  // The last page has a null or an empty token, depending on the Android version.
  const nextCursor: Cursor = { changesToken, pageToken: response.pageToken || undefined };
  return {
    samples: (response.records as SampledRecord[]).flatMap(convertToSamples),
    deletedExternalIds: [],
    nextCursor: JSON.stringify(nextCursor),
    hasMore: nextCursor.pageToken !== undefined,
  };
}

async function startImport(
  healthConnect: HealthConnectLibrary,
  request: ChangeRequest,
): Promise<ChangePage> {
  // The token comes first, so that a record written during the import is reported as a change.
  const { nextChangesToken } = await healthConnect.getChanges({
    recordTypes: [RECORD_TYPES[request.type]],
  });
  return readImportPage(healthConnect, request, { changesToken: nextChangesToken });
}

async function readChangesPage(
  healthConnect: HealthConnectLibrary,
  request: ChangeRequest,
  { changesToken }: Cursor,
): Promise<ChangePage> {
  const response = await healthConnect.getChanges({ changesToken });
  if (response.changesTokenExpired) {
    return { ...(await startImport(healthConnect, request)), isRestarted: true };
  }

  const records = response.upsertionChanges.map((change) => change.record as SampledRecord);
  // An edited heart rate record may have lost samples, so its stored samples are deleted first.
  const replacedIds = records.filter((record) => 'samples' in record).map(getRecordId);
  const deletedIds = response.deletionChanges.map((change) => change.recordId);
  const nextCursor: Cursor = { changesToken: response.nextChangesToken };

  return {
    samples: records.flatMap(convertToSamples),
    deletedExternalIds: [...deletedIds, ...replacedIds],
    nextCursor: JSON.stringify(nextCursor),
    hasMore: response.hasMore,
  };
}

/**
 * The library reports neither the history permission nor the time of the first grant, so the oldest
 * of `days` may be partial whenever it is as old as a limited history. `days` is oldest first.
 */
function omitPartialDay(days: DailySteps[], clock: Clock): DailySteps[] {
  const latestHistoryStartTime = new Date(clock.now().getTime() - LIMITED_HISTORY_MS);
  const latestPartialDate = getPhoneDate(clock, latestHistoryStartTime);

  return days.filter(({ date }, index) => index > 0 || date > latestPartialDate);
}

export function createHealthConnectStore(
  healthConnect: HealthConnectLibrary,
  clock: Clock,
): HealthStore {
  return {
    name: 'healthConnect',

    requestAccess: async () => {
      if (!(await initializeClient(healthConnect))) return 'unavailable';

      await healthConnect.requestPermission([
        ...Object.values(RECORD_TYPES).map(
          (recordType) => ({ accessType: 'read', recordType }) as const,
        ),
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
      return (await listGrantedTypes(healthConnect)).length > 0 ? 'granted' : 'denied';
    },

    listReadableTypes: async () =>
      (await initializeClient(healthConnect)) ? listGrantedTypes(healthConnect) : [],

    readChanges: (request) => {
      if (request.cursor === null) return startImport(healthConnect, request);

      const cursor = JSON.parse(request.cursor) as Cursor;
      return cursor.pageToken
        ? readImportPage(healthConnect, request, cursor)
        : readChangesPage(healthConnect, request, cursor);
    },

    readDailySteps: async (startOfDay, endOfDay) => {
      const periods = await healthConnect.aggregateGroupByPeriod({
        recordType: 'Steps',
        timeRangeFilter: {
          operator: 'between',
          startTime: startOfDay.toISOString(),
          endTime: endOfDay.toISOString(),
        },
        timeRangeSlicer: { period: 'DAYS', length: 1 },
      });

      // A day without data has a total of 0 and no origin. `startTime` is a local date-time.
      const days = periods
        .filter(({ result }) => result.COUNT_TOTAL > 0 || result.dataOrigins.length > 0)
        .map(({ startTime, result }) => ({
          date: getCalendarDate(startTime),
          stepCount: result.COUNT_TOTAL,
        }));
      return omitPartialDay(days, clock);
    },

    openAccessSettings: async () => healthConnect.openHealthConnectSettings(),
  };
}
