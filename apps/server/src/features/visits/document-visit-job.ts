import type { JobDefinition } from '../../jobs/job-queue.ts';

/** Applies visits to the FHIR documents that named them before their import. */
export const documentVisitJob: JobDefinition<{ visitCodes: string[] }> = {
  name: 'apply-visits-to-documents',
};
