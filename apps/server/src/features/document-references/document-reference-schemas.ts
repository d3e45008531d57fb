import { MAX_PAGE_COUNT } from '@portal/contract/documents';
import { z } from 'zod';
import { attachmentElementSchema } from '../../fhir/attachments.ts';
import type { BundleEntry, BundleIndex } from '../../fhir/bundle-index.ts';
import {
  conceptSchema,
  createListSchema,
  dateTimeSchema,
  longTextSchema,
  namedReferenceSchema,
  referenceSchema,
  resourceHeaderSchema,
  shortTextSchema,
} from '../../fhir/element-schemas.ts';

// The elements of DocumentReference that the import reads.

export const documentHeaderSchema = resourceHeaderSchema.extend({
  docStatus: shortTextSchema,
  securityLabel: createListSchema(conceptSchema),
});
export type DocumentEntry = BundleEntry<z.output<typeof documentHeaderSchema>>;
export type DocumentIndex = BundleIndex<z.output<typeof documentHeaderSchema>>;

export const documentVersionSchema = z.object({
  status: z.enum(['current', 'superseded', 'entered-in-error']),
  docStatus: z.enum(['preliminary', 'final', 'amended', 'entered-in-error']).default('final'),
  date: dateTimeSchema,
  meta: z.object({ lastUpdated: dateTimeSchema }).optional(),
  relatesTo: createListSchema(z.object({ code: shortTextSchema, target: referenceSchema })),
});
export type DocumentVersion = z.output<typeof documentVersionSchema>;

export const documentReferenceSchema = documentVersionSchema.extend({
  docStatus: z.enum(['preliminary', 'final', 'amended']).default('final'),
  type: conceptSchema.optional(),
  category: createListSchema(conceptSchema),
  description: longTextSchema,
  custodian: namedReferenceSchema.optional(),
  author: createListSchema(namedReferenceSchema),
  content: z
    .array(z.object({ attachment: attachmentElementSchema.extend({ creation: dateTimeSchema }) }))
    .min(1)
    .max(MAX_PAGE_COUNT),
  context: z
    .object({
      encounter: createListSchema(referenceSchema),
      period: z.object({ start: dateTimeSchema, end: dateTimeSchema }).optional(),
    })
    .optional(),
});
export type DocumentReference = z.output<typeof documentReferenceSchema>;
