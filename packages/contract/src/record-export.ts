import { z } from 'zod';
import { languageSchema, profileParamsSchema } from './fields.ts';
import { defineRoute } from './route.ts';

const csvQuerySchema = z.object({
  language: languageSchema
    .default('en')
    .describe('Sets the labels, the delimiter and the decimal separator of the CSV file.'),
});

export const recordExportRoutes = {
  exportRecordArchive: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/record-archive',
    summary: "Download all of the profile's records and files (application/zip)",
    access: 'profile',
    recordKind: 'export',
    params: profileParamsSchema,
    query: csvQuerySchema,
  }),
  exportFhirBundle: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/fhir-export',
    summary: "Download the profile's record as a FHIR R4 Bundle (application/fhir+json)",
    access: 'profile',
    recordKind: 'export',
    params: profileParamsSchema,
  }),
  exportIndicatorCsv: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/indicator-export',
    summary: "Download the profile's indicator entries (text/csv)",
    access: 'profile',
    recordKind: 'export',
    params: profileParamsSchema,
    query: csvQuerySchema,
  }),
};
