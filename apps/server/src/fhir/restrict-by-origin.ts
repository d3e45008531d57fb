import { z } from 'zod';
import type { Database } from '../database/database.ts';
import {
  createConfidentialityCheck,
  type RecordOrigin,
} from '../profiles/record-origin-repository.ts';
import type { BundleEntry, BundleIndex } from './bundle-index.ts';
import { referenceSchema, shortTextSchema } from './element-schemas.ts';
import { listEncounterCodes, listPractitionerCodes } from './referenced-codes.ts';

// Bounds the lookups per entry, because many entries can refer to the same large Encounter.
const MAX_ELEMENT_ITEM_COUNT = 20;

/** Reads an element as a list, whatever its cardinality in the resource type. Malformed is empty. */
function createElementSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  const convertToList = (element: unknown): unknown[] =>
    [element ?? []].flat().slice(0, MAX_ELEMENT_ITEM_COUNT);

  return z.preprocess(convertToList, z.array(itemSchema)).catch([]);
}

const referencesSchema = createElementSchema(referenceSchema);

const originElementsSchema = z.object({
  author: referencesSchema,
  asserter: referencesSchema,
  performer: referencesSchema,
  recorder: referencesSchema,
  requester: referencesSchema,
  basedOn: referencesSchema,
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
  const actors = [author, asserter, performer, recorder, requester].flat();
  const encounters = [...encounter, ...context, ...context.flatMap((item) => item.encounter)];

  return [
    ...listDoctorOrigins(index, entry, actors),
    ...encounters.flatMap((reference) => listEncounterOrigins(index, entry, reference)),
  ];
}

/** The doctors and visits that `entry` names, itself or through an order in the bundle. */
function listOrigins(index: BundleIndex, entry: BundleEntry): RecordOrigin[] {
  const elements = originElementsSchema.parse(entry.resource);
  const orders = elements.basedOn.flatMap(
    ({ reference }) => index.findOtherResource(entry, reference, originElementsSchema) ?? [],
  );

  return [elements, ...orders].flatMap((source) => listElementOrigins(index, entry, source));
}

/** Marks each entry that comes from a confidential unit or a `selfOnly` visit, like the label `R`. */
export async function restrictByOrigin(database: Database, index: BundleIndex): Promise<void> {
  const entries = index.entries.map((entry) => ({ entry, origins: listOrigins(index, entry) }));
  const allOrigins = entries.flatMap(({ origins }) => origins);
  const isConfidential = await createConfidentialityCheck(database, allOrigins);

  for (const { entry, origins } of entries) {
    if (origins.some(isConfidential)) index.markSelfOnly(entry);
  }
}
