import { z } from 'zod';

const releaseAtSchema = z.iso
  .datetime({ offset: true, local: true, error: 'Expected a time such as 2027-01-15T09:00' })
  .meta({ format: 'date-time' });

const RELEASE_AT_DESCRIPTION =
  'Nothing shows or notifies before this time. Without an offset, it is in TIME_ZONE.';
const SELF_ONLY_DESCRIPTION = "Limits the record to the patient's own account.";

/** The fields of an import that limit who sees a record, and from when. */
export const restrictionFields = {
  releaseAt: releaseAtSchema.optional().describe(RELEASE_AT_DESCRIPTION),
  selfOnly: z.boolean().optional().describe(SELF_ONLY_DESCRIPTION),
};

/** `restrictionFields` as query parameters. An omitted one keeps the stored value. */
export const restrictionQueryFields = {
  releaseAt: z
    .string()
    // A query string decodes an unescaped + as a space.
    .overwrite((text) => text.replace(/(T[\d:.]+) /, '$1+'))
    .pipe(releaseAtSchema.or(z.literal('')))
    .optional()
    .describe(`${RELEASE_AT_DESCRIPTION} An empty value releases at once.`),
  selfOnly: z.stringbool().optional().describe(SELF_ONLY_DESCRIPTION),
};

export interface RequestedRestrictions {
  releaseAt?: string;
  selfOnly?: boolean;
}
