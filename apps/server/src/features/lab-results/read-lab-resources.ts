import { deriveUuid } from '../../text/derive-uuid.ts';
import type { BundleEntry, BundleIndex } from './bundle-index.ts';
import {
  convertCommonElements,
  convertObservation,
  findEffectiveTime,
  type ReportContent,
  type ValueContent,
} from './convert-resource.ts';
import {
  diagnosticReportSchema,
  observationSchema,
  resourceVersionSchema,
  type PublishedResource,
} from './fhir-schemas.ts';
import type { PatientEntryGroup } from './resolve-patients.ts';
import { createVersion, type ResourceVersion } from './resource-versions.ts';
import { isRetraction } from './select-lab-entries.ts';

/** A DiagnosticReport or an Observation, as the rows that replace its stored ones. */
export interface LabResource {
  id: string;
  patientId: string;
  resourceType: string;
  version: ResourceVersion;
  /** Null for a retraction, and for an Observation that a report of the bundle lists. */
  report: ReportContent | null;
  /** The Observations that `report` lists, or that a retraction hides. */
  observationIds: string[];
  values: ValueContent[];
}

interface ReadContext {
  index: BundleIndex;
  patientId: string;
}

const MISSING_TIME_MESSAGE = 'Expected effectiveDateTime, effectivePeriod or issued';

function deriveResourceId({ index, patientId }: ReadContext, entry: BundleEntry): string {
  if (!entry.sourceKey)
    index.addError(entry.rowNumber, 'id', 'Expected an id, an identifier or a fullUrl');

  return deriveUuid(`${patientId}/${entry.sourceKey ?? ''}`);
}

function createEmptyResource(
  context: ReadContext,
  entry: BundleEntry,
  version: ResourceVersion,
): LabResource {
  return {
    id: deriveResourceId(context, entry),
    patientId: context.patientId,
    resourceType: entry.resource.resourceType,
    version,
    report: null,
    observationIds: [],
    values: [],
  };
}

// Each function below returns no resource for an invalid entry, and adds its errors to the index.

function readRetraction(context: ReadContext, entry: BundleEntry): LabResource[] {
  const fhirVersion = context.index.parseResource(entry, resourceVersionSchema);
  return fhirVersion ? [createEmptyResource(context, entry, createVersion(fhirVersion, null))] : [];
}

/** The result is also a report that lists itself. `parentReport` supplies the missing times. */
function readObservation(
  context: ReadContext,
  entry: BundleEntry,
  parentReport?: PublishedResource,
): LabResource[] {
  if (isRetraction(entry)) return readRetraction(context, entry);

  const observation = context.index.parseResource(entry, observationSchema);
  if (!observation) return [];

  const issued = observation.issued ?? parentReport?.issued;
  const effectiveTime =
    findEffectiveTime(observation) ?? (parentReport && findEffectiveTime(parentReport)) ?? issued;
  if (!effectiveTime) {
    context.index.addError(entry.rowNumber, 'effectiveDateTime', MISSING_TIME_MESSAGE);
    return [];
  }

  const values = convertObservation(observation, effectiveTime);
  const resource = createEmptyResource(
    context,
    entry,
    createVersion({ ...observation, issued }, values),
  );
  if (values.length === 0) return [resource];

  const report = { ...convertCommonElements(observation, effectiveTime), conclusion: null };
  return [{ ...resource, report, observationIds: [resource.id], values }];
}

function readReport(
  context: ReadContext,
  entry: BundleEntry,
  observationEntries: BundleEntry[],
): LabResource[] {
  const fhirReport = context.index.parseResource(entry, diagnosticReportSchema);
  if (!fhirReport) return [];

  const observations = observationEntries
    .flatMap((observationEntry) => readObservation(context, observationEntry, fhirReport))
    .map((observation) => ({ ...observation, report: null, observationIds: [] }));

  const [firstValue] = observations.flatMap(({ values }) => values);
  const effectiveTime =
    findEffectiveTime(fhirReport) ?? firstValue?.effectiveText ?? fhirReport.issued;
  if (!effectiveTime) {
    context.index.addError(entry.rowNumber, 'effectiveDateTime', MISSING_TIME_MESSAGE);
    return [];
  }

  const content = {
    report: {
      ...convertCommonElements(fhirReport, effectiveTime),
      conclusion: fhirReport.conclusion ?? null,
    },
    observationIds: observations.map(({ id }) => id),
  };
  const resource = createEmptyResource(context, entry, createVersion(fhirReport, content));
  return [{ ...resource, ...content }, ...observations];
}

function readRetractedGroup(
  context: ReadContext,
  root: BundleEntry,
  observationEntries: BundleEntry[],
): LabResource[] {
  const listedEntries = observationEntries.filter((entry) => entry !== root);
  const observationIds = listedEntries.map((entry) => deriveResourceId(context, entry));

  return [
    ...readRetraction(context, root).map((retraction) => ({ ...retraction, observationIds })),
    ...listedEntries.filter(isRetraction).flatMap((entry) => readRetraction(context, entry)),
  ];
}

function readGroup(
  index: BundleIndex,
  { root, observations, patientId }: PatientEntryGroup,
): LabResource[] {
  const context = { index, patientId };

  if (isRetraction(root)) return readRetractedGroup(context, root, observations);
  if (root.resource.resourceType === 'DiagnosticReport')
    return readReport(context, root, observations);
  return observations.flatMap((entry) => readObservation(context, entry));
}

/** Returns each resource once, although several groups can list the same Observation. */
export function readLabResources(index: BundleIndex, groups: PatientEntryGroup[]): LabResource[] {
  const resources = groups.flatMap((group) => readGroup(index, group));
  return [...new Map(resources.map((resource) => [resource.id, resource])).values()];
}
