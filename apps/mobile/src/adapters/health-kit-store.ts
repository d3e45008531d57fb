import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type { MealContext } from '@portal/contract/indicators';
import { Linking } from 'react-native';
import type { Clock } from '../ports/clock';
import {
  SYNCED_TYPES,
  type ChangePage,
  type ChangeRequest,
  type HealthStore,
  type StoreSample,
  type SyncedType,
} from '../ports/health-store';
import { getPhoneDate } from '../time/phone-time';

type HealthKitLibrary = typeof HealthKit;

const PAGE_SIZE = 1000;
const HEALTH_APP_URL = 'x-apple-health://';

// Without a unit, HealthKit uses the user's preferred one. Its `%` is a fraction from 0 to 1.
const QUANTITY_BY_TYPE = {
  weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg', factor: 1 },
  glucose: { identifier: 'HKQuantityTypeIdentifierBloodGlucose', unit: 'mg/dL', factor: 1 },
  bodyFat: { identifier: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%', factor: 100 },
  heartRate: { identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min', factor: 1 },
} as const;

const SYSTOLIC_IDENTIFIER = 'HKQuantityTypeIdentifierBloodPressureSystolic';
const DIASTOLIC_IDENTIFIER = 'HKQuantityTypeIdentifierBloodPressureDiastolic';
const STEPS_IDENTIFIER = 'HKQuantityTypeIdentifierStepCount';

// HealthKit authorizes the two parts of blood pressure together. It throws for the correlation type,
// and from iOS 26 on for one part alone.
const IDENTIFIERS_BY_TYPE: Record<SyncedType, HealthKit.ObjectTypeIdentifier[]> = {
  weight: [QUANTITY_BY_TYPE.weight.identifier],
  bloodPressure: [SYSTOLIC_IDENTIFIER, DIASTOLIC_IDENTIFIER],
  glucose: [QUANTITY_BY_TYPE.glucose.identifier],
  bodyFat: [QUANTITY_BY_TYPE.bodyFat.identifier],
  steps: [STEPS_IDENTIFIER],
  heartRate: [QUANTITY_BY_TYPE.heartRate.identifier],
};

// A correlation query takes no unit, so its parts arrive in the user's preferred one.
const MMHG_PER_UNIT: Record<string, number> = { mmHg: 1, kPa: 7.50062 };

/** Returns NaN for a missing part or an unknown unit. The server skips and counts that sample. */
function getPressure({ objects }: HealthKit.CorrelationSampleTyped, identifier: string): number {
  const part = objects
    .filter((object) => 'quantityType' in object)
    .find((object) => object.quantityType === identifier);

  return part ? part.quantity * (MMHG_PER_UNIT[part.unit] ?? NaN) : NaN;
}

// The keys are the library's `BloodGlucoseMealTime`, which has no value for fasting.
const MEAL_CONTEXT_BY_MEAL_TIME: Record<number, MealContext> = { 1: 'beforeMeal', 2: 'afterMeal' };

function findMealContext({ metadata }: HealthKit.QuantitySample): MealContext | undefined {
  return MEAL_CONTEXT_BY_MEAL_TIME[Number(metadata?.HKBloodGlucoseMealTime)];
}

function buildPage(
  samples: StoreSample[],
  response: { deletedSamples: readonly HealthKit.DeletedSample[]; newAnchor: string },
  cursor: string | null,
): ChangePage {
  const deletedExternalIds = response.deletedSamples.map((sample) => sample.uuid);
  const hasChanges = samples.length + deletedExternalIds.length > 0;

  // An empty page may be a denied read. Its anchor could skip samples once access is granted.
  const nextCursor = hasChanges ? response.newAnchor : cursor;
  return { samples, deletedExternalIds, nextCursor, hasMore: hasChanges };
}

async function readPage(
  healthKit: HealthKitLibrary,
  { type, startTime, cursor }: ChangeRequest,
): Promise<ChangePage> {
  const options = {
    limit: PAGE_SIZE,
    anchor: cursor ?? undefined,
    filter: { date: { startDate: startTime } },
  };

  if (type === 'bloodPressure') {
    const response = await healthKit.queryCorrelationSamplesWithAnchor(
      'HKCorrelationTypeIdentifierBloodPressure',
      options,
    );
    const samples = response.correlations.map((correlation) => ({
      externalId: correlation.uuid,
      time: correlation.startDate,
      value: getPressure(correlation, SYSTOLIC_IDENTIFIER),
      diastolic: getPressure(correlation, DIASTOLIC_IDENTIFIER),
    }));
    return buildPage(samples, response, cursor);
  }

  const { identifier, unit, factor } = QUANTITY_BY_TYPE[type];
  const response = await healthKit.queryQuantitySamplesWithAnchor(identifier, { ...options, unit });
  const samples = response.samples.map((sample) => ({
    externalId: sample.uuid,
    time: sample.startDate,
    value: sample.quantity * factor,
    mealContext: findMealContext(sample),
  }));
  return buildPage(samples, response, cursor);
}

/**
 * A query for a type that the user has never been asked about can crash the app. Each type is
 * checked alone, because on iOS 26.5 blood pressure can stay `shouldRequest` after the request.
 */
async function listRequestedTypes(healthKit: HealthKitLibrary): Promise<SyncedType[]> {
  const requestedTypes: SyncedType[] = [];

  for (const type of SYNCED_TYPES) {
    const toRead = IDENTIFIERS_BY_TYPE[type];
    const status = await healthKit.getRequestStatusForAuthorization({ toRead });
    if (status === healthKit.AuthorizationRequestStatus.unnecessary) requestedTypes.push(type);
  }
  return requestedTypes;
}

export function createHealthKitStore(healthKit: HealthKitLibrary, clock: Clock): HealthStore {
  return {
    name: 'appleHealth',

    requestAccess: async () => {
      if (!healthKit.isHealthDataAvailable()) return 'unavailable';

      const toRead = Object.values(IDENTIFIERS_BY_TYPE).flat();
      return (await healthKit.requestAuthorization({ toRead })) ? 'granted' : 'denied';
    },

    listReadableTypes: () => listRequestedTypes(healthKit),

    readChanges: async (request) => {
      try {
        return await readPage(healthKit, request);
      } catch (error) {
        if (request.cursor === null) throw error;

        // An undecodable anchor has no error code. Any other cause fails this read as well.
        // A query without an anchor also reports deletions, so the page is not `isRestarted`.
        return readPage(healthKit, { ...request, cursor: null });
      }
    },

    readDailySteps: async (startOfDay, endOfDay) => {
      const days = await healthKit.queryStatisticsCollectionForQuantity(
        STEPS_IDENTIFIER,
        ['cumulativeSum'],
        startOfDay,
        { day: 1 },
        { unit: 'count', filter: { date: { startDate: startOfDay, endDate: endOfDay } } },
      );

      const historyStartTimes = await healthKit.getEarliestAuthorizedSampleDates([
        STEPS_IDENTIFIER,
      ]);
      const historyStartTime = historyStartTimes[STEPS_IDENTIFIER] ?? startOfDay;

      return days.flatMap(({ startDate, sumQuantity }) => {
        if (!startDate || !sumQuantity) return [];

        // The total is partial when its day begins before the query or the readable history.
        if (startDate < startOfDay || startDate < historyStartTime) return [];

        const date = getPhoneDate(clock, startDate);
        return { date, stepCount: sumQuantity.quantity };
      });
    },

    openAccessSettings: () => Linking.openURL(HEALTH_APP_URL),
  };
}
