import { fhirResourceSchema, securityMetaSchema } from '@portal/contract/fhir-bundles';
import { calendarDateSchema, createTextSchema, instantSchema } from '@portal/contract/fields';
import { comparatorSchema } from '@portal/contract/lab-results';
import { z } from 'zod';
import { DATE_RANGE_MESSAGE, isInImportDateRange } from '../imports/import-date-range.ts';
import { decimalSchema } from './decimals.ts';

// These schemas cover the data types of FHIR R4 that the imports read. Other elements are dropped.

export const UCUM_SYSTEM = 'http://unitsofmeasure.org';
export const LOINC_SYSTEM = 'http://loinc.org';

export const MAX_LONG_TEXT_LENGTH = 20_000;
const MAX_LIST_LENGTH = 1000;

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(itemSchema).max(MAX_LIST_LENGTH).default([]);
}

function createOptionalTextSchema(
  maxLength: number,
): z.ZodOptional<z.ZodType<string | undefined, string>> {
  return createTextSchema(maxLength)
    .transform((text) => text.normalize().replaceAll('\u00A0', ' ') || undefined)
    .optional();
}

export const shortTextSchema = createOptionalTextSchema(500);
export const longTextSchema = createOptionalTextSchema(MAX_LONG_TEXT_LENGTH);

export const dateTimeSchema = z
  .union([instantSchema, calendarDateSchema], {
    error: 'Expected YYYY-MM-DD, or YYYY-MM-DDThh:mm:ss with a UTC offset',
  })
  .refine(isInImportDateRange, DATE_RANGE_MESSAGE)
  .optional();

export const conceptSchema = z.object({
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

export const namedConceptSchema = conceptSchema.refine(getConceptText, 'Expected text or a coding');

const identifierSchema = z.object({
  type: conceptSchema.optional(),
  system: shortTextSchema,
  value: shortTextSchema,
});
export type Identifier = z.output<typeof identifierSchema>;

export const referenceSchema = z.object({
  reference: shortTextSchema,
  identifier: identifierSchema.optional(),
});

export const namedReferenceSchema = referenceSchema.extend({ display: shortTextSchema });

export const quantitySchema = z.object({
  /** The digits as sent. */
  value: decimalSchema.optional(),
  comparator: comparatorSchema.optional(),
  unit: shortTextSchema,
  system: shortTextSchema,
  code: shortTextSchema,
});
export type Quantity = z.output<typeof quantitySchema>;

export const rangeSchema = z.object({
  low: quantitySchema.optional(),
  high: quantitySchema.optional(),
});
export type Range = z.output<typeof rangeSchema>;

/** The elements that identify a resource and decide whether its patient may see it. */
export const resourceHeaderSchema = z.object({
  id: shortTextSchema,
  meta: securityMetaSchema.optional(),
  identifier: createListSchema(identifierSchema),
  status: shortTextSchema,
  subject: referenceSchema.optional(),
  contained: createListSchema(fhirResourceSchema),
});
export type ResourceHeader = z.output<typeof resourceHeaderSchema>;
