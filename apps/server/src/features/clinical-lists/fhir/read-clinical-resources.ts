import type { z } from 'zod';
import type { BundleIndex } from '../../../fhir/bundle-index.ts';
import { conceptSchema, getConceptText, referenceSchema } from '../../../fhir/element-schemas.ts';
import type { IncomingResource } from '../../../fhir/save-resource-versions.ts';
import { hasWithholdingLabel } from '../../../fhir/security-labels.ts';
import type { ItemContent } from '../hospital-item-repository.ts';
import {
  allergyIntoleranceSchema,
  clinicalVersionSchema,
  conditionSchema,
  immunizationSchema,
  medicationRequestSchema,
  medicationSchema,
  medicationStatementSchema,
} from './clinical-schemas.ts';
import { convertAllergyIntolerance, convertCondition } from './convert-findings.ts';
import { convertImmunization } from './convert-immunization.ts';
import { convertMedicationRequest, convertMedicationStatement } from './convert-medications.ts';
import {
  NEGATED_RESOURCE,
  type ConversionContext,
  type ConvertedResource,
} from './resource-conversion.ts';

/** Returns undefined for an invalid resource. */
type ResourceReader = (context: ConversionContext) => ConvertedResource | undefined;

function createReader<Resource extends object>(
  schema: z.ZodType<Resource>,
  convertResource: (context: ConversionContext, resource: Resource) => ConvertedResource,
): ResourceReader {
  return (context) => {
    const resource = context.index.parseResource(context.entry, schema);
    return resource && convertResource(context, resource);
  };
}

const READER_BY_RESOURCE_TYPE = new Map([
  ['MedicationRequest', createReader(medicationRequestSchema, convertMedicationRequest)],
  ['MedicationStatement', createReader(medicationStatementSchema, convertMedicationStatement)],
  ['AllergyIntolerance', createReader(allergyIntoleranceSchema, convertAllergyIntolerance)],
  ['Condition', createReader(conditionSchema, convertCondition)],
  ['Immunization', createReader(immunizationSchema, convertImmunization)],
]);

export const CLINICAL_RESOURCE_TYPES = [...READER_BY_RESOURCE_TYPE.keys()];

const medicationLabelsSchema = medicationSchema.pick({ meta: true });

/** The labels of a Medication apply to each resource that takes its name from it. */
function listMedicationLabels({ index, entry }: ConversionContext): { code?: string }[] {
  const reference = referenceSchema.safeParse(entry.resource.medicationReference).data?.reference;
  return index.findOtherResource(entry, reference, medicationLabelsSchema)?.meta?.security ?? [];
}

/** The name identifies the item that a retraction removes, when a merge has left two with one key. */
function readUnlistedName({ resource }: ConversionContext['entry']): string | undefined {
  const concept = resource.code ?? resource.medicationCodeableConcept ?? resource.vaccineCode;
  return getConceptText(conceptSchema.safeParse(concept).data);
}

function readResource(
  context: ConversionContext,
  readContent: ResourceReader,
): IncomingResource<ItemContent> | undefined {
  const { index, entry } = context;
  const labels = listMedicationLabels(context);
  index.addFileLabels(entry, labels);

  const isWithheld = entry.isWithheld || hasWithholdingLabel(labels);
  const resource = isWithheld ? NEGATED_RESOURCE : readContent(context);

  // An unlisted resource without a key has no earlier version to remove.
  if (!resource || (!resource.content && !entry.sourceKey)) return undefined;

  return {
    entry: isWithheld ? { ...entry, isWithheld } : entry,
    versionElements: {
      ...index.parseResource(entry, clinicalVersionSchema),
      statusRank: resource.statusRank,
    },
    content: resource.content,
    item: {
      name: resource.content?.name ?? readUnlistedName(entry),
      isRetraction: !resource.content,
    },
  };
}

/** Adds the errors and warnings to `index`. */
export function readClinicalResources(
  index: BundleIndex,
  timeZone: string,
): IncomingResource<ItemContent>[] {
  return index.entries.flatMap((entry) => {
    const readContent = READER_BY_RESOURCE_TYPE.get(entry.resource.resourceType);
    return (readContent && readResource({ index, entry, timeZone }, readContent)) ?? [];
  });
}
