import { resolveResourceIds } from '../../fhir/resolve-resource-ids.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { deleteDuplicateDocuments } from '../document-references/import-document-references.ts';
import { lockPatientRecords } from '../hl7/hl7-record-repository.ts';
import { resolveLabIds } from '../lab-results/resolve-lab-ids.ts';
import { listRepeatedResources } from './resource-copy-repository.ts';

const BATCH_RESOURCE_COUNT = 200;

/** Returns true when more copies may remain. */
export async function deleteCopyBatch(context: ImportContext, patientId: string): Promise<boolean> {
  const { transaction } = context;
  await lockPatientRecords(transaction, patientId);

  const resources = await listRepeatedResources(transaction, patientId, BATCH_RESOURCE_COUNT);
  if (resources.length === 0) return false;

  const { report: reports = [], files = [] } = Object.groupBy(resources, ({ kind }) => kind);
  const observations = reports
    .flatMap(({ observationKeys }) => observationKeys)
    .map((sourceKey) => ({ patientId, sourceKey }));

  // Resolving the id of a resource deletes its second copy.
  await resolveLabIds(context, [...reports, ...observations]);
  await resolveResourceIds(transaction, files, (duplicates) =>
    deleteDuplicateDocuments(context, duplicates),
  );
  return resources.length === BATCH_RESOURCE_COUNT;
}
