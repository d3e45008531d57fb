import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import {
  ACCEPTED_RANGES,
  isFutureMeasurement,
  type MeasuredType,
  type Reading,
} from '@portal/contract/indicator-rules';
import {
  entryInputSchema,
  MAX_ENTRY_NOTE_LENGTH,
  type EntryInput,
} from '@portal/contract/indicators';
import type { TFunction } from 'i18next';
import type { FieldErrors, ResolverResult } from 'react-hook-form';
import type { z } from 'zod';
import type { Clock } from '../../ports/clock';
import { convertToPhoneTime } from '../../time/phone-time';
import { resolveLocalTime } from '../../time/resolve-local-time';

/** For blood pressure, `value` is the systolic pressure. */
export type EntryFormValues = Record<'value' | 'diastolic' | 'date' | 'time' | 'note', string>;

interface EntryFormContext {
  type: MeasuredType;
  initialMeasuredAt: string;
  clock: Clock;
  t: TFunction;
}

const DECIMAL_PATTERN = /^\d+([.,]\d*)?$/;
const GROUPED_INTEGER_PATTERN = /^(\d+|\d{1,3}([.,\s]\d{3})+)$/;

/** A comma or a point is a decimal separator, except in a step count. Returns NaN for other text. */
function parseNumber(type: MeasuredType, typedText: string): number {
  const text = typedText.trim();

  if (type === 'steps')
    return GROUPED_INTEGER_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function parseReading(
  type: MeasuredType,
  { value, diastolic }: Pick<EntryFormValues, 'value' | 'diastolic'>,
): Reading {
  return {
    type,
    value: parseNumber(type, value),
    diastolic: type === 'bloodPressure' ? parseNumber(type, diastolic) : null,
  };
}

/** An unchanged date and time keep the seconds and the UTC offset of `initialMeasuredAt`. */
function resolveMeasuredAt(
  { date, time }: EntryFormValues,
  { initialMeasuredAt, clock }: EntryFormContext,
): string {
  if (date === getCalendarDate(initialMeasuredAt) && time === getClockTime(initialMeasuredAt))
    return initialMeasuredAt;

  return convertToPhoneTime(resolveLocalTime(date, time, clock), clock);
}

function describeIssue(
  { path: [field], code }: z.core.$ZodIssue,
  { type, t }: EntryFormContext,
): [fieldName: keyof EntryFormValues, message: string] {
  if (field === 'measuredAt') return ['date', t('indicators.form.invalidDate')];
  if (field === 'note')
    return ['note', t('indicators.form.invalidNote', { maxLength: MAX_ENTRY_NOTE_LENGTH })];
  if (field === 'diastolic' && code === 'custom')
    return ['diastolic', t('indicators.form.diastolicTooHigh')];
  if (field === 'diastolic')
    return ['diastolic', t('indicators.form.outOfRange', ACCEPTED_RANGES.diastolic)];

  const range = ACCEPTED_RANGES[type === 'bloodPressure' ? 'systolic' : type];
  return ['value', t('indicators.form.outOfRange', range)];
}

/** Validates with the server's schema, and translates each issue for its field. */
export function validateEntryForm(
  values: EntryFormValues,
  context: EntryFormContext,
): ResolverResult<EntryFormValues, EntryInput> {
  const reading = parseReading(context.type, values);
  const measuredAt = resolveMeasuredAt(values, context);
  const { data, error } = entryInputSchema.safeParse({
    ...reading,
    systolic: reading.value,
    measuredAt,
    note: values.note,
  });

  const isFuture = isFutureMeasurement(measuredAt, context.clock.now());
  if (data && !isFuture) return { values: data, errors: {} };

  const errors: FieldErrors<EntryFormValues> = {};
  if (isFuture) errors.time = { type: 'max', message: context.t('indicators.form.futureTime') };

  for (const issue of error?.issues ?? []) {
    const [fieldName, message] = describeIssue(issue, context);
    errors[fieldName] ??= { type: issue.code, message };
  }
  return { values: {}, errors };
}
