import type { Transaction } from '../../database/database.ts';
import { findStoredVersions } from './lab-import-repository.ts';
import type { LabResource } from './read-lab-resources.ts';
import { determineOutcome, mergeVersions, type ImportOutcome } from './resource-versions.ts';

export interface ComparedResource extends LabResource {
  outcome: ImportOutcome;
  isNew: boolean;
}

function collectObservationIds(resources: LabResource[]): Set<string> {
  return new Set(resources.flatMap(({ observationIds }) => observationIds));
}

/**
 * An amendment may change the status of the report alone, so an Observation is outdated when only
 * outdated reports list it.
 */
function markOutdatedObservations(resources: ComparedResource[]): ComparedResource[] {
  const outdatedIds = collectObservationIds(
    resources.filter(({ outcome }) => outcome === 'outdated'),
  );
  const currentIds = collectObservationIds(
    resources.filter(({ outcome }) => outcome !== 'outdated'),
  );

  return resources.map((resource) =>
    resource.outcome === 'imported' && outdatedIds.has(resource.id) && !currentIds.has(resource.id)
      ? { ...resource, outcome: 'outdated' }
      : resource,
  );
}

export async function compareWithStoredVersions(
  transaction: Transaction,
  resources: LabResource[],
): Promise<ComparedResource[]> {
  const storedVersions = await findStoredVersions(
    transaction,
    resources.map(({ id }) => id),
  );
  const comparedResources = resources.map((resource) => {
    const storedVersion = storedVersions.get(resource.id);
    return {
      ...resource,
      version: mergeVersions(resource.version, storedVersion),
      outcome: determineOutcome(resource.version, storedVersion),
      isNew: !storedVersion,
    };
  });

  return markOutdatedObservations(comparedResources);
}
