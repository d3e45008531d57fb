import { SYSTEM_ACTOR } from '@portal/contract/actor';
import { resolveResourceIds } from '../../fhir/resolve-resource-ids.ts';
import { createImportContext, type ImportContext } from '../../imports/import-context.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { deleteDuplicateDocuments } from '../document-references/import-document-references.ts';
import { lockPatientRecords } from '../hl7/hl7-record-repository.ts';
import { resolveLabIds } from '../lab-results/resolve-lab-ids.ts';
import { mergedCopyJob } from '../patients/merge-patients.ts';
import { acquireBundleLock } from './import-resources.ts';
import { listRepeatedResources } from './resource-copy-repository.ts';

const BATCH_RESOURCE_COUNT = 200;

/** Returns true when more copies may remain. */
async function deleteCopyBatch(context: ImportContext, patientId: string): Promise<boolean> {
  const { transaction } = context;
  await acquireBundleLock(transaction);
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

export function registerMergedCopyJob(dependencies: ServerDependencies): void {
  const { jobQueue, importDatabase } = dependencies;

  jobQueue.registerJob(mergedCopyJob, ({ patientId }) =>
    importDatabase.transaction().execute(async (transaction) => {
      const context = createImportContext(dependencies, transaction, SYSTEM_ACTOR);
      if (await deleteCopyBatch(context, patientId))
        await jobQueue.enqueueJob(transaction, mergedCopyJob, { patientId });
    }),
  );
}
