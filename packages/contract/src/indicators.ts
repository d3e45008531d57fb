import { z } from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  profileParamsSchema,
} from './fields.ts';
import { ACCEPTED_RANGES, indicatorTypeSchema, type Reading } from './indicator-rules.ts';
import { indicatorStatisticsSchema } from './indicator-statistics.ts';
import { indicatorTargetSchema } from './indicator-targets.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';

export const MAX_ENTRY_NOTE_LENGTH = 500;

/** Separates a health store record's id from the suffix of one of its samples in an `externalId`. */
export const SAMPLE_SUFFIX_SEPARATOR = '#';

const MAX_SAMPLE_COUNT = 5000;
const MAX_SAMPLE_BODY_BYTES = 2 * 1024 * 1024;

function createValueSchema(name: keyof typeof ACCEPTED_RANGES): z.ZodNumber {
  return z.number().min(ACCEPTED_RANGES[name].min).max(ACCEPTED_RANGES[name].max);
}

const measuredAtSchema = instantSchema
  .max(40)
  .describe('Its UTC offset decides the calendar day of the entry.');

export const mealContextSchema = z.enum(['fasting', 'beforeMeal', 'afterMeal']);
export type MealContext = z.infer<typeof mealContextSchema>;

const singleValueSchema = z
  .object({
    type: indicatorTypeSchema.exclude(['bloodPressure', 'bmi']),
    value: z.number(),
    measuredAt: measuredAtSchema,
    mealContext: mealContextSchema
      .nullish()
      .describe('Only for glucose. Omitting it keeps the stored value, and null clears it.'),
  })
  .refine(({ type, mealContext }) => type === 'glucose' || !mealContext, {
    path: ['mealContext'],
    message: 'Expected mealContext only for type=glucose',
  })
  .superRefine(({ type, value }, context) => {
    const { min, max } = ACCEPTED_RANGES[type];
    if (value >= min && value <= max) return;

    const message = `Expected a value from ${min} to ${max} for type=${type}`;
    context.addIssue({ code: 'custom', path: ['value'], message });
  });

const bloodPressureSchema = z
  .object({
    type: z.literal('bloodPressure'),
    systolic: createValueSchema('systolic'),
    diastolic: createValueSchema('diastolic'),
    measuredAt: measuredAtSchema,
  })
  .refine(({ systolic, diastolic }) => diastolic < systolic, {
    path: ['diastolic'],
    message: 'Expected diastolic to be below systolic',
  });

export type Measurement = z.output<typeof singleValueSchema | typeof bloodPressureSchema>;

export function convertToReading(measurement: Measurement): Reading {
  return measurement.type === 'bloodPressure'
    ? { type: measurement.type, value: measurement.systolic, diastolic: measurement.diastolic }
    : { type: measurement.type, value: measurement.value, diastolic: null };
}

/** Returns `storedContext` when `measurement` omits `mealContext`. */
export function resolveMealContext(
  measurement: Measurement,
  storedContext: MealContext | null = null,
): MealContext | null {
  if (measurement.type !== 'glucose') return null;
  return measurement.mealContext === undefined ? storedContext : measurement.mealContext;
}

const entryInputShape = { note: createTextSchema(MAX_ENTRY_NOTE_LENGTH).default('') };
export const entryInputSchema = z.discriminatedUnion('type', [
  singleValueSchema.safeExtend(entryInputShape),
  bloodPressureSchema.safeExtend(entryInputShape),
]);
export type EntryInput = z.output<typeof entryInputSchema>;

const newEntryShape = { ...entryInputShape, id: idSchema };
const newEntrySchema = z.discriminatedUnion('type', [
  singleValueSchema.safeExtend(newEntryShape),
  bloodPressureSchema.safeExtend(newEntryShape),
]);

const externalIdSchema = createRequiredTextSchema(200);
const healthSampleSchema = z.discriminatedUnion('type', [
  singleValueSchema.safeExtend({ externalId: externalIdSchema }),
  bloodPressureSchema.safeExtend({ externalId: externalIdSchema }),
]);
export type HealthSample = z.output<typeof healthSampleSchema>;

const supersededImportSchema = z.object({
  importId: idSchema,
  type: indicatorTypeSchema,
  startTime: instantSchema.max(40),
});
export type SupersededImport = z.output<typeof supersededImportSchema>;

const sampleBatchSchema = z.object({
  samples: z
    .array(healthSampleSchema.nullable().catch(null))
    .max(MAX_SAMPLE_COUNT)
    .default([])
    .describe('An invalid sample is skipped and counted.'),
  deletedExternalIds: z
    .array(externalIdSchema)
    .max(MAX_SAMPLE_COUNT)
    .default([])
    .describe('Applied before `samples`. `x` also deletes each `x#suffix`.'),
  importId: idSchema.optional().describe('Stored with each of `samples`, new or not.'),
  supersededImport: supersededImportSchema
    .optional()
    .describe('Deletes the samples of `type` from `startTime` on that still have its `importId`.'),
});
export type SampleBatch = z.output<typeof sampleBatchSchema>;

const sampleCountsSchema = z.object({
  insertedCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int().describe('Already stored, or edited or deleted in the app.'),
  deletedCount: z.int(),
  skippedCount: z.int().describe('Invalid samples.'),
});
export type SampleCounts = z.infer<typeof sampleCountsSchema>;

export const indicatorEntrySchema = z.object({
  id: idSchema,
  type: indicatorTypeSchema,
  value: z.number().describe('Equals `systolic` for blood pressure.'),
  systolic: z.number().nullable(),
  diastolic: z.number().nullable(),
  unit: z.string(),
  measuredAt: measuredAtSchema,
  source: z.enum(['manual', 'healthStore', 'derived']),
  note: z.string(),
  mealContext: mealContextSchema.nullable().default(null),
});
export type IndicatorEntry = z.infer<typeof indicatorEntrySchema>;

export const chartRangeSchema = z.enum(['week', 'month', 'threeMonths', 'year']);
export type ChartRange = z.infer<typeof chartRangeSchema>;

const chartPointSchema = z.object({
  date: z.string().describe('YYYY-MM-DD'),
  time: z.string().optional().describe('HH:MM. Present when the point is one entry, not a day.'),
  value: z.number().describe("The day's mean. For steps, the day's largest total."),
  min: z.number(),
  max: z.number(),
  // A nested object would take a year of blood pressure above 30 kB.
  diastolic: z.tuple([z.number(), z.number(), z.number()]).optional().describe('[value, min, max]'),
});
export type IndicatorChartPoint = z.infer<typeof chartPointSchema>;

const indicatorChartSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  points: z.array(chartPointSchema),
  // Null only in a response that version 1 of the app has cached.
  statistics: indicatorStatisticsSchema.nullable().default(null),
  target: indicatorTargetSchema.nullable().default(null),
});
export type IndicatorChart = z.infer<typeof indicatorChartSchema>;

const typeParamsSchema = profileParamsSchema.extend({ type: indicatorTypeSchema });
const entryParamsSchema = profileParamsSchema.extend({ entryId: idSchema });

export const indicatorRoutes = {
  listLatestIndicators: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/indicators',
    summary: 'List the latest entry of each indicator type that has one',
    access: 'profile',
    recordKind: 'indicators',
    params: profileParamsSchema,
    response: createPageSchema(indicatorEntrySchema),
  }),
  getIndicatorChart: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/indicators/:type/chart',
    summary:
      'Read the chart points of one indicator type, oldest first, with statistics and target',
    access: 'profile',
    recordKind: 'indicators',
    params: typeParamsSchema,
    query: z.object({ range: chartRangeSchema.default('month') }),
    response: indicatorChartSchema,
  }),
  listIndicatorEntries: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/indicators/:type/entries',
    summary: 'List the entries of one indicator type, latest first, including every typed one',
    access: 'profile',
    recordKind: 'indicators',
    params: typeParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(indicatorEntrySchema),
  }),
  createIndicatorEntry: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/indicator-entries',
    summary: 'Add an entry; repeating the request returns the stored entry and changes nothing',
    access: 'profile',
    recordKind: 'indicators',
    params: profileParamsSchema,
    body: newEntrySchema,
    response: indicatorEntrySchema,
  }),
  updateIndicatorEntry: defineRoute({
    method: 'PUT',
    path: '/v1/profiles/:profileId/indicator-entries/:entryId',
    summary: 'Edit an entry; an edited health store sample becomes a manual entry',
    access: 'profile',
    recordKind: 'indicators',
    params: entryParamsSchema,
    body: entryInputSchema,
    response: indicatorEntrySchema,
  }),
  deleteIndicatorEntry: defineRoute({
    method: 'DELETE',
    path: '/v1/profiles/:profileId/indicator-entries/:entryId',
    summary: 'Delete an entry; neither a repeated create nor a later sync restores it',
    access: 'profile',
    recordKind: 'indicators',
    params: entryParamsSchema,
  }),
  importHealthSamples: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/health-samples',
    summary: "Apply the health store's additions, edits and deletions to the self profile",
    access: 'profile',
    recordKind: 'indicators',
    params: profileParamsSchema,
    body: sampleBatchSchema,
    maxBodyBytes: MAX_SAMPLE_BODY_BYTES,
    response: sampleCountsSchema,
  }),
};
