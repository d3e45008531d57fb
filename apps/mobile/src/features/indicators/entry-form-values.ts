import {
  ACCEPTED_RANGES,
  isFutureMeasurement,
  type MeasuredType,
  type Reading,
} from '@portal/contract/indicator-rules';
import { convertToUnit, splitInches } from '@portal/contract/indicator-units';
import {
  entryInputSchema,
  MAX_ENTRY_NOTE_LENGTH,
  type EntryInput,
  type MealContext,
} from '@portal/contract/indicators';
import type { TFunction } from 'i18next';
import type { FieldErrors, ResolverResult } from 'react-hook-form';
import type { z } from 'zod';
import { resolveMeasuredAt, type EntryTimeContext } from './entry-time';
import { findCorrection, type UnitConfirmation } from './reading-correction';
import { formatTypedReading, hasSameText, parseReading, type TypedReading } from './typed-reading';

export interface EntryFormValues extends TypedReading, UnitConfirmation {
  date: string;
  time: string;
  note: string;
  /** Empty when none is selected. */
  mealContext: MealContext | '';
}

interface EntryFormContext extends EntryTimeContext {
  type: MeasuredType;
  /** The reading that the form edits. */
  savedReading: Reading | undefined;
  formatNumber: (value: number) => string;
  t: TFunction;
}

/** True when the number fields are as the form filled them, in either unit. */
export function isReadingUnchanged(
  values: TypedReading,
  { savedReading, formatNumber }: EntryFormContext,
): boolean {
  return hasSameText(values, formatTypedReading(savedReading, values.unit, formatNumber));
}

/** Unchanged text keeps the saved value, which a conversion and its inverse could round. */
export function resolveReading(values: TypedReading, context: EntryFormContext): Reading {
  const { type, savedReading } = context;
  return savedReading && isReadingUnchanged(values, context)
    ? savedReading
    : parseReading(type, values);
}

function describeRange(unit: string, { type, formatNumber, t }: EntryFormContext): string {
  const range = ACCEPTED_RANGES[type === 'bloodPressure' ? 'systolic' : type];
  const min = convertToUnit(type, range.min, unit);
  const max = convertToUnit(type, range.max, unit);

  return unit === 'in'
    ? t('indicators.form.invalidFeetAndInches', {
        min: splitInches(Math.ceil(min)),
        max: splitInches(Math.floor(max)),
      })
    : t('indicators.form.outOfRange', { min: formatNumber(min), max: formatNumber(max) });
}

function describeIssue(
  { path: [field], code }: z.core.$ZodIssue,
  unit: string,
  context: EntryFormContext,
): [fieldName: keyof EntryFormValues, message: string] {
  const { t } = context;

  if (field === 'measuredAt') return ['date', t('indicators.form.invalidDate')];
  if (field === 'note')
    return ['note', t('indicators.form.invalidNote', { maxLength: MAX_ENTRY_NOTE_LENGTH })];
  if (field === 'diastolic' && code === 'custom')
    return ['diastolic', t('indicators.form.diastolicTooHigh')];
  if (field === 'diastolic')
    return ['diastolic', t('indicators.form.outOfRange', ACCEPTED_RANGES.diastolic)];

  return ['value', describeRange(unit, context)];
}

/** Validates with the server's schema, and translates each issue for its field. */
export function validateEntryForm(
  values: EntryFormValues,
  context: EntryFormContext,
): ResolverResult<EntryFormValues, EntryInput> {
  const { type, initialMeasuredAt, clock, t } = context;
  const { value, diastolic } = resolveReading(values, context);
  const measuredAt = resolveMeasuredAt(values, context);
  const { data, error } = entryInputSchema.safeParse({
    type,
    value,
    systolic: value,
    diastolic,
    measuredAt,
    note: values.note,
    mealContext: values.mealContext || null,
  });

  const errors: FieldErrors<EntryFormValues> = {};
  for (const issue of error?.issues ?? []) {
    const [fieldName, message] = describeIssue(issue, values.unit, context);
    errors[fieldName] ??= { type: issue.code, message };
  }

  // On a phone whose clock is slow, a saved time can be in the future.
  if (measuredAt !== initialMeasuredAt && isFutureMeasurement(measuredAt, clock.now()))
    errors.time = { type: 'max', message: t('indicators.form.futureTime') };
  if (data && findCorrection(type, values))
    errors.value = { type: 'custom', message: t('indicators.form.unconfirmedUnit') };

  return data && Object.keys(errors).length === 0
    ? { values: data, errors: {} }
    : { values: {}, errors };
}
