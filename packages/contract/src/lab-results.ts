import { z } from 'zod';
import { documentSchema } from './documents.ts';
import { idSchema, instantSchema, profileParamsSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';

export const MAX_TREND_VALUE_COUNT = 200;

/** Each value is a status code of both DiagnosticReport and Observation in FHIR R4. */
const labStatusSchema = z.enum([
  'registered',
  'preliminary',
  'final',
  'amended',
  'cancelled',
  'unknown',
]);
export type LabStatus = z.infer<typeof labStatusSchema>;

const labFlagSchema = z.enum([
  'normal',
  'low',
  'high',
  'abnormal',
  'criticalLow',
  'criticalHigh',
  'critical',
]);
export type LabFlag = z.infer<typeof labFlagSchema>;

export const CRITICAL_FLAGS: LabFlag[] = ['criticalLow', 'criticalHigh', 'critical'];

export function isCriticalFlag(
  flag: LabFlag | null,
): flag is Extract<LabFlag, `critical${string}`> {
  return flag !== null && CRITICAL_FLAGS.includes(flag);
}

export const reportCategorySchema = z.enum([
  'laboratory',
  'pathology',
  'genetics',
  'imaging',
  'other',
]);
export type ReportCategory = z.infer<typeof reportCategorySchema>;

export const comparatorSchema = z.enum(['<', '<=', '>=', '>']);

// The defaults complete a response that the app cached before those fields existed.

const digitsSchema = z
  .string()
  .nullable()
  .default(null)
  .describe('The number as the laboratory wrote it, such as "1.020", when that is known.');

export const labValueSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: labStatusSchema,
  effectiveAt: instantSchema,
  hasTime: z.boolean().describe('False when the laboratory gave only the date of `effectiveAt`.'),
  value: z.number().nullable(),
  valueDigits: digitsSchema,
  comparator: comparatorSchema.nullable().describe('Set when `value` is a limit, as in "< 5".'),
  valueText: z.string().nullable().describe('A result that is not a number.'),
  unit: z.string().nullable(),
  rangeLow: z.number().nullable(),
  rangeHigh: z.number().nullable(),
  rangeLowDigits: digitsSchema,
  rangeHighDigits: digitsSchema,
  isRangeLowExclusive: z
    .boolean()
    .default(false)
    .describe('True when `rangeLow` itself is low, as in ">59".'),
  isRangeHighExclusive: z.boolean().default(false),
  rangeText: z.string().nullable().describe('The conditions of the limits, or the whole range.'),
  otherRanges: z
    .array(z.string())
    .default([])
    .describe('Ranges that decide no flag, such as a treatment target.'),
  flag: labFlagSchema.nullable(),
  note: z.string().nullable(),
  hasAttachment: z
    .boolean()
    .default(false)
    .describe("True when a file in the report's `attachments` belongs to it."),
});
export type LabValue = z.infer<typeof labValueSchema>;

const previousResultSchema = labValueSchema
  .pick({ valueDigits: true, comparator: true, effectiveAt: true })
  .extend({ value: z.number() });
export type PreviousResult = z.infer<typeof previousResultSchema>;

const reportValueSchema = labValueSchema.extend({
  previous: previousResultSchema
    .nullable()
    .default(null)
    .describe('The latest earlier number of the same test and unit, from another report.'),
});
export type ReportValue = z.infer<typeof reportValueSchema>;

const labReportSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  status: labStatusSchema,
  effectiveAt: instantSchema,
  category: reportCategorySchema.default('laboratory'),
  valueCount: z.int(),
  flaggedCount: z.int().describe('Values with a flag other than `normal`.'),
  criticalCount: z.int().default(0),
});
export type LabReportSummary = z.infer<typeof labReportSummarySchema>;

export const labReportSchema = labReportSummarySchema.extend({
  hasTime: labValueSchema.shape.hasTime.default(false),
  conclusion: z.string().nullable(),
  narrative: z.string().nullable().default(null).describe('The text of the report.'),
  values: z.array(reportValueSchema),
  attachments: z.array(documentSchema).default([]),
  isIncomplete: z
    .boolean()
    .default(false)
    .describe('True when a listed result or a readable file has not arrived.'),
});
export type LabReport = z.infer<typeof labReportSchema>;

const labTrendSchema = z.object({
  name: z.string(),
  unit: z.string().nullable(),
  values: z.array(labValueSchema).describe(`The latest ${MAX_TREND_VALUE_COUNT}, latest first.`),
  otherUnits: z
    .array(z.object({ unit: z.string().nullable(), valueId: idSchema }))
    .describe('The latest value of the same test in each other unit.'),
});
export type LabTrend = z.infer<typeof labTrendSchema>;

export const labResultRoutes = {
  listLabReports: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/lab-reports',
    summary: 'List laboratory reports, latest first',
    access: 'profile',
    recordKind: 'labResults',
    params: profileParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(labReportSummarySchema),
  }),
  getLabReport: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/lab-reports/:reportId',
    summary: 'Read a laboratory report with its values',
    access: 'profile',
    recordKind: 'labResults',
    params: profileParamsSchema.extend({ reportId: idSchema }),
    response: labReportSchema,
  }),
  getLabTrend: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/lab-values/:valueId/trend',
    summary: 'List the results that have the same test and unit as a value',
    access: 'profile',
    recordKind: 'labResults',
    params: profileParamsSchema.extend({ valueId: idSchema }),
    response: labTrendSchema,
  }),
};
