import {
  resolveResourceIds,
  type ResourceIdLookup,
  type ResourceKey,
} from '../../fhir/resolve-resource-ids.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { deleteDuplicateResources } from './duplicate-resource-repository.ts';
import { buildLabScopes, propagateRestrictions } from './lab-restriction-repository.ts';

/** `resolveResourceIds` for reports and Observations. */
export function resolveLabIds(
  context: ImportContext,
  keys: ResourceKey[],
): Promise<ResourceIdLookup> {
  const { transaction } = context;

  return resolveResourceIds(transaction, keys, (duplicates) => {
    const resourceIds = duplicates.flatMap(({ id, keptId }) => [id, keptId]);

    // A report that listed a deleted copy gets the kept one, and therefore its restrictions.
    return applyRecordChanges(context, transaction, buildLabScopes(resourceIds), async () => {
      await deleteDuplicateResources(transaction, duplicates);
      await propagateRestrictions(transaction, resourceIds);
    });
  });
}
