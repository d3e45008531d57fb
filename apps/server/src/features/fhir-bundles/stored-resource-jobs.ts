import { SYSTEM_ACTOR } from '@portal/contract/actor';
import { Mutex } from 'async-mutex';
import { createImportContext, type ImportContext } from '../../imports/import-context.ts';
import type { JobDefinition } from '../../jobs/job-queue.ts';
import { originRestrictionJob } from '../../profiles/origin-restriction-job.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { applyVisitsToDocuments } from '../document-references/apply-document-visits.ts';
import { mergedCopyJob } from '../patients/merge-patients.ts';
import { documentVisitJob } from '../visits/document-visit-job.ts';
import { deleteCopyBatch } from './delete-merged-copies.ts';
import { acquireBundleLock } from './import-resources.ts';
import { restrictRecordBatch } from './restrict-stored-records.ts';

/** Registers the jobs that change stored resources after an import of another collection. */
export function registerStoredResourceJobs(dependencies: ServerDependencies): void {
  const { jobQueue, importDatabase } = dependencies;
  // The jobs can wait for a long bundle, and HL7 messages need the other import connections.
  const connectionMutex = new Mutex();

  /** `runBatch` resolves with true when more work may remain. */
  function registerJob<Data extends object>(
    job: JobDefinition<Data>,
    runBatch: (context: ImportContext, data: Data) => Promise<boolean>,
  ): void {
    jobQueue.registerJob(job, (data) =>
      connectionMutex.runExclusive(() =>
        importDatabase.transaction().execute(async (transaction) => {
          // A bundle in progress has not seen the job's cause, and its records are not visible yet.
          await acquireBundleLock(transaction);

          const context = createImportContext(dependencies, transaction, SYSTEM_ACTOR);
          if (await runBatch(context, data)) await jobQueue.enqueueJob(transaction, job, data);
        }),
      ),
    );
  }

  registerJob(mergedCopyJob, (context, { patientId }) => deleteCopyBatch(context, patientId));
  registerJob(originRestrictionJob, (context, { codes }) => restrictRecordBatch(context, codes));
  registerJob(documentVisitJob, async (context, { visitCodes }) => {
    await applyVisitsToDocuments(context, visitCodes);
    return false;
  });
}
