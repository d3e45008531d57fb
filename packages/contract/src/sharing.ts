import { z } from 'zod';
import { appointmentParamsSchema } from './appointments.ts';
import { documentSchema } from './documents.ts';
import { createTextSchema, idSchema, instantSchema } from './fields.ts';
import { summaryOptionsSchema, summaryPeriodSchema } from './health-summary.ts';
import { indicatorTypeSchema } from './indicator-rules.ts';
import { labReportSchema, labValueSchema } from './lab-results.ts';
import { defineRoute } from './route.ts';
import { callRoomParamsSchema } from './video-calls.ts';

export const MAX_SHARED_DOCUMENT_COUNT = 20;
export const MAX_SHARED_LAB_REPORT_COUNT = 10;

/** The statistics of a shared indicator cover this many days, today included. */
export const SHARED_PERIOD_DAYS = 90;

const sharingSelectionSchema = z.object({
  indicatorTypes: z.array(indicatorTypeSchema).max(indicatorTypeSchema.options.length),
  documentIds: z.array(idSchema).max(MAX_SHARED_DOCUMENT_COUNT),
  labReportIds: z.array(idSchema).max(MAX_SHARED_LAB_REPORT_COUNT).default([]),
  summaryPeriod: summaryPeriodSchema
    .nullable()
    .default(null)
    .describe('Null when the health summary is not shared.'),
});
export type SharingSelection = z.infer<typeof sharingSelectionSchema>;

const statisticsSchema = z.object({ mean: z.number(), min: z.number(), max: z.number() });
export type SharedStatistics = z.infer<typeof statisticsSchema>;

const sharedIndicatorSchema = z.object({
  type: indicatorTypeSchema,
  count: z.int().describe('Entries in the period; days for steps.'),
  value: statisticsSchema.nullable().describe('Systolic for blood pressure. Null when count is 0.'),
  diastolic: statisticsSchema.nullable(),
  latest: z
    .object({ value: z.number(), diastolic: z.number().nullable(), measuredAt: instantSchema })
    .nullable()
    .describe('It can be older than the period.'),
});
export type SharedIndicator = z.infer<typeof sharedIndicatorSchema>;

const sharedDocumentSchema = documentSchema
  .pick({ id: true, title: true, category: true, source: true, date: true, facility: true })
  .extend({
    url: z.string().describe('Valid for a minute, and only while the document is shared.'),
  });
export type SharedDocument = z.infer<typeof sharedDocumentSchema>;

// The fields are listed, so that nothing from a report that is not shared can reach the doctor.
const sharedLabValueSchema = labValueSchema.pick({
  id: true,
  name: true,
  status: true,
  value: true,
  valueDigits: true,
  comparator: true,
  valueText: true,
  unit: true,
  rangeLow: true,
  rangeHigh: true,
  rangeLowDigits: true,
  rangeHighDigits: true,
  isRangeLowExclusive: true,
  isRangeHighExclusive: true,
  rangeText: true,
  flag: true,
  note: true,
});
export type SharedLabValue = z.infer<typeof sharedLabValueSchema>;

export const sharedLabReportSchema = labReportSchema
  .pick({
    id: true,
    name: true,
    status: true,
    effectiveAt: true,
    conclusion: true,
    narrative: true,
    isIncomplete: true,
  })
  .extend({ values: z.array(sharedLabValueSchema), attachments: z.array(sharedDocumentSchema) });
export type SharedLabReport = z.infer<typeof sharedLabReportSchema>;

const sharedSummarySchema = z.object({
  id: idSchema,
  sharedByName: z.string().describe('The account holder whose entries and access it reflects.'),
  url: z.string().describe('Valid for a minute, and only while the summary is shared.'),
});
export type SharedSummary = z.infer<typeof sharedSummarySchema>;

const sharedItemsSchema = z.object({
  summaries: z.array(sharedSummarySchema),
  indicators: z.array(sharedIndicatorSchema),
  documents: z.array(sharedDocumentSchema),
  labReports: z.array(sharedLabReportSchema),
});
export type SharedItems = z.infer<typeof sharedItemsSchema>;

const downloadQuerySchema = z.object({ token: createTextSchema(500) });

export const sharingRoutes = {
  getSharingSelection: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/appointments/:appointmentId/sharing',
    summary: 'Read what is shared with the doctor of a video appointment',
    access: 'profile',
    recordKind: 'sharedItems',
    params: appointmentParamsSchema,
    response: sharingSelectionSchema,
  }),
  saveSharingSelection: defineRoute({
    method: 'PUT',
    path: '/v1/profiles/:profileId/appointments/:appointmentId/sharing',
    summary:
      'Replace what is shared with the doctor; a record that the profile cannot read is left out',
    access: 'profile',
    recordKind: 'sharedItems',
    params: appointmentParamsSchema,
    body: sharingSelectionSchema,
    response: sharingSelectionSchema,
  }),
  listSharedItems: defineRoute({
    method: 'GET',
    path: '/v1/call-rooms/:callRoomId/shared-items',
    summary: "Read what the patient shares; the Bearer token must be the call link's",
    access: 'callLink',
    recordKind: 'sharedItems',
    params: callRoomParamsSchema,
    response: sharedItemsSchema,
  }),
  downloadSharedDocument: defineRoute({
    method: 'GET',
    path: '/v1/call-rooms/:callRoomId/shared-documents/:documentId',
    summary: 'Download a shared document through the URL that listSharedItems returned',
    access: 'callDownloadUrl',
    recordKind: 'sharedItems',
    params: callRoomParamsSchema.extend({ documentId: idSchema }),
    query: downloadQuerySchema,
  }),
  downloadSharedSummary: defineRoute({
    method: 'GET',
    path: '/v1/call-rooms/:callRoomId/shared-summaries/:summaryId',
    summary: 'Download a shared health summary through the URL that listSharedItems returned',
    access: 'callDownloadUrl',
    recordKind: 'healthSummary',
    params: callRoomParamsSchema.extend({ summaryId: idSchema }),
    query: downloadQuerySchema.extend({ language: summaryOptionsSchema.shape.language }),
  }),
};
