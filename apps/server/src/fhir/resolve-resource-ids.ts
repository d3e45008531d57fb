import type { Transaction } from '../database/database.ts';
import { listMergedPatientIds } from '../imports/patient-number-repository.ts';
import { copyResourceOrigins } from '../profiles/record-origin-repository.ts';
import { findItemNames, transferCopyReferences } from './copy-reference-repository.ts';
import { findRestrictionChanges } from './resource-restrictions.ts';
import {
  deleteVersions,
  listKnownResourceIds,
  saveRestrictions,
  type Restrictions,
} from './resource-version-repository.ts';
import { deriveResourceId } from './resource-versions.ts';
import { selectItemCopies, type SentItem } from './select-item-copies.ts';

export interface ResourceKey {
  patientId: string;
  sourceKey: string;
  /** Set for a clinical item. */
  item?: SentItem;
}

/** A second copy of the resource with `keptId`. */
export interface DuplicateResource {
  id: string;
  keptId: string;
  /** Set when the kept copy has become stricter. Its version has them, and its record needs them. */
  keptRestrictions?: Restrictions;
}

type DeleteRecords = (duplicates: DuplicateResource[]) => Promise<void>;

export type ResourceIdLookup = (key: ResourceKey) => string;

/** Maps each id that a resource of a merged patient can have to the id that it would get now. */
async function findCandidateIds(
  transaction: Transaction,
  keys: ResourceKey[],
): Promise<Map<string, string>> {
  const patientIds = [...new Set(keys.map((key) => key.patientId))];
  const merges = await listMergedPatientIds(transaction, patientIds);
  const mergesByPatientId = Map.groupBy(merges, (merge) => merge.patientId);

  const defaultIdByCandidateId = new Map<string, string>();
  for (const { patientId, sourceKey } of keys) {
    for (const { mergedPatientId } of mergesByPatientId.get(patientId) ?? []) {
      const defaultId = deriveResourceId(patientId, sourceKey);
      defaultIdByCandidateId.set(defaultId, defaultId);
      defaultIdByCandidateId.set(deriveResourceId(mergedPatientId, sourceKey), defaultId);
    }
  }
  return defaultIdByCandidateId;
}

/** Returns the stored candidates of `keys`, without those that are other clinical items. */
async function listCopyIds(
  transaction: Transaction,
  keys: ResourceKey[],
  defaultIdByCandidateId: Map<string, string>,
): Promise<string[]> {
  if (defaultIdByCandidateId.size === 0) return [];

  const knownIds = await listKnownResourceIds(transaction, [...defaultIdByCandidateId.keys()]);
  const nameById = await findItemNames(transaction, knownIds);
  const itemByDefaultId = new Map(
    keys.map(({ patientId, sourceKey, item }) => [deriveResourceId(patientId, sourceKey), item]),
  );

  return [...Map.groupBy(knownIds, (id) => defaultIdByCandidateId.get(id) ?? id)].flatMap(
    ([defaultId, ids]) =>
      selectItemCopies(itemByDefaultId.get(defaultId), { ids, defaultId, nameById }),
  );
}

/** The kept copy takes over the restrictions of the deleted one, so that a merge discloses nothing. */
async function deleteDuplicates(
  transaction: Transaction,
  duplicates: DuplicateResource[],
  deleteRecords: DeleteRecords,
): Promise<void> {
  const groups = duplicates.map(({ id, keptId }) => ({
    rootId: keptId,
    memberIds: [id],
    hasSelfOnlyLabel: false,
  }));
  const restrictionChanges = await findRestrictionChanges(transaction, groups, [], {});
  await saveRestrictions(transaction, restrictionChanges);
  await copyResourceOrigins(
    transaction,
    duplicates.map(({ id, keptId }) => ({ sourceId: id, targetId: keptId })),
  );

  await deleteRecords(
    duplicates.map((duplicate) => ({
      ...duplicate,
      keptRestrictions: restrictionChanges.get(duplicate.keptId),
    })),
  );
  await deleteVersions(
    transaction,
    duplicates.map(({ id }) => id),
  );
}

/**
 * A resource's id derives from its patient, and stays the same when that patient is merged. Of a
 * resource that was published under both numbers, only the later version is kept, because a
 * correction would leave the other copy outdated.
 */
export async function resolveResourceIds(
  transaction: Transaction,
  keys: ResourceKey[],
  deleteRecords: DeleteRecords,
): Promise<ResourceIdLookup> {
  const defaultIdByCandidateId = await findCandidateIds(transaction, keys);
  const copyIds = await listCopyIds(transaction, keys, defaultIdByCandidateId);

  const keptIdByDefaultId = new Map<string, string>();
  const duplicates: DuplicateResource[] = [];
  for (const id of copyIds) {
    const defaultId = defaultIdByCandidateId.get(id) ?? id;
    const keptId = keptIdByDefaultId.get(defaultId);

    if (keptId) duplicates.push({ id, keptId });
    else keptIdByDefaultId.set(defaultId, id);
  }
  if (duplicates.length > 0) {
    const patientIds = [...new Set(keys.map(({ patientId }) => patientId))];
    await transferCopyReferences(transaction, patientIds, duplicates);
    await deleteDuplicates(transaction, duplicates, deleteRecords);
  }

  return ({ patientId, sourceKey }) => {
    const defaultId = deriveResourceId(patientId, sourceKey);
    return keptIdByDefaultId.get(defaultId) ?? defaultId;
  };
}
