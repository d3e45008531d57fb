import { z } from 'zod';
import { inputErrorKindSchema, inputErrorSchema } from './errors.ts';

export const MAX_LISTED_CHANGE_COUNT = 500;

/** It is strict, because an import with a misspelled `dryRun` would otherwise be applied. */
export const importQuerySchema = z.strictObject({
  dryRun: z.stringbool().optional().describe('True reports the effect and changes nothing.'),
});

const rowChangeSchema = z.object({
  row: z.int(),
  key: z.string().describe('The values of the key fields, or the type and id of a FHIR resource.'),
  outcome: z.enum(['created', 'changed', 'removed']),
  fields: z
    .array(z.string())
    .describe('The fields that differ in a changed record of a collection.'),
});
export type RowChange = z.infer<typeof rowChangeSchema>;

export const dryRunReportSchema = z.object({
  rowCounts: z.object({
    created: z.int(),
    changed: z.int(),
    removed: z.int(),
    unchanged: z.int(),
    refused: z.int().describe('The import applies no row unless this is 0.'),
    unchecked: z.int().describe('The other rows, when the check ended on too many errors.'),
  }),
  changes: z
    .array(rowChangeSchema)
    .describe(`The first ${MAX_LISTED_CHANGE_COUNT} rows of each outcome.`),
  errors: z
    .array(inputErrorSchema.extend({ kind: inputErrorKindSchema }))
    .describe('The causes of the refused rows.'),
});
export type DryRunReport = z.infer<typeof dryRunReportSchema>;
