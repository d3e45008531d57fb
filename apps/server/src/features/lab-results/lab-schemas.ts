import { createTextSchema } from '@portal/contract/fields';
import { z } from 'zod';
import { attachmentElementSchema, richTextSchema } from '../../fhir/attachments.ts';
import type { BundleEntry, BundleIndex } from '../../fhir/bundle-index.ts';
import {
  conceptSchema,
  createListSchema,
  dateTimeSchema,
  longTextSchema,
  namedConceptSchema,
  namedReferenceSchema,
  quantitySchema,
  rangeSchema,
  referenceSchema,
  resourceHeaderSchema,
  shortTextSchema,
} from '../../fhir/element-schemas.ts';

// The elements of DiagnosticReport and Observation that the import reads.

const MAX_FHIR_STRING_LENGTH = 1024 * 1024;

export const labHeaderSchema = resourceHeaderSchema.extend({
  category: createListSchema(conceptSchema),
  result: createListSchema(referenceSchema),
  hasMember: createListSchema(referenceSchema),
});
export type LabEntry = BundleEntry<z.output<typeof labHeaderSchema>>;
export type LabIndex = BundleIndex<z.output<typeof labHeaderSchema>>;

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
  code: namedConceptSchema,
  effectiveDateTime: dateTimeSchema,
  effectiveInstant: dateTimeSchema,
  effectivePeriod: z.object({ start: dateTimeSchema, end: dateTimeSchema }).optional(),
  encounter: referenceSchema.optional(),
  // An Observation has one specimen, and a DiagnosticReport a list.
  specimen: z
    .union([
      referenceSchema.transform((reference) => [reference]),
      createListSchema(referenceSchema),
    ])
    .default([]),
  performer: createListSchema(namedReferenceSchema),
});
export type PublishedResource = z.output<typeof publishedResourceSchema>;

export const diagnosticReportSchema = publishedResourceSchema.extend({
  text: z.object({ status: shortTextSchema, div: z.string().optional() }).optional(),
  conclusion: richTextSchema,
  conclusionCode: createListSchema(conceptSchema),
  presentedForm: createListSchema(attachmentElementSchema),
  media: createListSchema(z.object({ link: referenceSchema.optional() })),
});
export type DiagnosticReport = z.output<typeof diagnosticReportSchema>;

const referenceRangeSchema = rangeSchema.extend({
  type: conceptSchema.optional(),
  appliesTo: createListSchema(conceptSchema),
  age: rangeSchema.optional(),
  text: longTextSchema,
});
export type ReferenceRange = z.output<typeof referenceRangeSchema>;

// Most extensions are not shown, so one must not refuse a bundle while it is within FHIR's limit.
const extensionTextSchema = createTextSchema(MAX_FHIR_STRING_LENGTH).optional();

const extensibleSchema = z.object({
  extension: createListSchema(
    z.object({
      valueString: extensionTextSchema,
      valueMarkdown: extensionTextSchema,
      valueAttachment: attachmentElementSchema.optional(),
    }),
  ),
});

const unsupportedValueSchema = z.never('This value type is not supported').optional();

const componentSchema = extensibleSchema.extend({
  code: namedConceptSchema,
  valueQuantity: quantitySchema.optional(),
  valueInteger: z.int().optional(),
  valueString: richTextSchema,
  _valueString: extensibleSchema.optional(),
  valueCodeableConcept: conceptSchema.extend(extensibleSchema.shape).optional(),
  valueBoolean: z.boolean().optional(),
  valueRange: rangeSchema.optional(),
  valueRatio: z.object({ numerator: quantitySchema, denominator: quantitySchema }).optional(),
  valueDateTime: shortTextSchema,
  valueTime: shortTextSchema,
  // STU3 and R5 have this element. In R4 an extension holds it.
  valueAttachment: attachmentElementSchema.optional(),
  valuePeriod: unsupportedValueSchema,
  valueSampledData: unsupportedValueSchema,
  dataAbsentReason: conceptSchema.optional(),
  interpretation: createListSchema(conceptSchema),
  referenceRange: createListSchema(referenceRangeSchema),
  note: createListSchema(z.object({ text: richTextSchema })),
});
export type Component = z.output<typeof componentSchema>;

export const observationSchema = publishedResourceSchema.extend({
  ...componentSchema.shape,
  hasMember: createListSchema(referenceSchema),
  derivedFrom: createListSchema(referenceSchema),
  component: createListSchema(componentSchema),
});
export type Observation = z.output<typeof observationSchema>;
