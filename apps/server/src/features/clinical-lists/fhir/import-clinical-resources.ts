import type { OutcomeCounts } from '@portal/contract/fhir-bundles';
import { BundleIndex } from '../../../fhir/bundle-index.ts';
import type { ReceivedBundle } from '../../../fhir/received-bundle.ts';
import { countOutcomes } from '../../../fhir/resource-versions.ts';
import {
  saveResourceVersions,
  type VersionedResource,
} from '../../../fhir/save-resource-versions.ts';
import type { ImportContext } from '../../../imports/import-context.ts';
import { applyItemChanges } from '../apply-item-changes.ts';
import { deleteItems } from '../clinical-item-repository.ts';
import {
  copyResourceRestrictions,
  upsertHospitalItems,
  type ItemContent,
} from '../hospital-item-repository.ts';
import { clinicalHeaderSchema } from './clinical-schemas.ts';
import { deleteDuplicateItems } from './delete-duplicate-items.ts';
import { CLINICAL_RESOURCE_TYPES, readClinicalResources } from './read-clinical-resources.ts';

function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

function saveItems(
  context: ImportContext,
  resources: VersionedResource<ItemContent>[],
): Promise<void> {
  const { transaction, clock } = context;
  const items = resources.flatMap(
    ({ id, patientId, entry: { sourceKey }, outcome, content, restrictions }) =>
      outcome === 'imported' && content
        ? { ...content, ...restrictions, id, patientId, sourceKey }
        : [],
  );
  const retractedIds = listIds(resources.filter(({ outcome }) => outcome === 'retracted'));
  const restrictedIds = listIds(resources.filter((resource) => resource.hasRestrictionChange));

  return applyItemChanges(
    context,
    [...listIds(items), ...retractedIds, ...restrictedIds],
    async () => {
      await upsertHospitalItems(transaction, items, clock.now());
      await deleteItems(transaction, retractedIds);
      await copyResourceRestrictions(transaction, restrictedIds);
    },
  );
}

/** Returns undefined when `bundle` has no medicine, allergy, condition or vaccine. */
export async function importClinicalResources(
  context: ImportContext,
  bundle: ReceivedBundle,
): Promise<OutcomeCounts | undefined> {
  const { transaction, configuration } = context;
  const index = new BundleIndex(bundle, CLINICAL_RESOURCE_TYPES, clinicalHeaderSchema);
  if (CLINICAL_RESOURCE_TYPES.every((type) => index.listEntries(type).length === 0))
    return undefined;

  const resources = await saveResourceVersions(
    {
      transaction,
      bundle,
      index,
      deleteDuplicates: (duplicates) => deleteDuplicateItems(context, duplicates),
    },
    readClinicalResources(index, configuration.TIME_ZONE),
  );
  await saveItems(context, resources);

  return countOutcomes(resources);
}
