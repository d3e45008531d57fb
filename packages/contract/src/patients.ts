import { z } from 'zod';
import { patientContactSchema } from './appointments.ts';
import { profileSchema } from './family.ts';
import {
  calendarDateSchema,
  codeLengthSchema,
  codeSchema,
  emailSchema,
  nameSchema,
  profileParamsSchema,
  verificationCodeSchema,
} from './fields.ts';
import { identityNumberSchema } from './identity.ts';
import { defineImportRoute } from './import-route.ts';
import { createPageSchema } from './pagination.ts';
import { defineRoute } from './route.ts';

const patientKeySchema = z.object({ patientNumber: codeSchema });
export type PatientKey = z.output<typeof patientKeySchema>;

const patientImportSchema = patientKeySchema.extend({
  name: nameSchema,
  birthDate: calendarDateSchema,
  identityNumber: identityNumberSchema
    .optional()
    .describe('Without it, only staff can link a profile to the patient.'),
  email: emailSchema.optional(),
});
export type PatientImport = z.output<typeof patientImportSchema>;

const patientMergeSchema = z.object({
  patientNumber: codeSchema.describe('The surviving patient.'),
  mergedPatientNumber: codeSchema.describe('The duplicate, whose number is retired.'),
});
export type PatientMerge = z.output<typeof patientMergeSchema>;

const profileMatchSchema = profileSchema
  .pick({ id: true, relation: true, consentStatus: true })
  .extend(patientContactSchema.shape);
export type ProfileMatch = z.infer<typeof profileMatchSchema>;

export const patientRoutes = {
  requestRecordsCode: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/patient-link-codes',
    summary:
      "Email a code to the patient's address; the response does not show whether one matches",
    access: 'profile',
    params: profileParamsSchema,
    response: z.object({ codeLength: codeLengthSchema }),
  }),
  confirmRecordsCode: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/patient-link',
    summary: 'Link the profile to its hospital records with the emailed code',
    access: 'profile',
    params: profileParamsSchema,
    body: z.object({ verificationCode: verificationCodeSchema }),
  }),
  importPatients: defineImportRoute({
    collection: 'patients',
    recordKind: 'hospitalRecords',
    summary: 'Create or update patients by patient number',
    itemSchema: patientImportSchema,
    keyFields: ['patientNumber'],
  }),
  retractPatients: defineImportRoute({
    collection: 'patient-retractions',
    recordKind: 'hospitalRecords',
    summary: 'Delete patients that have no published records',
    itemSchema: patientKeySchema,
    keyFields: ['patientNumber'],
  }),
  mergePatients: defineImportRoute({
    collection: 'patient-merges',
    recordKind: 'hospitalRecords',
    summary: 'Move all records of a duplicate patient to the surviving one',
    itemSchema: patientMergeSchema,
    keyFields: ['patientNumber', 'mergedPatientNumber'],
  }),
  searchProfiles: defineRoute({
    method: 'POST',
    path: '/v1/back-office/profiles/search',
    summary: 'List the profiles of all accounts that have an identity number',
    access: 'backOffice',
    recordKind: 'personalDetails',
    isRead: true,
    body: z.object({ identityNumber: identityNumberSchema }),
    response: createPageSchema(profileMatchSchema),
  }),
  linkPatient: defineRoute({
    method: 'PUT',
    path: '/v1/back-office/profiles/:profileId/patient-link',
    summary:
      'Link an active profile to a patient with the same birth date and no other identity number',
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'personalDetails',
    params: profileParamsSchema,
    body: patientKeySchema,
  }),
  unlinkPatient: defineRoute({
    method: 'DELETE',
    path: '/v1/back-office/profiles/:profileId/patient-link',
    summary: 'Unlink a profile; only staff can then link that account to the patient',
    access: 'backOffice',
    roles: ['reception'],
    recordKind: 'personalDetails',
    params: profileParamsSchema,
  }),
};
