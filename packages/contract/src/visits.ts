import { z } from 'zod';
import { doctorReferenceSchema, namedReferenceSchema } from './directory.ts';
import { documentSchema } from './documents.ts';
import {
  calendarDateSchema,
  clockTimeSchema,
  codeSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  profileParamsSchema,
} from './fields.ts';
import { MAX_TEST_COUNT, namedTestSchema } from './home-care-catalogue.ts';
import { homeCareStatusSchema } from './home-care-status.ts';
import { defineImportRoute } from './import-route.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { restrictionFields } from './record-restrictions.ts';
import { defineRoute } from './route.ts';
import { appointmentKindSchema } from './slots.ts';

const followUpStatusSchema = z.enum(['planned', 'done', 'missed']);

const followUpRequestSchema = z.object({
  id: idSchema.nullable().describe('Null when another account ordered it.'),
  status: homeCareStatusSchema,
  visitDate: calendarDateSchema,
  orderedByName: z.string(),
});

export const followUpSchema = z.object({
  id: idSchema,
  visitId: idSchema,
  dueDate: calendarDateSchema,
  description: z.string(),
  status: followUpStatusSchema,
  isOverdue: z.boolean().describe('True when it is planned and dueDate is before today.'),
  // The defaults complete a response that the app cached before these fields existed.
  tests: z.array(namedTestSchema).default([]),
  canOrderTests: z
    .boolean()
    .default(false)
    .describe('True when it is planned, has no `request`, and all its tests are offered at home.'),
  appointment: z
    .object({ id: idSchema, kind: appointmentKindSchema, startsAt: instantSchema })
    .nullable()
    .default(null)
    .describe("The patient's upcoming appointment with `doctor` around `dueDate`."),
  request: followUpRequestSchema
    .nullable()
    .default(null)
    .describe(
      'The home care request for it, of any account, unless it was cancelled or another account abandoned it unpaid.',
    ),
  doctor: doctorReferenceSchema.extend({ videoEnabled: z.boolean() }),
});
export type FollowUp = z.infer<typeof followUpSchema>;

/** An appointment does not take the place of tests that can still be ordered. */
export function isFollowUpArranged({
  request,
  appointment,
  canOrderTests,
}: Pick<FollowUp, 'request' | 'appointment' | 'canOrderTests'>): boolean {
  return request !== null || (appointment !== null && !canOrderTests);
}

const visitDocumentSchema = documentSchema.pick({
  id: true,
  category: true,
  date: true,
  title: true,
  note: true,
  rxNames: true,
});

const visitSchema = z.object({
  id: idSchema,
  visitedAt: instantSchema,
  summary: z
    .string()
    .describe('The diagnoses, as the hospital wrote them. Empty until it has published them.'),
  doctor: doctorReferenceSchema,
  unit: namedReferenceSchema,
  hospital: namedReferenceSchema,
  documents: z.array(visitDocumentSchema),
  followUps: z.array(followUpSchema),
});
export type Visit = z.infer<typeof visitSchema>;

const retractionSchema = z.object({ code: codeSchema });
export type Retraction = z.output<typeof retractionSchema>;

const visitImportSchema = z.object({
  code: codeSchema,
  patientNumber: codeSchema,
  doctorCode: codeSchema,
  date: calendarDateSchema,
  time: clockTimeSchema,
  summary: createRequiredTextSchema(4000),
  unitCode: codeSchema
    .optional()
    .describe("The default is the doctor's current unit, or the visit's confidential one."),
  appointmentId: idSchema.optional().describe('The appointment that the patient attended.'),
  ...restrictionFields,
});
export type VisitImport = z.output<typeof visitImportSchema>;

export const followUpImportSchema = z.object({
  code: codeSchema,
  visitCode: codeSchema,
  dueDate: calendarDateSchema,
  description: createRequiredTextSchema(1000),
  status: followUpStatusSchema.default('planned'),
  testCodes: z
    .array(codeSchema)
    .max(MAX_TEST_COUNT)
    .optional()
    .describe('Codes of lab-tests, which the patient can then order at home.'),
});
export type FollowUpImport = z.output<typeof followUpImportSchema>;

export const visitRoutes = {
  listVisits: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/visits',
    summary: 'List hospital visits, latest first; empty while the profile is not linked',
    access: 'profile',
    recordKind: 'visits',
    params: profileParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(visitSchema),
  }),
  getVisit: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/visits/:visitId',
    summary: 'Read a visit with its documents and follow-ups',
    access: 'profile',
    recordKind: 'visits',
    params: profileParamsSchema.extend({ visitId: idSchema }),
    response: visitSchema,
  }),
  listPlannedFollowUps: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/follow-ups',
    summary: 'List planned follow-ups, earliest due date first',
    access: 'profile',
    recordKind: 'visits',
    params: profileParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(followUpSchema),
  }),
  importVisits: defineImportRoute({
    collection: 'visits',
    recordKind: 'hospitalRecords',
    summary: 'Create or update visits by code',
    itemSchema: visitImportSchema,
    keyFields: ['code'],
  }),
  retractVisits: defineImportRoute({
    collection: 'visit-retractions',
    recordKind: 'hospitalRecords',
    summary: 'Delete visits with their follow-ups',
    itemSchema: retractionSchema,
    keyFields: ['code'],
  }),
  importFollowUps: defineImportRoute({
    collection: 'follow-ups',
    recordKind: 'hospitalRecords',
    summary: 'Create or update follow-ups by code',
    itemSchema: followUpImportSchema,
    keyFields: ['code'],
  }),
  retractFollowUps: defineImportRoute({
    collection: 'follow-up-retractions',
    recordKind: 'hospitalRecords',
    summary: 'Delete follow-ups',
    itemSchema: retractionSchema,
    keyFields: ['code'],
  }),
};
