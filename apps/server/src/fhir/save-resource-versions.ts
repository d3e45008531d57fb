import type { Transaction } from '../database/database.ts';
import { assertNoImportErrors } from '../imports/import-row.ts';
import { copyResourceOrigins } from '../profiles/record-origin-repository.ts';
import type { BundleEntry, BundleIndex } from './bundle-index.ts';
import { getRowOutcome, setRowOutcome, type ReceivedBundle } from './received-bundle.ts';
import { createPatientResolver } from './resolve-patients.ts';
import {
  resolveResourceIds,
  type DuplicateResource,
  type ResourceKey,
} from './resolve-resource-ids.ts';
import { findRestrictionChanges, UNRESTRICTED } from './resource-restrictions.ts';
import {
  findStoredRestrictions,
  findStoredVersions,
  saveRestrictions,
  saveVersions,
  type Restrictions,
} from './resource-version-repository.ts';
import {
  createVersion,
  determineOutcome,
  isPublishedVersion,
  mergeVersions,
  omitEarlierCreationTime,
  type ImportOutcome,
  type ResourceVersion,
  type VersionElements,
} from './resource-versions.ts';
import { restrictByOrigin, saveOrigins } from './restrict-by-origin.ts';

export interface IncomingResource<Content> extends Pick<ResourceKey, 'item'> {
  entry: BundleEntry;
  versionElements: VersionElements;
  /** What the patient sees, as JSON values. Null when this version shows nothing. */
  content: Content | null;
  /** The `sourceKey` of each resource that this one replaces, and whose restrictions it takes over. */
  replacedKeys?: string[];
}

interface IdentifiedResource<Content> extends IncomingResource<Content> {
  /** The same in every bundle, also after a merge. */
  id: string;
  sourceKey: string;
  replacedIds: string[];
  patientId: string;
  patientNumber: string;
}

export interface VersionedResource<Content> extends IdentifiedResource<Content> {
  outcome: ImportOutcome;
  wasPublished: boolean;
  restrictions: Restrictions;
  /** Can be true with any `outcome`. */
  hasRestrictionChange: boolean;
}

interface VersioningContext {
  transaction: Transaction;
  bundle: ReceivedBundle;
  index: BundleIndex;
  /** Receives the second copies that a patient merge has left. */
  deleteDuplicates: (duplicates: DuplicateResource[]) => Promise<void>;
}

async function identifyResources<Content>(
  { transaction, index, deleteDuplicates }: VersioningContext,
  resources: IncomingResource<Content>[],
): Promise<IdentifiedResource<Content>[]> {
  const entries = resources.map(({ entry }) => entry);
  const { requirePatientId, getPatientNumber } = await createPatientResolver(
    transaction,
    index,
    entries,
  );

  const keyedResources = resources.map((resource) => ({
    ...resource,
    patientId: requirePatientId(resource.entry) ?? '',
    patientNumber: getPatientNumber(resource.entry),
    sourceKey: index.requireSourceKey(resource.entry),
  }));
  assertNoImportErrors(index.errors);

  const lookUpId = await resolveResourceIds(transaction, keyedResources, deleteDuplicates);
  return keyedResources.map(({ replacedKeys = [], ...resource }) => ({
    ...resource,
    id: lookUpId(resource),
    replacedIds: replacedKeys.map((sourceKey) => lookUpId({ ...resource, sourceKey })),
  }));
}

function compareVersion(
  { id, entry, versionElements, content }: IdentifiedResource<unknown>,
  storedVersion: ResourceVersion | undefined,
): { version: ResourceVersion; outcome: ImportOutcome } {
  const version = {
    ...createVersion(omitEarlierCreationTime(versionElements, storedVersion), content),
    withheldBy: entry.isWithheld ? id : null,
  };
  const outcome = determineOutcome(id, version, storedVersion);

  return {
    version: mergeVersions(version, storedVersion),
    outcome: outcome === 'imported' && content === null ? 'retracted' : outcome,
  };
}

/** A resource also has the origins of those that it replaces. */
async function saveResourceOrigins(
  { transaction, bundle, index }: VersioningContext,
  resources: IdentifiedResource<unknown>[],
): Promise<void> {
  const replacements = resources.flatMap(({ id, replacedIds }) =>
    replacedIds.map((sourceId) => ({ sourceId, targetId: id })),
  );
  const origins = resources.map(({ id, entry }) => ({
    id,
    origins: index.originsByEntry.get(entry) ?? [],
  }));

  await copyResourceOrigins(transaction, replacements);
  await saveOrigins(transaction, bundle, origins);
}

/**
 * For resources that list no others. Rejects the import if the index has errors, and otherwise saves
 * the versions and restrictions. The caller then writes each `imported` record, deletes each
 * `retracted` one, and applies each restriction change.
 */
export async function saveResourceVersions<Content>(
  context: VersioningContext,
  incomingResources: IncomingResource<Content>[],
): Promise<VersionedResource<Content>[]> {
  const { transaction, bundle, index } = context;
  const identifiedResources = await identifyResources(context, incomingResources);
  const ids = identifiedResources.map(({ id }) => id);

  const storedVersions = await findStoredVersions(transaction, ids);
  const resources = identifiedResources.map((resource) => ({
    ...resource,
    ...compareVersion(resource, storedVersions.get(resource.id)),
  }));
  const currentResources = resources.filter(({ outcome }) => outcome !== 'outdated');
  await saveVersions(transaction, currentResources);

  await restrictByOrigin(transaction, bundle, index);
  const groups = resources.map(({ id, replacedIds, entry }) => ({
    rootId: id,
    memberIds: replacedIds,
    hasSelfOnlyLabel: index.isSelfOnly(entry),
  }));
  await saveResourceOrigins(context, resources);

  const restrictionChanges = await findRestrictionChanges(
    transaction,
    groups,
    resources,
    bundle.restrictions,
  );
  await saveRestrictions(transaction, restrictionChanges);
  const restrictionsById = await findStoredRestrictions(transaction, ids);

  const versionedResources = resources.map((resource) => ({
    ...resource,
    wasPublished: isPublishedVersion(storedVersions.get(resource.id)),
    restrictions: restrictionsById.get(resource.id) ?? UNRESTRICTED,
    hasRestrictionChange: restrictionChanges.has(resource.id),
  }));
  for (const resource of versionedResources) {
    setRowOutcome(bundle, resource.entry.rowNumber, getRowOutcome(resource));
  }
  return versionedResources;
}
