import { z } from 'zod';
import { patientContactSchema } from './appointments.ts';
import {
  calendarDateSchema,
  codeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  profileParamsSchema,
} from './fields.ts';
import {
  homeCareCatalogueRoutes,
  lineItemSchema,
  MAX_TEST_COUNT,
  pricedItemSchema,
  serviceTypeSchema,
  testCodesSchema,
} from './home-care-catalogue.ts';
import { homeCareStatusSchema } from './home-care-status.ts';
import { currencySchema, minorUnitsSchema } from './money.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { paymentSchema, profileRequestParamsSchema, requestParamsSchema } from './payments.ts';
import { defineRoute } from './route.ts';

export const MAX_ADDRESS_LENGTH = 500;
export const MAX_NOTES_LENGTH = 1000;

export const homeCareTypeSchema = z.enum([
  'labPackage',
  'customPackage',
  'formUpload',
  ...serviceTypeSchema.options,
]);
export type HomeCareType = z.infer<typeof homeCareTypeSchema>;

export const timeWindowSchema = z.enum(['morning', 'afternoon', 'evening']);
export type TimeWindow = z.infer<typeof timeWindowSchema>;

export const homeVisitDetailsSchema = z.object({
  address: createRequiredTextSchema(MAX_ADDRESS_LENGTH),
  preferredDate: calendarDateSchema,
  timeWindow: timeWindowSchema,
  notes: createTextSchema(MAX_NOTES_LENGTH).optional(),
});
export type HomeVisitDetails = z.infer<typeof homeVisitDetailsSchema>;

export const homeVisitScheduleSchema = homeVisitDetailsSchema.pick({
  preferredDate: true,
  timeWindow: true,
});
export type HomeVisitSchedule = z.infer<typeof homeVisitScheduleSchema>;

const requestFieldsSchema = homeVisitDetailsSchema.extend({ id: idSchema });

const newRequestSchema = z.discriminatedUnion('type', [
  requestFieldsSchema.extend({ type: z.literal('labPackage'), packageCode: codeSchema }),
  requestFieldsSchema.extend({ type: z.literal('customPackage'), testCodes: testCodesSchema }),
  requestFieldsSchema.extend({ type: z.literal('formUpload'), formDocumentId: idSchema }),
  requestFieldsSchema.extend({ type: serviceTypeSchema, serviceCode: codeSchema }),
]);
export type NewHomeCareRequest = z.output<typeof newRequestSchema>;

export const homeCareSummarySchema = z.object({
  id: idSchema,
  type: homeCareTypeSchema,
  status: homeCareStatusSchema,
  itemNames: z.array(z.string()),
  preferredDate: calendarDateSchema,
  timeWindow: timeWindowSchema,
  createdAt: instantSchema,
});
export type HomeCareSummary = z.infer<typeof homeCareSummarySchema>;

const homeCareRequestSchema = homeCareSummarySchema.omit({ itemNames: true }).extend({
  profileId: idSchema,
  address: z.string(),
  notes: z.string(),
  formDocumentId: idSchema.nullable(),
  items: z.array(lineItemSchema),
  price: minorUnitsSchema
    .nullable()
    .describe("In minor units. Null until a doctor's form is quoted."),
  currency: z.string().nullable(),
  payment: paymentSchema.nullable().describe('The latest payment.'),
  payments: z.array(paymentSchema).default([]).describe('Every payment, oldest first.'),
  history: z.array(
    z.object({ status: homeCareStatusSchema, note: z.string(), occurredAt: instantSchema }),
  ),
});
export type HomeCareRequest = z.infer<typeof homeCareRequestSchema>;

const patientRequestSchema = homeCareRequestSchema.extend({
  paymentBlocker: z
    .enum(['unavailable', 'datePassed'])
    .optional()
    .describe('Why a request that awaits payment cannot be paid in the app now.'),
});
export type PatientHomeCareRequest = z.infer<typeof patientRequestSchema>;

const formDefaultsSchema = z.object({
  address: z.string().describe("The address of the profile's latest request, or empty."),
  minDate: calendarDateSchema,
  maxDate: calendarDateSchema,
});
export type HomeCareFormDefaults = z.infer<typeof formDefaultsSchema>;

const quoteSchema = z.object({
  currency: currencySchema,
  items: z
    .array(pricedItemSchema.partial({ code: true }))
    .min(1)
    .max(MAX_TEST_COUNT),
});
export type HomeCareQuote = z.output<typeof quoteSchema>;

const statusChangeSchema = z.object({
  status: homeCareStatusSchema,
  note: createTextSchema(500)
    .optional()
    .describe('Shown to the patient, such as the arrival time or the reason for a cancellation.'),
});
export type HomeCareStatusChange = z.output<typeof statusChangeSchema>;

export const homeCareRoutes = {
  ...homeCareCatalogueRoutes,
  getHomeCareFormDefaults: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/home-care-form-defaults',
    summary: 'Read the last address and the range of preferred dates for a new request',
    access: 'profile',
    recordKind: 'homeCare',
    params: profileParamsSchema,
    response: formDefaultsSchema,
  }),
  createHomeCareRequest: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/home-care-requests',
    summary: 'Create a request at catalogue prices; repeating the call returns the same request',
    access: 'profile',
    recordKind: 'homeCare',
    params: profileParamsSchema,
    body: newRequestSchema,
    response: homeCareRequestSchema,
  }),
  listHomeCareRequests: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/home-care-requests',
    summary: 'List home care requests, latest first',
    access: 'profile',
    recordKind: 'homeCare',
    params: profileParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(homeCareSummarySchema),
  }),
  getHomeCareRequest: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/home-care-requests/:requestId',
    summary: 'Read a home care request with its items, payments and status history',
    access: 'profile',
    recordKind: 'homeCare',
    params: profileRequestParamsSchema,
    response: patientRequestSchema,
  }),
  rescheduleHomeCareRequest: defineRoute({
    method: 'PUT',
    path: '/v1/profiles/:profileId/home-care-requests/:requestId/schedule',
    summary: 'Change the preferred date and time window of a request that awaits payment',
    access: 'profile',
    recordKind: 'homeCare',
    params: profileRequestParamsSchema,
    body: homeVisitScheduleSchema,
    response: patientRequestSchema,
  }),
  cancelHomeCareRequest: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/home-care-requests/:requestId/cancellation',
    summary: 'Cancel a request that is not confirmed yet, and refund its payment',
    access: 'profile',
    recordKind: 'homeCare',
    params: profileRequestParamsSchema,
    response: homeCareRequestSchema,
  }),
  getHomeCareRequestAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/home-care-requests/:requestId',
    summary: 'Read a home care request with its patient',
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'homeCare',
    params: requestParamsSchema,
    response: homeCareRequestSchema.extend({ patient: patientContactSchema }),
  }),
  downloadHomeCareForm: defineRoute({
    method: 'GET',
    path: '/v1/back-office/home-care-requests/:requestId/form',
    summary: "Download the image of a request's doctor's form",
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'homeCare',
    params: requestParamsSchema,
  }),
  quoteHomeCareRequest: defineRoute({
    method: 'POST',
    path: '/v1/back-office/home-care-requests/:requestId/quote',
    summary: "Price a doctor's form, which moves its request to awaitingPayment",
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'homeCare',
    params: requestParamsSchema,
    body: quoteSchema,
    response: homeCareRequestSchema,
  }),
  changeHomeCareStatus: defineRoute({
    method: 'POST',
    path: '/v1/back-office/home-care-requests/:requestId/status',
    summary: 'Set a request to confirmed, onTheWay, completed or cancelled',
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'homeCare',
    params: requestParamsSchema,
    body: statusChangeSchema,
    response: homeCareRequestSchema,
  }),
};
