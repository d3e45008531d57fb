import { z } from 'zod';
import { clinicalDetailsSchema } from './clinical-lists.ts';
import { codeSchema } from './fields.ts';
import { defineImportRoute } from './import-route.ts';
import { hasOrderedDates, partialDateSchema } from './partial-dates.ts';
import { restrictionFields } from './record-restrictions.ts';

const { name, dosage, reaction, isSevere, note } = clinicalDetailsSchema.shape;

const DATE_ORDER_ISSUE = { path: ['endDate'], error: 'Expected endDate on or after startDate' };

const commonImportSchema = z.object({
  code: codeSchema,
  patientNumber: codeSchema,
  name,
  startDate: partialDateSchema.optional().describe('For a vaccine, the date it was given.'),
  note: note.default(''),
  ...restrictionFields,
});

const medicationImportSchema = commonImportSchema
  .extend({
    status: z.enum([
      'active',
      'planned',
      'onHold',
      'stopped',
      'cancelled',
      'completed',
      'expired',
      'unknown',
      'enteredInError',
    ]),
    endDate: partialDateSchema.optional().describe('The last day of the course.'),
    dosage: dosage.default('').describe('One line per step.'),
  })
  .refine(hasOrderedDates, DATE_ORDER_ISSUE);

const allergyStatusSchema = z.enum([
  'active',
  'unconfirmed',
  'inactive',
  'resolved',
  'refuted',
  'enteredInError',
]);

const allergyImportSchema = commonImportSchema.extend({
  status: allergyStatusSchema,
  reaction: reaction.default(''),
  isSevere: isSevere.default(false),
});

const conditionImportSchema = commonImportSchema
  .extend({
    status: z.enum([...allergyStatusSchema.options, 'remission', 'unknown']),
    endDate: partialDateSchema.optional().describe('An active condition is resolved after it.'),
  })
  .refine(hasOrderedDates, DATE_ORDER_ISSUE);

const immunizationImportSchema = commonImportSchema.extend({
  status: z.enum(['completed', 'notDone', 'enteredInError']),
});

export type ClinicalImport = z.output<
  | typeof medicationImportSchema
  | typeof allergyImportSchema
  | typeof conditionImportSchema
  | typeof immunizationImportSchema
>;

export const clinicalImportRoutes = {
  importMedications: defineImportRoute({
    collection: 'medications',
    recordKind: 'hospitalRecords',
    summary: 'Publish, correct or retract medicines by code',
    itemSchema: medicationImportSchema,
    keyFields: ['code'],
  }),
  importAllergies: defineImportRoute({
    collection: 'allergies',
    recordKind: 'hospitalRecords',
    summary: 'Publish, correct or retract allergies by code',
    itemSchema: allergyImportSchema,
    keyFields: ['code'],
  }),
  importConditions: defineImportRoute({
    collection: 'conditions',
    recordKind: 'hospitalRecords',
    summary: 'Publish, correct or retract conditions by code',
    itemSchema: conditionImportSchema,
    keyFields: ['code'],
  }),
  importImmunizations: defineImportRoute({
    collection: 'immunizations',
    recordKind: 'hospitalRecords',
    summary: 'Publish, correct or retract vaccines by code',
    itemSchema: immunizationImportSchema,
    keyFields: ['code'],
  }),
};
