import { SAMPLE_SUFFIX_SEPARATOR, type MealContext } from '@portal/contract/indicators';
import type { RecordResult } from 'react-native-health-connect';
import type { StoreSample } from '../ports/health-store';

type InstantRecord =
  | RecordResult<'Weight'>
  | RecordResult<'BloodPressure'>
  | RecordResult<'BloodGlucose'>
  | RecordResult<'BodyFat'>;

// The native module sends `startZoneOffset`, which the library's types omit.
type HeartRateRecord = RecordResult<'HeartRate'> & {
  startZoneOffset?: InstantRecord['zoneOffset'];
};

export type SampledRecord = InstantRecord | HeartRateRecord;

// The keys are the library's `RelationToMeal`. UNKNOWN (0) and GENERAL (1) state no context.
const MEAL_CONTEXT_BY_RELATION: Record<number, MealContext> = {
  2: 'fasting',
  3: 'beforeMeal',
  4: 'afterMeal',
};

/** `metadata.id` is optional only in a record that is being written. */
export function getRecordId(record: SampledRecord): string {
  if (!record.metadata?.id) throw new Error('Health Connect returned a record without metadata.id');
  return record.metadata.id;
}

function getOffsetMinutes(zoneOffset: InstantRecord['zoneOffset']): number | undefined {
  return zoneOffset ? zoneOffset.totalSeconds / 60 : undefined;
}

// `readRecords` returns records without `recordType`, so their fields identify them.
function getValues(
  record: InstantRecord,
): Pick<StoreSample, 'value' | 'diastolic' | 'mealContext'> {
  if ('weight' in record) return { value: record.weight.inKilograms };
  if ('percentage' in record) return { value: record.percentage };
  if ('level' in record) {
    return {
      value: record.level.inMilligramsPerDeciliter,
      mealContext: MEAL_CONTEXT_BY_RELATION[record.relationToMeal],
    };
  }

  return {
    value: record.systolic.inMillimetersOfMercury,
    diastolic: record.diastolic.inMillimetersOfMercury,
  };
}

export function convertToSamples(record: SampledRecord): StoreSample[] {
  const recordId = getRecordId(record);

  if ('samples' in record) {
    return record.samples.map(({ time, beatsPerMinute }) => ({
      externalId: `${recordId}${SAMPLE_SUFFIX_SEPARATOR}${Date.parse(time)}`,
      time: new Date(time),
      utcOffsetMinutes: getOffsetMinutes(record.startZoneOffset),
      value: beatsPerMinute,
    }));
  }

  return [
    {
      externalId: recordId,
      time: new Date(record.time),
      utcOffsetMinutes: getOffsetMinutes(record.zoneOffset),
      ...getValues(record),
    },
  ];
}
