import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from './durations.ts';

/** In display order. */
export const indicatorTypeSchema = z.enum([
  'bloodPressure',
  'glucose',
  'weight',
  'bmi',
  'pulse',
  'temperature',
  'height',
  'steps',
  'heartRate',
  'bodyFat',
]);
export type IndicatorType = z.infer<typeof indicatorTypeSchema>;

/** BMI is derived, so it is never measured. */
export type MeasuredType = Exclude<IndicatorType, 'bmi'>;

/** For blood pressure, `value` is the systolic pressure. */
export interface Reading {
  type: IndicatorType;
  value: number;
  diastolic: number | null;
}

export const INDICATOR_UNITS: Record<IndicatorType, string> = {
  bloodPressure: 'mmHg',
  glucose: 'mg/dL',
  weight: 'kg',
  bmi: 'kg/m²',
  pulse: 'bpm',
  temperature: '°C',
  height: 'cm',
  steps: 'steps',
  heartRate: 'bpm',
  bodyFat: '%',
};

const FRACTION_DIGITS: Record<IndicatorType, number> = {
  bloodPressure: 0,
  glucose: 0,
  weight: 2,
  bmi: 1,
  pulse: 0,
  // One decimal of °F needs two of °C.
  temperature: 2,
  height: 1,
  steps: 0,
  heartRate: 0,
  bodyFat: 1,
};

/** Both limits are inclusive. */
export const ACCEPTED_RANGES = {
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  glucose: { min: 20, max: 600 },
  weight: { min: 1, max: 400 },
  pulse: { min: 20, max: 250 },
  temperature: { min: 30, max: 45 },
  height: { min: 40, max: 250 },
  steps: { min: 0, max: 200_000 },
  heartRate: { min: 20, max: 250 },
  bodyFat: { min: 1, max: 75 },
};

export const MAX_CLOCK_SKEW_MINUTES = 5;

const MAX_ADVICE_AGE_MS = 6 * HOUR_MS;
const URGENT_SYSTOLIC_MMHG = 180;
const URGENT_DIASTOLIC_MMHG = 120;
const URGENT_LOW_GLUCOSE_MG_DL = 54;
const URGENT_HIGH_GLUCOSE_MG_DL = 400;

export type Urgency = 'highBloodPressure' | 'lowBloodPressure' | 'highGlucose' | 'lowGlucose';

function isInRange(value: number, { min, max }: { min: number; max: number }): boolean {
  return value >= min && value <= max;
}

export function isAcceptedReading({ type, value, diastolic }: Reading): boolean {
  if (type === 'bmi') return false;
  if (type !== 'bloodPressure') return isInRange(value, ACCEPTED_RANGES[type]);

  return (
    diastolic !== null &&
    diastolic < value &&
    isInRange(value, ACCEPTED_RANGES.systolic) &&
    isInRange(diastolic, ACCEPTED_RANGES.diastolic)
  );
}

/** Also takes values outside `ACCEPTED_RANGES`, and NaN for a value that has not been typed yet. */
export function findUrgency({ type, value, diastolic }: Reading): Urgency | null {
  if (type === 'glucose') {
    if (value > URGENT_HIGH_GLUCOSE_MG_DL) return 'highGlucose';
    if (value < URGENT_LOW_GLUCOSE_MG_DL) return 'lowGlucose';
  }

  if (type === 'bloodPressure' && diastolic !== null) {
    if (value >= URGENT_SYSTOLIC_MMHG || diastolic >= URGENT_DIASTOLIC_MMHG)
      return 'highBloodPressure';

    // A low value alone can be the first half of "12/8", which is in centimetres of mercury.
    if (Number.isNaN(value) || Number.isNaN(diastolic)) return null;
    if (value < ACCEPTED_RANGES.systolic.min || diastolic < ACCEPTED_RANGES.diastolic.min)
      return 'lowBloodPressure';
  }

  return null;
}

/** Treatment advice applies only to a current measurement. */
export function isCurrentMeasurement(measuredAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(measuredAt) <= MAX_ADVICE_AGE_MS;
}

export function isFutureMeasurement(measuredAt: string, now: Date): boolean {
  return Date.parse(measuredAt) - now.getTime() > MAX_CLOCK_SKEW_MINUTES * MINUTE_MS;
}

/** Rounds `value` to the precision with which `type` is stored. */
export function roundIndicatorValue(type: IndicatorType, value: number): number {
  const factor = 10 ** FRACTION_DIGITS[type];
  return Math.round(value * factor) / factor;
}

/** Returns kg/m², rounded to one decimal. */
export function calculateBmi(weightKg: number, heightCm: number): number {
  // Integer grams keep an exact half, such as 25.05, from rounding down in floating point.
  const weightGrams = Math.round(weightKg * 1000);
  return Math.round((weightGrams * 100) / heightCm ** 2) / 10;
}
