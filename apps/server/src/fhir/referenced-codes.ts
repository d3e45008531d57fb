import { z } from 'zod';
import type { BundleEntry, BundleIndex } from './bundle-index.ts';
import { referenceSchema, resourceHeaderSchema } from './element-schemas.ts';

type Reference = z.output<typeof referenceSchema>;

const practitionerSchema = resourceHeaderSchema
  .pick({ id: true, identifier: true })
  .extend({ resourceType: z.literal('Practitioner') });

const practitionerRoleSchema = z.object({
  resourceType: z.literal('PractitionerRole'),
  practitioner: referenceSchema,
});

/** A Practitioner's identifiers, or else its id. Empty for another kind of actor. */
export function listPractitionerCodes(
  index: BundleIndex,
  entry: BundleEntry,
  actor: Reference & { type?: string },
): string[] {
  const role = index.findOtherResource(entry, actor.reference, practitionerRoleSchema);
  const { reference, identifier } = role?.practitioner ?? actor;

  const practitioner = index.findOtherResource(entry, reference, practitionerSchema);
  const id = practitioner?.id ?? reference?.match(/(?:^|\/)Practitioner\/([^/]+)/)?.[1];
  if (!role && !practitioner && !id && actor.type !== 'Practitioner') return [];

  const codes = [identifier, ...(practitioner?.identifier ?? [])].flatMap(
    (item) => item?.value ?? [],
  );
  return codes.length === 0 && id ? [id] : codes;
}

/** The identifier and the id in a reference to an Encounter. Either can be the `code` of a visit. */
export function listEncounterCodes({ identifier, reference }: Reference): string[] {
  const id = reference?.match(/(?:^|\/)Encounter\/([^/]+)/)?.[1];
  return [identifier?.value, id].flatMap((code) => code ?? []);
}
