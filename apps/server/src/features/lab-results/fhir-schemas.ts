import { calendarDateSchema, createTextSchema, instantSchema } from '@portal/contract/fields';
import { comparatorSchema, fhirResourceSchema } from '@portal/contract/lab-results';
import { z } from 'zod';
import { DATE_RANGE_MESSAGE, isInImportDateRange } from '../../imports/import-date-range.ts';

// These schemas cover the elements of FHIR R4 that the import reads. Other elements are dropped.

export const UCUM_SYSTEM = 'http://unitsofmeasure.org';
export const LOINC_SYSTEM = 'http://loinc.org';

const MAX_LIST_LENGTH = 1000;

function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(itemSchema).max(MAX_LIST_LENGTH).default([]);
}

function createOptionalTextSchema(maxLength: number): z.ZodOptional<z.ZodType<string | undefined>> {
  return createTextSchema(maxLength)
    .transform((text) => text.normalize().replaceAll('\u00A0', ' ') || undefined)
    .optional();
}

const shortTextSchema = createOptionalTextSchema(500);
const longTextSchema = createOptionalTextSchema(20_000);

const dateTimeSchema = z
  .union([instantSchema, calendarDateSchema], {
    error: 'Expected YYYY-MM-DD, or YYYY-MM-DDThh:mm:ss with a UTC offset',
  })
  .refine(isInImportDateRange, DATE_RANGE_MESSAGE)
  .optional();

const conceptSchema = z.object({
  coding: createListSchema(
    z.object({ system: shortTextSchema, code: shortTextSchema, display: shortTextSchema }),
  ),
  text: shortTextSchema,
});
export type Concept = z.output<typeof conceptSchema>;

export function getConceptText(concept: Concept | undefined): string | undefined {
  return (
    concept?.text ??
    concept?.coding.find(({ display }) => display)?.display ??
    concept?.coding.find(({ code }) => code)?.code
  );
}

export function listConceptCodes(...concepts: (Concept | undefined)[]): string[] {
  return concepts.flatMap((concept) => concept?.coding ?? []).flatMap(({ code }) => code ?? []);
}

const testConceptSchema = conceptSchema.refine(getConceptText, 'Expected text or a coding');

const identifierSchema = z.object({
  type: conceptSchema.optional(),
  system: shortTextSchema,
  value: shortTextSchema,
});
export type Identifier = z.output<typeof identifierSchema>;

const referenceSchema = z.object({
  reference: shortTextSchema,
  identifier: identifierSchema.optional(),
});

const quantitySchema = z.object({
  value: z.number().optional(),
  comparator: comparatorSchema.optional(),
  unit: shortTextSchema,
  system: shortTextSchema,
  code: shortTextSchema,
});
export type Quantity = z.output<typeof quantitySchema>;

const rangeSchema = z.object({ low: quantitySchema.optional(), high: quantitySchema.optional() });
export type Range = z.output<typeof rangeSchema>;

const referenceRangeSchema = rangeSchema.extend({
  type: conceptSchema.optional(),
  appliesTo: createListSchema(conceptSchema),
  age: rangeSchema.optional(),
  text: longTextSchema,
});
export type ReferenceRange = z.output<typeof referenceRangeSchema>;

/** The elements that identify, classify and link a Patient, DiagnosticReport or Observation. */
export const resourceHeaderSchema = z.object({
  id: shortTextSchema,
  identifier: createListSchema(identifierSchema),
  status: shortTextSchema,
  category: createListSchema(conceptSchema),
  subject: referenceSchema.optional(),
  result: createListSchema(referenceSchema),
  hasMember: createListSchema(referenceSchema),
  contained: createListSchema(fhirResourceSchema),
});
export type ResourceHeader = z.output<typeof resourceHeaderSchema>;

export const resourceVersionSchema = z.object({
  status: z.enum([
    'registered',
    'partial',
    'preliminary',
    'final',
    'amended',
    'corrected',
    'appended',
    'cancelled',
    'entered-in-error',
    'unknown',
  ]),
  issued: dateTimeSchema,
  meta: z.object({ lastUpdated: dateTimeSchema }).optional(),
});
export type FhirVersion = z.output<typeof resourceVersionSchema>;

const publishedResourceSchema = resourceVersionSchema.extend({
  status: resourceVersionSchema.shape.status.exclude(['entered-in-error']),
  code: testConceptSchema,
  effectiveDateTime: dateTimeSchema,
  effectiveInstant: dateTimeSchema,
  effectivePeriod: z.object({ start: dateTimeSchema, end: dateTimeSchema }).optional(),
});
export type PublishedResource = z.output<typeof publishedResourceSchema>;

export const diagnosticReportSchema = publishedResourceSchema.extend({
  conclusion: longTextSchema,
});

const unsupportedValueSchema = z.never('This value type is not supported').optional();

const componentSchema = z.object({
  code: testConceptSchema,
  valueQuantity: quantitySchema.optional(),
  valueInteger: z.int().optional(),
  valueString: longTextSchema,
  valueCodeableConcept: conceptSchema.optional(),
  valueBoolean: z.boolean().optional(),
  valueRange: rangeSchema.optional(),
  valueRatio: z.object({ numerator: quantitySchema, denominator: quantitySchema }).optional(),
  valueDateTime: shortTextSchema,
  valueTime: shortTextSchema,
  valuePeriod: unsupportedValueSchema,
  valueSampledData: unsupportedValueSchema,
  dataAbsentReason: conceptSchema.optional(),
  interpretation: createListSchema(conceptSchema),
  referenceRange: createListSchema(referenceRangeSchema),
});
export type Component = z.output<typeof componentSchema>;

export const observationSchema = publishedResourceSchema.extend({
  ...componentSchema.shape,
  note: createListSchema(z.object({ text: longTextSchema })),
  hasMember: createListSchema(referenceSchema),
  component: createListSchema(componentSchema),
});
export type Observation = z.output<typeof observationSchema>;
