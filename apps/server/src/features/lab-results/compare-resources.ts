import type { Transaction } from '../../database/database.ts';
import { findStoredVersions } from '../../fhir/resource-version-repository.ts';
import {
  determineOutcome,
  mergeVersions,
  type ResourceVersion,
} from '../../fhir/resource-versions.ts';
import type { ComparedResource, LabResource } from './lab-resource.ts';
import { markRepeatedVersion1Resources } from './version-1-resources.ts';
import { withholdObservations } from './withhold-observations.ts';

function compareResource(
  resource: LabResource,
  storedVersion: ResourceVersion | undefined,
): ComparedResource {
  const outcome = determineOutcome(resource.id, resource.version, storedVersion);
  const isChanged = outcome === 'imported' || outcome === 'retracted';

  return {
    ...resource,
    version: mergeVersions(resource.version, storedVersion),
    storedVersion,
    outcome,
    // The stored row has no narrative if the report has listed a withheld Observation.
    shouldReplaceRows: isChanged || Boolean(resource.report?.narrative),
    shouldNotify: isChanged && !resource.version.withheldBy,
  };
}

function collectObservationIds(resources: LabResource[]): Set<string> {
  return new Set(resources.flatMap(({ observationIds }) => observationIds));
}

/**
 * An amendment may change the status of the report alone, so an Observation is outdated when only
 * outdated reports list it. One that a stored report lists but lacks is never outdated.
 */
function markOutdatedObservations(resources: ComparedResource[]): ComparedResource[] {
  const outdatedIds = collectObservationIds(
    resources.filter(({ outcome }) => outcome === 'outdated'),
  );
  const currentIds = collectObservationIds(
    resources.filter(({ outcome }) => outcome !== 'outdated'),
  );

  return resources.map((resource) =>
    resource.outcome === 'imported' &&
    !resource.isAwaited &&
    outdatedIds.has(resource.id) &&
    !currentIds.has(resource.id)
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
  const comparedResources = markOutdatedObservations(
    resources.map((resource) => compareResource(resource, storedVersions.get(resource.id))),
  );

  return withholdObservations(
    transaction,
    await markRepeatedVersion1Resources(transaction, comparedResources),
  );
}
