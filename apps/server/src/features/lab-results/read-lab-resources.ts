import type { ResourceIdLookup } from '../../fhir/resolve-resource-ids.ts';
import type { ResourceGroup } from '../../fhir/resource-restrictions.ts';
import { isRetractedOrWithheld, type ResourceVersion } from '../../fhir/resource-versions.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { combineOrigins, type RecordOrigins } from '../../profiles/record-origin-repository.ts';
import {
  convertObservation,
  convertObservationToReport,
  convertReport,
} from './convert-resource.ts';
import type { AbsentObservation, EntryGroup } from './group-lab-entries.ts';
import {
  createLabVersion,
  EMPTY_CONTENT,
  type LabContent,
  type LabResource,
} from './lab-resource.ts';
import {
  diagnosticReportSchema,
  observationSchema,
  resourceVersionSchema,
  type FhirVersion,
  type LabEntry,
  type LabIndex,
  type PublishedResource,
} from './lab-schemas.ts';
import { readObservationAttachments, readReportAttachments } from './read-lab-attachments.ts';
import { getReportCategory } from './report-categories.ts';
import { resolveLabIds } from './resolve-lab-ids.ts';
import { readResultTimes, selectResultTime, type ResultTimes } from './result-times.ts';
import { findKnownResources, type KnownResource } from './stored-resource-repository.ts';

interface ReadContext {
  index: LabIndex;
  patientId: string;
  lookUpId: ResourceIdLookup;
  knownResources: Map<string, KnownResource>;
}

interface ParentReport {
  version: FhirVersion;
  times: ResultTimes;
}

const MISSING_TIME_MESSAGE =
  'Expected effective[x], issued, or a dated Specimen or Encounter in the bundle';

function getResourceId(
  { patientId, lookUpId }: ReadContext,
  { sourceKey = '' }: LabEntry | AbsentObservation,
): string {
  return lookUpId({ patientId, sourceKey });
}

function createResource(
  context: ReadContext,
  entry: LabEntry,
  version: ResourceVersion,
  content: LabContent,
): LabResource {
  const { index, patientId } = context;
  const sourceKey = index.requireSourceKey(entry);

  const {
    rowNumber,
    resource: { resourceType },
  } = entry;
  return {
    id: getResourceId(context, entry),
    patientId,
    resourceType,
    rowNumber,
    sourceKey,
    version,
    ...content,
  };
}

function readTimes(
  context: ReadContext,
  entry: LabEntry,
  resource: PublishedResource,
): ResultTimes {
  const stored = context.knownResources.get(getResourceId(context, entry))?.effectiveText;
  return { ...readResultTimes(context.index, entry, resource), stored };
}

/** Reports each member of `group` that is neither in the bundle nor stored. */
function reportMissingMembers(
  context: ReadContext,
  { members }: EntryGroup,
  severity: 'error' | 'warning',
): void {
  const { index, knownResources } = context;

  for (const member of members) {
    if ('resource' in member || knownResources.get(getResourceId(context, member))?.isStored)
      continue;

    const message = `The bundle has no Observation with reference=${member.sourceKey}, and none is stored`;
    if (severity === 'error') index.addError(member.rowNumber, member.field, message);
    else index.addWarning(member.rowNumber, member.field, message);
  }
}

// Each function below returns no resource for an invalid entry, and adds its errors to the index.

/** Reads an entry that is retracted or withheld. */
function readHiddenResource(
  context: ReadContext,
  entry: LabEntry,
  parent?: ParentReport,
): LabResource[] {
  const fhirVersion = context.index.parseResource(entry, resourceVersionSchema);
  if (!fhirVersion) return [];

  const version = {
    ...createLabVersion(fhirVersion, EMPTY_CONTENT, parent?.version),
    withheldBy: entry.isWithheld ? getResourceId(context, entry) : null,
  };
  return [createResource(context, entry, version, EMPTY_CONTENT)];
}

function readHiddenGroup(
  context: ReadContext,
  { root, members, observations }: EntryGroup,
): LabResource[] {
  const observationIds = members
    .filter((member) => member !== root)
    .map((member) => getResourceId(context, member));
  const hiddenMembers = observations.filter(
    (entry) => entry !== root && isRetractedOrWithheld(entry),
  );

  return [
    ...readHiddenResource(context, root).map((resource) => ({ ...resource, observationIds })),
    ...hiddenMembers.flatMap((entry) => readHiddenResource(context, entry)),
  ];
}

/** Without `parent`, the result is also a report that lists itself. */
function readObservation(
  context: ReadContext,
  entry: LabEntry,
  parent?: ParentReport,
): LabResource[] {
  if (isRetractedOrWithheld(entry)) return readHiddenResource(context, entry, parent);

  const { index } = context;
  const resource = index.parseResource(entry, observationSchema);
  if (!resource) return [];

  const effectiveTime = selectResultTime(readTimes(context, entry, resource), parent?.times);
  if (!effectiveTime) {
    index.addError(entry.rowNumber, 'effectiveDateTime', MISSING_TIME_MESSAGE);
    return [];
  }

  const resourceId = getResourceId(context, entry);
  const attachments = readObservationAttachments({ index, entry, resourceId, resource });
  const values = convertObservation(resource, effectiveTime, attachments);
  const content = { ...EMPTY_CONTENT, values, files: attachments.files };
  const version = createLabVersion(resource, content, parent?.version);
  const { isStored, isListed } = context.knownResources.get(resourceId) ?? {};
  const observation = {
    ...createResource(context, entry, version, content),
    isAwaited: isListed && !isStored,
  };

  const isEmptyPanel = values.length === 0 && attachments.files.length === 0;
  if (parent || isEmptyPanel) return [observation];

  const report = convertObservationToReport(resource, effectiveTime);
  return [{ ...observation, report, observationIds: [resourceId] }];
}

/** An Observation whose report was retracted, or omits it, does not become a report of its own. */
function readStandaloneObservation(context: ReadContext, entry: LabEntry): LabResource[] {
  const resources = readObservation(context, entry);
  const { hasValues, isListed } = context.knownResources.get(getResourceId(context, entry)) ?? {};
  if (!hasValues || isListed || isRetractedOrWithheld(entry)) return resources;

  const message = 'Not shown until a report lists it again: its report was retracted or omits it';
  context.index.addWarning(entry.rowNumber, 'id', message);
  return resources.map((resource) => ({
    ...resource,
    report: EMPTY_CONTENT.report,
    observationIds: [],
  }));
}

function readReport(context: ReadContext, group: EntryGroup): LabResource[] {
  const { index, knownResources } = context;
  const { root: entry } = group;
  const resource = index.parseResource(entry, diagnosticReportSchema);
  if (!resource) return [];

  const times = readTimes(context, entry, resource);
  const observations = group.observations.flatMap((observationEntry) =>
    readObservation(context, observationEntry, { version: resource, times }),
  );

  const [firstValue] = observations.flatMap(({ values }) => values);
  const effectiveTime =
    times.effective ?? times.stored ?? firstValue?.effectiveText ?? selectResultTime(times);
  if (!effectiveTime) {
    index.addError(entry.rowNumber, 'effectiveDateTime', MISSING_TIME_MESSAGE);
    return [];
  }

  const resourceId = getResourceId(context, entry);
  const attachments = readReportAttachments({ index, entry, resourceId, resource });
  const report = convertReport(resource, getReportCategory(entry), effectiveTime, attachments);
  const observationIds = group.members.map((member) => getResourceId(context, member));
  const content = { report, observationIds, values: [], files: attachments.files };

  // A report that has only missing results would announce an empty page.
  const hasContent =
    Boolean(report.conclusion ?? report.codedConclusion ?? report.narrative) ||
    attachments.files.length > 0 ||
    group.observations.length > 0 ||
    observationIds.some((id) => knownResources.get(id)?.isStored);
  reportMissingMembers(context, group, hasContent ? 'warning' : 'error');

  const version = createLabVersion(resource, content);
  return [createResource(context, entry, version, content), ...observations];
}

function readGroup(context: ReadContext, group: EntryGroup): LabResource[] {
  if (isRetractedOrWithheld(group.root)) return readHiddenGroup(context, group);
  if (group.root.resource.resourceType === 'DiagnosticReport') return readReport(context, group);

  reportMissingMembers(context, group, 'error');
  // A retracted panel that is sent again brings its members back.
  const isReinstated = context.knownResources.get(getResourceId(context, group.root))?.isRetracted;
  const readEntry = isReinstated ? readObservation : readStandaloneObservation;

  return group.observations.flatMap((entry) => readEntry(context, entry));
}

/** A report passes its restrictions to its values. A panel's members are reports of their own. */
function listGroupOrigins(
  context: ReadContext,
  { root, members, observations }: EntryGroup,
): RecordOrigins[] {
  const entries = [root, ...observations];
  const origins = combineOrigins(
    entries.flatMap((entry) => context.index.originsByEntry.get(entry) ?? []),
  );
  const isPanel = root.resource.resourceType === 'Observation' && !isRetractedOrWithheld(root);

  return (isPanel ? members : [root]).map((entry) => ({
    id: getResourceId(context, entry),
    origins,
  }));
}

/** Returns each resource once, although several groups can list the same Observation. */
export async function readLabResources(
  importContext: ImportContext,
  index: LabIndex,
  groups: EntryGroup[],
): Promise<{
  resources: LabResource[];
  resourceGroups: ResourceGroup[];
  recordOrigins: RecordOrigins[];
}> {
  const keys = groups.flatMap(({ root, members, patientId }) =>
    [root, ...members].map(({ sourceKey = '' }) => ({ patientId, sourceKey })),
  );
  const lookUpId = await resolveLabIds(importContext, keys);
  const knownResources = await findKnownResources(importContext.transaction, [
    ...new Set(keys.map(lookUpId)),
  ]);

  const resourceById = new Map<string, LabResource>();
  const resourceGroups: ResourceGroup[] = [];
  const recordOrigins: RecordOrigins[] = [];
  for (const group of groups) {
    const { root, members, observations, patientId } = group;
    const context = { index, patientId, lookUpId, knownResources };

    for (const resource of readGroup(context, group)) resourceById.set(resource.id, resource);
    resourceGroups.push({
      rootId: getResourceId(context, root),
      memberIds: members.map((member) => getResourceId(context, member)),
      hasSelfOnlyLabel: [root, ...observations].some((entry) => index.isSelfOnly(entry)),
    });
    recordOrigins.push(...listGroupOrigins(context, group));
  }
  return { resources: [...resourceById.values()], resourceGroups, recordOrigins };
}
