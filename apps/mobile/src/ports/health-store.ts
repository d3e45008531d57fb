import type { MealContext } from '@portal/contract/indicators';

/** The types that are read sample by sample. */
export type SampledType = 'weight' | 'bloodPressure' | 'glucose' | 'bodyFat' | 'heartRate';
export type SyncedType = SampledType | 'steps';

/** In sync order. Heart rate is last because it has by far the most samples. */
export const SYNCED_TYPES: SyncedType[] = [
  'weight',
  'bloodPressure',
  'glucose',
  'bodyFat',
  'steps',
  'heartRate',
];

export interface StoreSample {
  externalId: string;
  time: Date;
  /** Undefined when the store did not record the offset. */
  utcOffsetMinutes?: number;
  /** In the unit of `INDICATOR_UNITS`. For blood pressure, the systolic pressure. */
  value: number;
  diastolic?: number;
  /** Only for glucose, when the store recorded it. */
  mealContext?: MealContext;
}

export interface ChangeRequest {
  type: SampledType;
  /** Where the first import starts. It is the same in every request. */
  startTime: Date;
  /** `nextCursor` of the last page that the server received, or null. */
  cursor: string | null;
}

export interface ChangePage {
  /** Must be applied before `samples`. */
  deletedExternalIds: string[];
  samples: StoreSample[];
  nextCursor: string | null;
  hasMore: boolean;
  /** True when `cursor` was unusable, so the read began again at `startTime` and lacks deletions. */
  isRestarted?: boolean;
}

export interface DailySteps {
  date: string;
  stepCount: number;
}

export type HealthStoreAccess = 'granted' | 'denied' | 'unavailable';

/** Read-only access to HealthKit or Health Connect. */
export interface HealthStore {
  name: 'appleHealth' | 'healthConnect';
  /** HealthKit does not reveal a denial. It reports `granted` and then returns no data. */
  requestAccess: () => Promise<HealthStoreAccess>;
  /** Call it before reading, and read only these types. */
  listReadableTypes: () => Promise<SyncedType[]>;
  /** Reads what was written after `cursor`, whenever it was measured. */
  readChanges: (request: ChangeRequest) => Promise<ChangePage>;
  /**
   * Reads the platform's totals, in which overlapping sources count once. Omits a day without data,
   * and a day that the readable history cuts.
   */
  readDailySteps: (startOfDay: Date, endOfDay: Date) => Promise<DailySteps[]>;
  openAccessSettings: () => Promise<void>;
}
