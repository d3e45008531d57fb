import { z } from 'zod';
import type { Database, Transaction } from '../database/database.ts';
import {
  combineOrigins,
  createConfidentialityCheck,
  updateOrigins,
  type RecordOrigin,
  type RecordOrigins,
} from '../profiles/record-origin-repository.ts';
import type { BundleEntry, BundleIndex } from './bundle-index.ts';
import { referenceSchema, shortTextSchema } from './element-schemas.ts';
import type { ReceivedBundle } from './received-bundle.ts';
import { listEncounterCodes, listPractitionerCodes } from './referenced-codes.ts';

// Bounds the lookups per entry, because many entries can refer to the same large Encounter.
const MAX_ELEMENT_ITEM_COUNT = 20;

/** Reads an element as a list, whatever its cardinality in the resource type. It omits invalid items. */
function createElementSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .unknown()
    .optional()
    .transform((element = []) =>
      [element]
        .flat()
        .slice(0, MAX_ELEMENT_ITEM_COUNT)
        .flatMap((item) => itemSchema.safeParse(item).data ?? []),
    );
}

const referencesSchema = createElementSchema(referenceSchema);

const originElementsSchema = z.object({
  author: referencesSchema,
  asserter: referencesSchema,
  // An Immunization has the reference in `actor`.
  performer: createElementSchema(referenceSchema.extend({ actor: referencesSchema })),
  recorder: referencesSchema,
  requester: referencesSchema,
  basedOn: referencesSchema,
  derivedFrom: referencesSchema,
  encounter: referencesSchema,
  // A reference in a MedicationStatement, and a list of encounters in a DocumentReference.
  context: createElementSchema(referenceSchema.extend({ encounter: referencesSchema })),
});

const encounterSchema = z.object({
  resourceType: z.literal('Encounter'),
  id: shortTextSchema,
  identifier: createElementSchema(z.object({ value: shortTextSchema })),
  participant: createElementSchema(z.object({ individual: referencesSchema })),
});

type Reference = z.output<typeof referenceSchema>;
type OriginElements = z.output<typeof originElementsSchema>;

function listDoctorOrigins(
  index: BundleIndex,
  entry: BundleEntry,
  actors: Reference[],
): RecordOrigin[] {
  // An identifier without a reference does not say which resource type it names.
  return actors
    .map((actor) => (actor.reference ? actor : { ...actor, type: 'Practitioner' }))
    .flatMap((actor) => listPractitionerCodes(index, entry, actor))
    .map((code) => ({ kind: 'doctor', code }));
}

function listEncounterOrigins(
  index: BundleIndex,
  entry: BundleEntry,
  reference: Reference,
): RecordOrigin[] {
  const {
    id,
    identifier = [],
    participant = [],
  } = index.findOtherResource(entry, reference.reference, encounterSchema) ?? {};
  const codes = [...listEncounterCodes(reference), id, ...identifier.map(({ value }) => value)];
  const actors = participant.flatMap(({ individual }) => individual);

  return [
    ...codes.flatMap((code) => (code ? { kind: 'visit' as const, code } : [])),
    ...listDoctorOrigins(index, entry, actors),
  ];
}

function listElementOrigins(
  index: BundleIndex,
  entry: BundleEntry,
  { author, asserter, performer, recorder, requester, encounter, context }: OriginElements,
): RecordOrigin[] {
  const performers = performer.flatMap((item) => [item, ...item.actor]);
  const actors = [author, asserter, performers, recorder, requester].flat();
  const encounters = [...encounter, ...context, ...context.flatMap((item) => item.encounter)];

  return [
    ...listDoctorOrigins(index, entry, actors),
    ...encounters.flatMap((reference) => listEncounterOrigins(index, entry, reference)),
  ];
}

/** Reads the orders and attachments that `elements` refer to, when the bundle has them. */
function listSourceElements(
  index: BundleIndex,
  entry: BundleEntry,
  { basedOn, derivedFrom }: OriginElements,
): OriginElements[] {
  return [...basedOn, ...derivedFrom].flatMap(({ reference }) => {
    const prescription = index.resolveReference(entry, 'MedicationRequest', reference);
    if (prescription) return originElementsSchema.parse(prescription.resource);

    return index.findOtherResource(entry, reference, originElementsSchema) ?? [];
  });
}

/** The doctors and visits that `entry`, its contained resources or their sources name. */
function listOrigins(index: BundleIndex, entry: BundleEntry): RecordOrigin[] {
  return [entry.resource, ...entry.contained]
    .map((resource) => originElementsSchema.parse(resource))
    .flatMap((elements) => [elements, ...listSourceElements(index, entry, elements)])
    .flatMap((elements) => listElementOrigins(index, entry, elements));
}

/**
 * Marks each entry that comes from a confidential unit or a `selfOnly` visit, unless the request has
 * `selfOnly=false`. An allergy is exempt, because a caregiver needs it in an emergency.
 */
export async function restrictByOrigin(
  database: Database,
  { restrictions }: ReceivedBundle,
  index: BundleIndex,
): Promise<void> {
  if (restrictions.selfOnly === false) return;

  const entries = index.entries
    .filter(({ resource }) => resource.resourceType !== 'AllergyIntolerance')
    .map((entry) => ({ entry, origins: listOrigins(index, entry) }));
  const allOrigins = entries.flatMap(({ origins }) => origins);
  const isConfidential = await createConfidentialityCheck(database, allOrigins);

  for (const { entry, origins } of entries) {
    if (origins.some(isConfidential)) index.markSelfOnly(entry);
    else index.originsByEntry.set(entry, origins);
  }
}

/**
 * Stores the origins of `resources`, so that one that becomes confidential later restricts them too.
 * Call it after their versions are saved.
 */
export async function saveOrigins(
  transaction: Transaction,
  { restrictions, origins: bundleOrigins }: ReceivedBundle,
  resources: RecordOrigins[],
): Promise<void> {
  const records = resources.map(({ id, origins }) => ({
    id,
    origins: combineOrigins(bundleOrigins, origins),
  }));
  await updateOrigins(transaction, 'resourceOrigins', records, restrictions.selfOnly);
}
