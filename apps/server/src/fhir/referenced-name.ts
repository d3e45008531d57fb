import { z } from 'zod';
import type { BundleEntry, BundleIndex } from './bundle-index.ts';
import { shortTextSchema, type namedReferenceSchema } from './element-schemas.ts';

const organizationSchema = z.object({
  resourceType: z.literal('Organization'),
  name: shortTextSchema,
});

/** Returns the first `display` of `references`, or name of an Organization that the bundle has. */
export function findReferencedName(
  index: BundleIndex,
  entry: BundleEntry,
  references: z.output<typeof namedReferenceSchema>[],
): string | undefined {
  return references
    .map(
      ({ reference, display }) =>
        display ?? index.findOtherResource(entry, reference, organizationSchema)?.name,
    )
    .find(Boolean);
}
