import { z } from 'zod';
import { decimalSchema } from '../../../fhir/decimals.ts';
import {
  conceptSchema,
  createListSchema,
  dateTimeSchema,
  longTextSchema,
  namedReferenceSchema,
  quantitySchema,
  rangeSchema,
  referenceSchema,
  resourceHeaderSchema,
  shortTextSchema,
} from '../../../fhir/element-schemas.ts';

// The elements of the five resource types that the import reads.

/** AllergyIntolerance and Immunization call their subject `patient`. */
export const clinicalHeaderSchema = resourceHeaderSchema
  .extend({ patient: referenceSchema.optional() })
  .transform(({ patient, ...header }) => ({ ...header, subject: header.subject ?? patient }));

// A partial date is valid, but does not order versions.
const recordedTimeSchema = dateTimeSchema.catch(undefined);

/** Each resource type has one of the four times. */
export const clinicalVersionSchema = z
  .object({
    meta: z.object({ lastUpdated: dateTimeSchema }).default({}),
    authoredOn: recordedTimeSchema,
    dateAsserted: recordedTimeSchema,
    recordedDate: recordedTimeSchema,
    recorded: recordedTimeSchema,
  })
  .transform(({ meta: { lastUpdated }, ...times }) => ({
    lastUpdated,
    issued: lastUpdated ?? Object.values(times).find(Boolean),
  }));

const partialDateTimeSchema = z
  .union(
    [
      z.iso.datetime({ offset: true }),
      z.iso.date(),
      z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/),
    ],
    {
      error: 'Expected YYYY, YYYY-MM, YYYY-MM-DD, or YYYY-MM-DDThh:mm:ss with a UTC offset',
    },
  )
  .optional();

const optionalConceptSchema = conceptSchema.optional();
const optionalQuantitySchema = quantitySchema.optional();
const optionalDecimalSchema = decimalSchema.optional();
const periodSchema = z
  .object({ start: partialDateTimeSchema, end: partialDateTimeSchema })
  .optional();
const notesSchema = createListSchema(z.object({ text: longTextSchema }));

const ratioSchema = z
  .object({ numerator: optionalQuantitySchema, denominator: optionalQuantitySchema })
  .optional();
export type Ratio = z.output<typeof ratioSchema>;

const repeatSchema = z.object({
  boundsDuration: optionalQuantitySchema,
  boundsRange: rangeSchema.optional(),
  boundsPeriod: periodSchema,
  count: optionalDecimalSchema,
  frequency: optionalDecimalSchema,
  frequencyMax: optionalDecimalSchema,
  period: optionalDecimalSchema,
  periodMax: optionalDecimalSchema,
  periodUnit: shortTextSchema,
  dayOfWeek: createListSchema(shortTextSchema),
  timeOfDay: createListSchema(shortTextSchema),
  when: createListSchema(shortTextSchema),
});
export type Repeat = z.output<typeof repeatSchema>;

const dosageSchema = z.object({
  sequence: z.number().optional(),
  text: longTextSchema,
  additionalInstruction: createListSchema(conceptSchema),
  patientInstruction: longTextSchema,
  timing: z.object({ repeat: repeatSchema.prefault({}), code: optionalConceptSchema }).prefault({}),
  asNeededBoolean: z.boolean().optional(),
  asNeededCodeableConcept: optionalConceptSchema,
  site: optionalConceptSchema,
  route: optionalConceptSchema,
  doseAndRate: createListSchema(
    z.object({
      doseQuantity: optionalQuantitySchema,
      doseRange: rangeSchema.optional(),
      rateQuantity: optionalQuantitySchema,
      rateRatio: ratioSchema,
    }),
  ),
  maxDosePerPeriod: ratioSchema,
});
export type Dosage = z.output<typeof dosageSchema>;

export const medicationSchema = resourceHeaderSchema.pick({ meta: true }).extend({
  resourceType: z.literal('Medication'),
  code: optionalConceptSchema,
  ingredient: createListSchema(
    z.object({
      itemCodeableConcept: optionalConceptSchema,
      itemReference: namedReferenceSchema.optional(),
      strength: ratioSchema,
    }),
  ),
});
export type Medication = z.output<typeof medicationSchema>;

const medicationUseSchema = z.object({
  medicationCodeableConcept: optionalConceptSchema,
  medicationReference: namedReferenceSchema.optional(),
  note: notesSchema,
});
export type MedicationUse = z.output<typeof medicationUseSchema>;

const COMMON_MEDICATION_STATUSES = [
  'active',
  'on-hold',
  'stopped',
  'completed',
  'unknown',
  'entered-in-error',
] as const;

export const medicationRequestSchema = medicationUseSchema.extend({
  status: z.enum([...COMMON_MEDICATION_STATUSES, 'draft', 'cancelled']),
  intent: shortTextSchema,
  doNotPerform: z.boolean().optional(),
  reportedBoolean: z.boolean().optional(),
  reportedReference: referenceSchema.optional(),
  statusReason: optionalConceptSchema,
  authoredOn: partialDateTimeSchema,
  dosageInstruction: createListSchema(dosageSchema),
  dispenseRequest: z.object({ validityPeriod: periodSchema }).optional(),
});
export type MedicationRequest = z.output<typeof medicationRequestSchema>;

export const medicationStatementSchema = medicationUseSchema.extend({
  status: z.enum([...COMMON_MEDICATION_STATUSES, 'intended', 'not-taken']),
  statusReason: createListSchema(conceptSchema),
  effectiveDateTime: partialDateTimeSchema,
  effectivePeriod: periodSchema,
  dosage: createListSchema(dosageSchema),
});
export type MedicationStatement = z.output<typeof medicationStatementSchema>;

const findingSchema = z.object({
  clinicalStatus: optionalConceptSchema,
  verificationStatus: optionalConceptSchema,
  code: optionalConceptSchema,
  onsetDateTime: partialDateTimeSchema,
  onsetPeriod: periodSchema,
  onsetString: shortTextSchema,
  note: notesSchema,
});
export type Finding = z.output<typeof findingSchema>;

export const allergyIntoleranceSchema = findingSchema.extend({
  criticality: shortTextSchema,
  reaction: createListSchema(
    z.object({
      substance: optionalConceptSchema,
      manifestation: createListSchema(conceptSchema),
      description: longTextSchema,
      severity: shortTextSchema,
    }),
  ),
});
export type AllergyIntolerance = z.output<typeof allergyIntoleranceSchema>;

export const conditionSchema = findingSchema.extend({
  category: createListSchema(conceptSchema),
  bodySite: createListSchema(conceptSchema),
  abatementDateTime: partialDateTimeSchema,
  abatementPeriod: periodSchema,
  abatementAge: optionalQuantitySchema,
  abatementRange: rangeSchema.optional(),
  abatementString: shortTextSchema,
});
export type Condition = z.output<typeof conditionSchema>;

export const immunizationSchema = z.object({
  status: z.enum(['completed', 'not-done', 'entered-in-error']),
  vaccineCode: optionalConceptSchema,
  occurrenceDateTime: partialDateTimeSchema,
  occurrenceString: shortTextSchema,
  isSubpotent: z.boolean().optional(),
  subpotentReason: createListSchema(conceptSchema),
  note: notesSchema,
});
export type Immunization = z.output<typeof immunizationSchema>;
