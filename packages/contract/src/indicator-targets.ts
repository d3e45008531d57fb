import { z } from 'zod';
import { profileParamsSchema } from './fields.ts';
import { ACCEPTED_RANGES, indicatorTypeSchema } from './indicator-rules.ts';
import { defineRoute } from './route.ts';

const BMI_LIMIT_RANGE = { min: 10, max: 80 };

export const targetTypeSchema = indicatorTypeSchema.exclude(['height']);
export type TargetType = z.infer<typeof targetTypeSchema>;

const limitSchema = z.number().nullable().default(null);

export const indicatorTargetSchema = z
  .object({
    min: limitSchema,
    max: limitSchema,
    diastolicMin: limitSchema,
    diastolicMax: limitSchema,
  })
  .describe(
    'Inclusive limits; null is no limit. For blood pressure, `min` and `max` are systolic.',
  );
export type IndicatorTarget = z.output<typeof indicatorTargetSchema>;
export type LimitName = keyof IndicatorTarget;

export const LIMIT_NAMES = indicatorTargetSchema.keyof().options;

export interface TargetError {
  field: LimitName;
  reason: 'missing' | 'notApplicable' | 'outOfRange' | 'notAboveMin' | 'notBelowSystolic';
  message: string;
}

/** Returns the values that a limit accepts, or null when `type` has no such limit. */
export function findLimitRange(
  type: TargetType,
  name: LimitName,
): { min: number; max: number } | null {
  const isDiastolic = name === 'diastolicMin' || name === 'diastolicMax';

  if (type === 'bloodPressure') return ACCEPTED_RANGES[isDiastolic ? 'diastolic' : 'systolic'];
  if (isDiastolic) return null;
  return type === 'bmi' ? BMI_LIMIT_RANGE : ACCEPTED_RANGES[type];
}

function findLimitError(
  type: TargetType,
  field: LimitName,
  limit: number | null,
): TargetError | null {
  if (limit === null) return null;

  const range = findLimitRange(type, field);
  if (!range) return { field, reason: 'notApplicable', message: `Expected null for type=${type}` };
  if (limit >= range.min && limit <= range.max) return null;

  const message = `Expected a value from ${range.min} to ${range.max} for type=${type}`;
  return { field, reason: 'outOfRange', message };
}

function isAscending(first: number | null, second: number | null): boolean {
  return first === null || second === null || first < second;
}

/** Also takes NaN, for text that is not a number. */
export function listTargetErrors(type: TargetType, target: IndicatorTarget): TargetError[] {
  if (LIMIT_NAMES.every((name) => target[name] === null))
    return [{ field: 'max', reason: 'missing', message: 'Expected at least one limit' }];

  const errors = LIMIT_NAMES.flatMap((name) => findLimitError(type, name, target[name]) ?? []);
  if (errors.length > 0) return errors;

  if (!isAscending(target.min, target.max))
    return [{ field: 'max', reason: 'notAboveMin', message: 'Expected a value above min' }];

  const field = 'diastolicMax';
  if (!isAscending(target.diastolicMin, target.diastolicMax))
    return [{ field, reason: 'notAboveMin', message: 'Expected a value above diastolicMin' }];
  if (!isAscending(target.diastolicMax, target.max))
    return [{ field, reason: 'notBelowSystolic', message: 'Expected a value below max' }];

  return [];
}

const targetParamsSchema = profileParamsSchema.extend({ type: targetTypeSchema });

export const indicatorTargetRoutes = {
  saveIndicatorTarget: defineRoute({
    method: 'PUT',
    path: '/v1/profiles/:profileId/indicators/:type/target',
    summary: 'Replace the target range of one indicator type; the chart response returns it',
    access: 'profile',
    recordKind: 'indicators',
    params: targetParamsSchema,
    body: indicatorTargetSchema,
  }),
  deleteIndicatorTarget: defineRoute({
    method: 'DELETE',
    path: '/v1/profiles/:profileId/indicators/:type/target',
    summary: 'Delete the target range of one indicator type, if it has one',
    access: 'profile',
    recordKind: 'indicators',
    params: targetParamsSchema,
  }),
};
