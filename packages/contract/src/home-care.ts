import { z } from 'zod';
import { patientContactSchema } from './appointments.ts';
import {
  calendarDateSchema,
  codeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  phoneSchema,
  profileParamsSchema,
} from './fields.ts';
import { homeCareAreaRoutes, homeCareAreaSchema } from './home-care-areas.ts';
import {
  homeCareCatalogueRoutes,
  lineItemSchema,
  MAX_TEST_COUNT,
  preparationSchema,
  pricedItemSchema,
  serviceTypeSchema,
  testCodesSchema,
} from './home-care-catalogue.ts';
import { arrivalSchema, clockIntervalSchema, plannedArrivalSchema } from './home-care-schedule.ts';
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
  contactPhone: phoneSchema.optional().describe("Without it, staff call the account's number."),
});

export const homeVisitScheduleSchema = homeVisitDetailsSchema.pick({
  preferredDate: true,
  timeWindow: true,
});
export type HomeVisitSchedule = z.infer<typeof homeVisitScheduleSchema>;

const requestFieldsSchema = homeVisitDetailsSchema.extend({ id: idSchema });

const newRequestSchema = z.discriminatedUnion('type', [
  requestFieldsSchema.extend({ type: z.literal('labPackage'), packageCode: codeSchema }),
  requestFieldsSchema.extend({
    type: z.literal('customPackage'),
    testCodes: testCodesSchema,
    followUpId: idSchema.optional().describe('A planned follow-up that has exactly these tests.'),
  }),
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
  arrival: arrivalSchema.nullable().default(null).describe('Null until staff have set it.'),
  createdAt: instantSchema,
});
export type HomeCareSummary = z.infer<typeof homeCareSummarySchema>;

const homeCareRequestSchema = homeCareSummarySchema.omit({ itemNames: true }).extend({
  profileId: idSchema,
  address: z.string(),
  notes: z.string(),
  contactPhone: z.string().nullable().default(null),
  formDocumentId: idSchema.nullable(),
  followUpId: idSchema.nullable().default(null),
  items: z.array(lineItemSchema),
  preparation: z
    .string()
    .describe('One instruction a line, from the current catalogue and from the quote.'),
  quotedPreparation: z.string().default(''),
  isTotalCorrected: z.boolean().default(false),
  price: minorUnitsSchema
    .nullable()
    .describe("In minor units. Null until a doctor's form is quoted."),
  currency: z.string().nullable(),
  payment: paymentSchema.nullable().describe('The latest payment for the current total.'),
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

const savedAddressSchema = z.object({ id: idSchema, address: z.string() });
export type SavedAddress = z.infer<typeof savedAddressSchema>;

const formDefaultsSchema = z.object({
  address: z.string().describe("The profile's latest saved address, or empty."),
  contactPhone: z.string().describe('The number that was given with `address`, or empty.'),
  savedAddresses: z
    .array(savedAddressSchema)
    .describe("The latest addresses of the account's active profiles."),
  areas: z.array(homeCareAreaSchema).describe('Empty when every address is accepted.'),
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
  preparation: preparationSchema.optional(),
});
export type HomeCareQuote = z.output<typeof quoteSchema>;

const staffNoteSchema = createTextSchema(500)
  .optional()
  .describe('Shown to the patient, such as the reason for a cancellation.');

const statusChangeSchema = z.object({
  status: homeCareStatusSchema,
  note: staffNoteSchema,
  arrival: plannedArrivalSchema.optional().describe('Only with status=confirmed.'),
});
export type HomeCareStatusChange = z.output<typeof statusChangeSchema>;

const arrivalChangeSchema = plannedArrivalSchema.extend({ note: staffNoteSchema });
export type ArrivalChange = z.output<typeof arrivalChangeSchema>;

export const homeCareRoutes = {
  ...homeCareAreaRoutes,
  ...homeCareCatalogueRoutes,
  getHomeCareFormDefaults: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/home-care-form-defaults',
    summary: 'Read the saved addresses, the areas and the range of dates for a new request',
    access: 'profile',
    recordKind: 'homeCare',
    params: profileParamsSchema,
    response: formDefaultsSchema,
  }),
  deleteSavedAddress: defineRoute({
    method: 'DELETE',
    path: '/v1/profiles/:profileId/saved-addresses/:addressId',
    summary: "Stop offering an address for any of the account's profiles",
    access: 'profile',
    recordKind: 'homeCare',
    params: profileParamsSchema.extend({ addressId: idSchema }),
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
    summary: 'Change the preferred date and time window of a request that is not confirmed yet',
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
    response: homeCareRequestSchema.extend({
      patient: patientContactSchema,
      preferredHours: clockIntervalSchema,
    }),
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
  correctHomeCareQuote: defineRoute({
    method: 'PUT',
    path: '/v1/back-office/home-care-requests/:requestId/quote',
    summary: 'Replace a quote that has not been paid',
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'homeCare',
    params: requestParamsSchema,
    body: quoteSchema,
    response: homeCareRequestSchema,
  }),
  moveHomeVisit: defineRoute({
    method: 'PUT',
    path: '/v1/back-office/home-care-requests/:requestId/arrival',
    summary: 'Change the date and arrival interval of a confirmed request',
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'homeCare',
    params: requestParamsSchema,
    body: arrivalChangeSchema,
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
