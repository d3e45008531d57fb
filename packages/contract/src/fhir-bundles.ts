import { z } from 'zod';
import { appointmentClashesSchema } from './appointment-imports.ts';
import { dryRunReportSchema, importQuerySchema } from './dry-run.ts';
import { errorResponseSchema } from './errors.ts';
import { createTextSchema } from './fields.ts';
import { MAX_IMPORT_BYTES } from './import-route.ts';
import { restrictionQueryFields } from './record-restrictions.ts';
import { defineRoute } from './route.ts';

const MAX_BUNDLE_ENTRY_COUNT = 20_000;

export const fhirResourceSchema = z.looseObject({
  resourceType: z.string().regex(/^[A-Z][A-Za-z]{1,63}$/, 'Expected a FHIR resource type'),
});
export type FhirResource = z.infer<typeof fhirResourceSchema>;

export const securityMetaSchema = z.object({
  security: z.array(z.object({ code: createTextSchema(500).optional() })).optional(),
});

const fhirBundleSchema = z.object({
  resourceType: z.literal('Bundle'),
  meta: securityMetaSchema.optional(),
  entry: z
    .array(
      z.object({
        fullUrl: createTextSchema(2000).optional(),
        resource: fhirResourceSchema.optional(),
      }),
    )
    .max(MAX_BUNDLE_ENTRY_COUNT)
    .default([]),
});
export type FhirBundle = z.output<typeof fhirBundleSchema>;

const outcomeCountsSchema = z.object({
  imported: z.int().describe('New or changed.'),
  retracted: z.int().describe('Entered in error, refuted, not given, only proposed, or withheld.'),
  unchanged: z.int(),
  outdated: z.int().describe('Ignored, because a later version is stored.'),
});
export type OutcomeCounts = z.infer<typeof outcomeCountsSchema>;

const bundleImportResultSchema = z.object({
  reports: outcomeCountsSchema,
  observations: outcomeCountsSchema,
  appointments: z
    .object({ created: z.int(), changed: z.int(), unchanged: z.int() })
    .optional()
    .describe('Omitted for a bundle without an Appointment.'),
  clashes: appointmentClashesSchema,
  documents: outcomeCountsSchema
    .optional()
    .describe('Omitted for a bundle without a DocumentReference.'),
  clinicalItems: outcomeCountsSchema
    .optional()
    .describe('Medicines, allergies, conditions and vaccines. Omitted for a bundle without one.'),
  skipped: z.record(z.string(), z.int()).describe('Entry count by resource type.'),
  warnings: errorResponseSchema.shape.errors.describe(
    'Results, files and outdated Appointments that the import leaves out.',
  ),
  dryRun: dryRunReportSchema.optional(),
});
export type BundleImportResult = z.infer<typeof bundleImportResultSchema>;

export const fhirBundleRoutes = {
  importFhirBundle: defineRoute({
    method: 'POST',
    path: '/v1/back-office/fhir-bundles',
    summary: 'Publish, amend or retract the records in a FHIR R4 Bundle',
    access: 'backOffice',
    recordKind: 'hospitalRecords',
    query: importQuerySchema.extend(restrictionQueryFields),
    body: fhirBundleSchema,
    maxBodyBytes: MAX_IMPORT_BYTES,
    response: bundleImportResultSchema,
  }),
};
