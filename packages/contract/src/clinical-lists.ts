import { z } from 'zod';
import { allergyStatementTypeSchema } from './allergy-statements.ts';
import { clinicalKindSchema, clinicalStatusSchema } from './clinical-status.ts';
import { documentSchema } from './documents.ts';
import { MAX_DRUG_NAME_LENGTH } from './drug-names.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  profileParamsSchema,
  type Language,
} from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { partialDateSchema } from './partial-dates.ts';
import { defineRoute } from './route.ts';

export const MAX_CLINICAL_TEXT_LENGTH = 2000;

const sourceSchema = documentSchema.shape.source.describe('A `facility` item is read-only.');

/** A medicine, an allergy, a condition or a vaccine. A text that does not apply is empty. */
export const clinicalItemSchema = z.object({
  id: idSchema,
  kind: clinicalKindSchema,
  name: z.string(),
  status: clinicalStatusSchema.describe(
    'An active medicine is `scheduled` before `startDate`, and `expired` after `endDate`.',
  ),
  source: sourceSchema,
  startDate: z.string().nullable().describe('YYYY, YYYY-MM or YYYY-MM-DD.'),
  endDate: z.string().nullable().describe('The last day, in the format of `startDate`.'),
  dateText: z.string().describe('A start that the hospital gave in words.'),
  dosage: z.string().describe('One line per step.'),
  turkishDosage: z.string().nullable().describe('Set when a step was sent as codes, not as text.'),
  reaction: z.string(),
  isSevere: z.boolean().describe('For an allergy with a severe reaction or a high criticality.'),
  isSubpotent: z.boolean().describe('For a vaccine dose that may not protect fully.'),
  note: z.string(),
});
export type ClinicalItem = z.infer<typeof clinicalItemSchema>;

export function getDosageText({ dosage, turkishDosage }: ClinicalItem, language: Language): string {
  return language === 'tr' ? (turkishDosage ?? dosage) : dosage;
}

export const allergyStatementSchema = z
  .object({ type: allergyStatementTypeSchema, source: sourceSchema })
  .nullable()
  .describe('Null when any allergy is recorded, or when nobody has stated that there is none.');
export type AllergyStatement = z.infer<typeof allergyStatementSchema>;

const textSchema = createTextSchema(MAX_CLINICAL_TEXT_LENGTH);

export const clinicalDetailsSchema = z.object({
  name: createRequiredTextSchema(MAX_DRUG_NAME_LENGTH),
  status: clinicalStatusSchema,
  startDate: partialDateSchema.nullable(),
  endDate: partialDateSchema.nullable(),
  dosage: textSchema,
  reaction: textSchema,
  isSevere: z.boolean(),
  note: textSchema,
});
export type ClinicalDetails = z.output<typeof clinicalDetailsSchema>;

const newItemSchema = clinicalDetailsSchema
  .partial()
  .extend({ id: idSchema, kind: clinicalKindSchema, name: clinicalDetailsSchema.shape.name });
export type NewClinicalItem = z.output<typeof newItemSchema>;

const itemParamsSchema = profileParamsSchema.extend({ clinicalItemId: idSchema });

const LIST_ROUTE = {
  method: 'GET',
  access: 'profile',
  recordKind: 'clinicalLists',
  params: profileParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(clinicalItemSchema),
} as const;

export const clinicalListRoutes = {
  listMedications: defineRoute({
    ...LIST_ROUTE,
    path: '/v1/profiles/:profileId/medications',
    summary: 'List medicines, the active ones first',
  }),
  listAllergies: defineRoute({
    ...LIST_ROUTE,
    path: '/v1/profiles/:profileId/allergies',
    summary: 'List allergies, the active and unconfirmed ones first',
    response: LIST_ROUTE.response.extend({ statement: allergyStatementSchema }),
  }),
  listConditions: defineRoute({
    ...LIST_ROUTE,
    path: '/v1/profiles/:profileId/conditions',
    summary: 'List conditions, the current ones first',
  }),
  listImmunizations: defineRoute({
    ...LIST_ROUTE,
    path: '/v1/profiles/:profileId/immunizations',
    summary: 'List the vaccines that were given, latest first',
  }),
  createClinicalItem: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/clinical-items',
    summary: 'Add a medicine, an allergy, a condition or a vaccine',
    access: 'profile',
    recordKind: 'clinicalLists',
    params: profileParamsSchema,
    body: newItemSchema,
    response: clinicalItemSchema,
  }),
  getClinicalItem: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/clinical-items/:clinicalItemId',
    summary: 'Read a medicine, an allergy, a condition or a vaccine',
    access: 'profile',
    recordKind: 'clinicalLists',
    params: itemParamsSchema,
    response: clinicalItemSchema,
  }),
  updateClinicalItem: defineRoute({
    method: 'PATCH',
    path: '/v1/profiles/:profileId/clinical-items/:clinicalItemId',
    summary: 'Change or stop an item that the user added',
    access: 'profile',
    recordKind: 'clinicalLists',
    params: itemParamsSchema,
    body: clinicalDetailsSchema.partial(),
    response: clinicalItemSchema,
  }),
  deleteClinicalItem: defineRoute({
    method: 'DELETE',
    path: '/v1/profiles/:profileId/clinical-items/:clinicalItemId',
    summary: 'Delete an item that the user added',
    access: 'profile',
    recordKind: 'clinicalLists',
    params: itemParamsSchema,
  }),
  addPrescriptionMedications: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/documents/:documentId/medications',
    summary: "Add those of a document's rxNames that are not active medicines, and return them",
    access: 'profile',
    recordKind: 'clinicalLists',
    params: profileParamsSchema.extend({ documentId: idSchema }),
    response: LIST_ROUTE.response,
  }),
};
