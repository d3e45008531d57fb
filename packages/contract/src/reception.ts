import { z } from 'zod';
import { profileSchema, relativeDetailsSchema } from './family.ts';
import { calendarDateSchema, createTextSchema, idSchema, instantSchema } from './fields.ts';
import { identityTypeSchema } from './identity.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';
import { MAX_SEARCH_LENGTH } from './search-text.ts';

export const MIN_PERSON_SEARCH_LENGTH = 2;

// It is a body, so that an identity number stays out of proxy logs.
const personSearchSchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_SEARCH_LENGTH).min(MIN_PERSON_SEARCH_LENGTH),
});
export type PersonSearch = z.output<typeof personSearchSchema>;

const patientSummarySchema = z.object({
  id: idSchema,
  patientNumber: z.string(),
  name: z.string(),
  birthDate: calendarDateSchema,
  identityNumber: z.string().nullable(),
  email: z.string().nullable(),
});
export type PatientSummary = z.infer<typeof patientSummarySchema>;

const accountSummarySchema = z.object({
  id: idSchema,
  holderName: z.string().nullable().describe('Null until the user has saved personal details.'),
  phone: z.string().nullable().describe('Null after the number has been released.'),
  email: z.string(),
  createdAt: instantSchema,
  relativeNames: z.array(z.string()),
});
export type AccountSummary = z.infer<typeof accountSummarySchema>;

const patientReferenceSchema = patientSummarySchema.pick({
  id: true,
  patientNumber: true,
  name: true,
  identityNumber: true,
});

const managedProfileSchema = profileSchema
  .pick({ id: true, relation: true, name: true, birthDate: true, consentStatus: true })
  .extend({
    identityType: identityTypeSchema,
    identityNumber: z.string(),
    account: accountSummarySchema.pick({ id: true, holderName: true, phone: true }),
    linkedPatient: patientReferenceSchema.nullable(),
    matchingPatients: z
      .array(patientReferenceSchema)
      .describe(
        "The patients that have the profile's birth date, and its identity number or none.",
      ),
  });
export type ManagedProfile = z.infer<typeof managedProfileSchema>;

const accountParamsSchema = z.object({ userId: idSchema });

export const receptionRoutes = {
  searchPatients: defineRoute({
    method: 'POST',
    path: '/v1/back-office/patients/search',
    summary: 'Find patients by parts of the name, or by patient number, identity number or email',
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'personalDetails',
    isRead: true,
    body: personSearchSchema,
    response: createPageSchema(patientSummarySchema),
  }),
  getPatientAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/patients/:patientId',
    summary: "Read a patient, with every account's profile of the same identity number",
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'personalDetails',
    params: z.object({ patientId: idSchema }),
    response: patientSummarySchema.extend({ profiles: z.array(managedProfileSchema) }),
  }),
  searchAccounts: defineRoute({
    method: 'POST',
    path: '/v1/back-office/accounts/search',
    summary: "Find accounts by phone or email, or by a profile's name or identity number",
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'personalDetails',
    isRead: true,
    body: personSearchSchema,
    response: createPageSchema(accountSummarySchema),
  }),
  getAccountAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/accounts/:userId',
    summary: 'Read an account with its profiles',
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'personalDetails',
    params: accountParamsSchema,
    response: accountSummarySchema.extend({ profiles: z.array(managedProfileSchema) }),
  }),
  deleteAccountAsBackOffice: defineRoute({
    method: 'DELETE',
    path: '/v1/back-office/accounts/:userId',
    summary: "Delete an account at its holder's request, as the app does",
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'personalDetails',
    params: accountParamsSchema,
  }),
  recordConsent: defineRoute({
    method: 'POST',
    path: '/v1/back-office/accounts/:userId/consents',
    summary:
      'Record the consent that an adult relative gave in person; adds the relative if needed',
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'personalDetails',
    params: accountParamsSchema,
    body: relativeDetailsSchema,
    response: profileSchema,
  }),
};
