import type { BundleImportResult } from '@portal/contract/fhir-bundles';
import { acquireImportLock } from '../../database/advisory-lock.ts';
import type { Transaction } from '../../database/database.ts';
import type { ReceivedBundle } from '../../fhir/received-bundle.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { importFhirAppointments } from '../appointments/fhir/import-fhir-appointments.ts';
import { importClinicalResources } from '../clinical-lists/fhir/import-clinical-resources.ts';
import { importDocumentReferences } from '../document-references/import-document-references.ts';
import { importLabResources } from '../lab-results/import-lab-resources.ts';

function countSkippedEntries({ rows, outcomeByRowNumber }: ReceivedBundle): Record<string, number> {
  const countByType: Record<string, number> = {};

  for (const { rowNumber, item } of rows) {
    const resourceType = item.resource?.resourceType ?? 'none';
    if (resourceType === 'Patient' || outcomeByRowNumber.has(rowNumber)) continue;
    countByType[resourceType] = (countByType[resourceType] ?? 0) + 1;
  }
  return countByType;
}

/** Without the lock, two concurrent copies of a bundle would both be new and both notify. */
export function acquireBundleLock(transaction: Transaction): Promise<void> {
  return acquireImportLock(transaction, 'labReports', 'import:fhirBundles');
}

/** Passes `bundle` to the import of each feature, which reads its own resource types. */
export async function importResources(
  context: ImportContext,
  bundle: ReceivedBundle,
): Promise<BundleImportResult> {
  await acquireBundleLock(context.transaction);

  const { reports, observations } = await importLabResources(context, bundle);
  const documents = await importDocumentReferences(context, bundle);
  const clinicalItems = await importClinicalResources(context, bundle);

  // Last, because it suspends booking with its doctors until the commit.
  const { appointments, clashes } = await importFhirAppointments(context, bundle);

  return {
    reports,
    observations,
    appointments,
    clashes,
    documents,
    clinicalItems,
    skipped: countSkippedEntries(bundle),
    warnings: bundle.warnings.length > 0 ? bundle.warnings : undefined,
  };
}
