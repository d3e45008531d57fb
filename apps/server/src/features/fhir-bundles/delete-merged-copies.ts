import { resolveResourceIds, type DuplicateResource } from '../../fhir/resolve-resource-ids.ts';
import { listResourceKeys } from '../../fhir/resource-key-repository.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { deleteDuplicateItems } from '../clinical-lists/fhir/import-clinical-resources.ts';
import { deleteDocumentRecords } from '../document-references/import-document-references.ts';
import { deleteDuplicateLabRecords } from '../lab-results/import-lab-resources.ts';

/** An id does not show its resource type, and each function ignores the ids of the other types. */
async function deleteDuplicates(
  context: ImportContext,
  duplicates: DuplicateResource[],
): Promise<void> {
  await deleteDuplicateItems(context, duplicates);
  await deleteDocumentRecords(context, duplicates);
  await deleteDuplicateLabRecords(context, duplicates);
}

/** Keeps the later version of each FHIR resource that a merge has given one of `patientIds` twice. */
export async function deleteMergedCopies(
  context: ImportContext,
  patientIds: string[],
): Promise<void> {
  const { transaction } = context;
  const keys = await listResourceKeys(transaction, patientIds);

  await resolveResourceIds(transaction, keys, (_transaction, duplicates) =>
    deleteDuplicates(context, duplicates),
  );
}
