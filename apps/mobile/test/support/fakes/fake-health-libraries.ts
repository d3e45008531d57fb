import { DAY_MS } from '@portal/contract/durations';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';

const GLUCOSE_IDENTIFIER = 'HKQuantityTypeIdentifierBloodGlucose';

/** The data of a platform's health store. The phone is in the hospital's time zone. */
class FakeHealthLibrary {
  /** `libraryFields` are added to the library's sample or record. */
  glucoseSamples: { id: string; time: Date; value: number; libraryFields?: object }[] = [];
  stepRecords: { startMs: number; endMs: number; stepCount: number }[] = [];
  /** The app cannot read the steps before this time. */
  historyStartTime?: Date;

  /** As on both platforms, a record counts in proportion to its overlap with the queried period. */
  protected sumDailySteps(startTime: Date, endTime: Date) {
    const days = [];

    for (let dayStartMs = +startTime; dayStartMs < +endTime; dayStartMs += DAY_MS) {
      const periodStartMs = Math.max(dayStartMs, this.historyStartTime?.getTime() ?? 0);
      const periodEndMs = Math.min(dayStartMs + DAY_MS, +endTime);
      let total = 0;

      for (const { startMs, endMs, stepCount } of this.stepRecords) {
        const overlapMs = Math.min(endMs, periodEndMs) - Math.max(startMs, periodStartMs);
        if (overlapMs > 0) total += (stepCount * overlapMs) / (endMs - startMs);
      }
      days.push({ dayStartMs, total });
    }
    return days;
  }
}

/** The functions of `@kingstinct/react-native-healthkit` that the adapter calls. */
export class FakeHealthKit extends FakeHealthLibrary {
  readonly AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };
  /** False when the permission sheet omits blood pressure, as it can on iOS 26.5. */
  isBloodPressureRequested = true;

  isHealthDataAvailable = () => true;
  requestAuthorization = async () => true;

  getRequestStatusForAuthorization = async ({ toRead }) => {
    const pressureCount = toRead.filter((identifier) => identifier.includes('Pressure')).length;
    if (pressureCount === 1) throw new Error('toRead must have both systolic and diastolic');

    const { shouldRequest, unnecessary } = this.AuthorizationRequestStatus;
    return pressureCount > 0 && !this.isBloodPressureRequested ? shouldRequest : unnecessary;
  };

  getEarliestAuthorizedSampleDates = async ([identifier]) =>
    this.historyStartTime ? { [identifier]: this.historyStartTime } : {};

  queryQuantitySamplesWithAnchor = async (identifier, { anchor = '0' }) => {
    const samples = identifier === GLUCOSE_IDENTIFIER ? this.glucoseSamples : [];

    return {
      samples: samples.slice(Number(anchor)).map(({ id, time, value, libraryFields }) => ({
        uuid: id,
        startDate: time,
        quantity: value,
        ...libraryFields,
      })),
      deletedSamples: [],
      newAnchor: String(samples.length),
    };
  };

  queryCorrelationSamplesWithAnchor = async () => {
    if (!this.isBloodPressureRequested) throw new Error('Authorization not determined');
    return { correlations: [], deletedSamples: [], newAnchor: '0' };
  };

  queryStatisticsCollectionForQuantity = async (
    _type,
    _statistics,
    _anchor,
    _interval,
    options,
  ) => {
    const { startDate, endDate } = options.filter.date;

    return this.sumDailySteps(startDate, endDate).map(({ dayStartMs, total }) => ({
      startDate: new Date(dayStartMs),
      sumQuantity: total > 0 ? { quantity: total, unit: 'count' } : undefined,
    }));
  };
}

/** The functions of `react-native-health-connect` that the adapter calls. It reports no changes. */
export class FakeHealthConnect extends FakeHealthLibrary {
  readonly SdkAvailabilityStatus = { SDK_AVAILABLE: 3 };
  #permissions = [];

  getSdkStatus = async () => this.SdkAvailabilityStatus.SDK_AVAILABLE;
  initialize = async () => true;
  requestPermission = async (permissions) => (this.#permissions = permissions);
  getGrantedPermissions = async () =>
    this.#permissions.filter(({ recordType }) => recordType !== 'ReadHealthDataHistory');

  getChanges = async () => ({
    upsertionChanges: [],
    deletionChanges: [],
    nextChangesToken: 'token',
    changesTokenExpired: false,
    hasMore: false,
  });

  readRecords = async (recordType) => ({
    records: (recordType === 'BloodGlucose' ? this.glucoseSamples : []).map((sample) => ({
      metadata: { id: sample.id },
      time: sample.time.toISOString(),
      level: { inMilligramsPerDeciliter: sample.value },
      ...sample.libraryFields,
    })),
  });

  aggregateGroupByPeriod = async ({ timeRangeFilter: { startTime, endTime } }) =>
    this.sumDailySteps(new Date(startTime), new Date(endTime)).map(({ dayStartMs, total }) => ({
      startTime: `${getHospitalDateTime(dayStartMs).date}T00:00`,
      result: { COUNT_TOTAL: total, dataOrigins: total > 0 ? ['watch'] : [] },
    }));
}
