import type { Transaction } from '../../database/database.ts';
import { findStoredVersions } from '../../fhir/resource-version-repository.ts';
import { mergeVersions, type ResourceVersion } from '../../fhir/resource-versions.ts';
import { createLabVersion, EMPTY_CONTENT, type ComparedResource } from './lab-resource.ts';
import { findStoredReports } from './stored-resource-repository.ts';

const EMPTY_VERSION = createLabVersion({ status: 'unknown' }, EMPTY_CONTENT);

/** An Observation, and the report or panel whose security label covers it. */
interface InheritedLabel {
  id: string;
  patientId: string;
  withheldBy: string;
}

/** A labelled resource covers the Observations that it lists, and those that its stored version lists. */
async function listNewLabels(
  transaction: Transaction,
  resources: ComparedResource[],
): Promise<InheritedLabel[]> {
  const labelledResources = resources.filter(
    ({ id, version, outcome }) => version.withheldBy === id && outcome !== 'outdated',
  );
  if (labelledResources.length === 0) return [];

  const storedReports = await findStoredReports(
    transaction,
    labelledResources.map(({ id }) => id),
  );
  return labelledResources.flatMap(({ id: withheldBy, patientId, observationIds }) => {
    const storedIds = storedReports.get(withheldBy)?.observationIds ?? [];
    return [...observationIds, ...storedIds]
      .filter((id) => id !== withheldBy)
      .map((id) => ({ id, patientId, withheldBy }));
  });
}

/** Returns the labels of earlier imports that `resources` do not remove. */
async function listRemainingLabels(
  transaction: Transaction,
  resources: ComparedResource[],
): Promise<InheritedLabel[]> {
  const labels = resources.flatMap(({ id, patientId, storedVersion }) => {
    const withheldBy = storedVersion?.withheldBy;
    return withheldBy && withheldBy !== id ? { id, patientId, withheldBy } : [];
  });
  if (labels.length === 0) return [];

  const versions = await findStoredVersions(
    transaction,
    labels.map(({ withheldBy }) => withheldBy),
  );
  for (const { id, version, outcome } of resources) {
    if (outcome !== 'outdated') versions.set(id, version);
  }
  return labels.filter(({ withheldBy }) => versions.get(withheldBy)?.withheldBy);
}

function buildWithheldObservation(
  { id, patientId, withheldBy }: InheritedLabel,
  incomingVersion: ResourceVersion,
  storedVersion: ResourceVersion | undefined,
): ComparedResource {
  const version = { ...incomingVersion, contentHash: EMPTY_VERSION.contentHash, withheldBy };
  const wasWithheld = Boolean(storedVersion?.withheldBy);

  return {
    ...EMPTY_CONTENT,
    id,
    patientId,
    resourceType: 'Observation',
    version: mergeVersions(version, storedVersion),
    storedVersion,
    outcome: wasWithheld ? 'unchanged' : 'retracted',
    shouldReplaceRows: !wasWithheld,
    shouldNotify: false,
  };
}

/** Replaces or adds each Observation that the security label of a report or panel covers. */
export async function withholdObservations(
  transaction: Transaction,
  resources: ComparedResource[],
): Promise<ComparedResource[]> {
  const labels = [
    ...(await listRemainingLabels(transaction, resources)),
    ...(await listNewLabels(transaction, resources)),
  ];
  if (labels.length === 0) return resources;

  const storedVersions = await findStoredVersions(
    transaction,
    labels.map(({ id }) => id),
  );
  const resourceById = new Map(resources.map((resource) => [resource.id, resource]));

  for (const label of labels) {
    const version = resourceById.get(label.id)?.version ?? EMPTY_VERSION;
    resourceById.set(
      label.id,
      buildWithheldObservation(label, version, storedVersions.get(label.id)),
    );
  }
  return [...resourceById.values()];
}
