import {
  findLimitRange,
  listTargetErrors,
  type IndicatorTarget,
  type LimitName,
  type TargetError,
  type TargetType,
} from '@portal/contract/indicator-targets';
import { convertFromUnit, convertToUnit } from '@portal/contract/indicator-units';
import type { TFunction } from 'i18next';
import type { FieldErrors, ResolverResult } from 'react-hook-form';
import { parseTypedNumber } from './typed-reading';

export type TargetFormValues = Record<LimitName, string>;

interface TargetFormContext {
  type: TargetType;
  unit: string;
  savedTarget: IndicatorTarget | null;
  formatNumber: (value: number) => string;
  t: TFunction;
}

function mapLimits<Value>(getValue: (name: LimitName) => Value): Record<LimitName, Value> {
  return {
    min: getValue('min'),
    max: getValue('max'),
    diastolicMin: getValue('diastolicMin'),
    diastolicMax: getValue('diastolicMax'),
  };
}

export function formatSavedTarget({
  type,
  unit,
  savedTarget,
  formatNumber,
}: TargetFormContext): TargetFormValues {
  return mapLimits((name) => {
    const limit = savedTarget?.[name] ?? null;
    return limit === null ? '' : formatNumber(convertToUnit(type, limit, unit));
  });
}

function parseTarget(values: TargetFormValues, context: TargetFormContext): IndicatorTarget {
  const { type, unit, savedTarget } = context;
  const savedValues = formatSavedTarget(context);

  return mapLimits((name) => {
    if (values[name].trim() === '') return null;
    // Unchanged text keeps the saved limit, which a conversion and its inverse could round.
    if (savedTarget && values[name] === savedValues[name]) return savedTarget[name];

    return convertFromUnit(type, parseTypedNumber(type, values[name]), unit);
  });
}

function describeError(
  { field, reason }: TargetError,
  { type, unit, formatNumber, t }: TargetFormContext,
): string {
  if (reason === 'notAboveMin') return t('indicators.target.notAboveMin');
  if (reason === 'notBelowSystolic') return t('indicators.form.diastolicTooHigh');

  const range = findLimitRange(type, field);
  if (reason === 'missing' || !range) return t('indicators.target.missingLimit');

  return t('indicators.form.outOfRange', {
    min: formatNumber(convertToUnit(type, range.min, unit)),
    max: formatNumber(convertToUnit(type, range.max, unit)),
  });
}

/** Validates with the server's rules, and translates each error for its field. */
export function validateTargetForm(
  values: TargetFormValues,
  context: TargetFormContext,
): ResolverResult<TargetFormValues, IndicatorTarget> {
  const target = parseTarget(values, context);
  const targetErrors = listTargetErrors(context.type, target);
  if (targetErrors.length === 0) return { values: target, errors: {} };

  const errors: FieldErrors<TargetFormValues> = {};
  for (const error of targetErrors)
    errors[error.field] = { type: error.reason, message: describeError(error, context) };

  return { values: {}, errors };
}
