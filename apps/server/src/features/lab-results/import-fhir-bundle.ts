import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { BundleImportResult, FhirBundle, OutcomeCounts } from '@portal/contract/lab-results';
import { acquireImportLock } from '../../database/advisory-lock.ts';
import type { Transaction } from '../../database/database.ts';
import { publishPatientEvent } from '../../events/publish-live-event.ts';
import { assertNoImportErrors } from '../../imports/import-row.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { notifyOfResult } from '../../notifications/create-notification.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { BundleIndex } from './bundle-index.ts';
import { compareWithStoredVersions, type ComparedResource } from './compare-resources.ts';
import { listChangedReports, replaceLabResources } from './lab-import-repository.ts';
import { readLabResources } from './read-lab-resources.ts';
import { resolvePatients } from './resolve-patients.ts';
import { selectLabEntries, type EntryGroup } from './select-lab-entries.ts';

async function publishLabResultChanges(
  dependencies: ServerDependencies,
  transaction: Transaction,
  patientId: string,
  changedResources: ComparedResource[],
): Promise<void> {
  await publishPatientEvent(
    transaction,
    [patientId],
    { topic: 'notifications' },
    dependencies.clock.now(),
  );
  await publishPatientEvent(
    transaction,
    [patientId],
    { topic: 'labResults' },
    dependencies.clock.now(),
  );

  const reports = await listChangedReports(
    transaction,
    changedResources.map(({ id }) => id),
  );

  const newIds = new Set(changedResources.filter(({ isNew }) => isNew).map(({ id }) => id));
  for (const { id, effectiveAt } of reports) {
    await notifyOfResult(dependencies, transaction, patientId, {
      subjectKind: 'labReport',
      subjectId: id,
      date: getCalendarDate(effectiveAt),
      isCorrection: !newIds.has(id),
    });
  }
}

function countOutcomes(resources: ComparedResource[], resourceType: string): OutcomeCounts {
  const counts = { imported: 0, retracted: 0, unchanged: 0, outdated: 0 };
  for (const resource of resources) {
    if (resource.resourceType === resourceType) counts[resource.outcome] += 1;
  }
  return counts;
}

function countSkippedEntries(bundle: FhirBundle, groups: EntryGroup[]): Record<string, number> {
  const selectedRowNumbers = new Set(
    groups
      .flatMap(({ root, observations }) => [root, ...observations])
      .map(({ rowNumber }) => rowNumber),
  );
  const countByType: Record<string, number> = {};

  for (const [entryIndex, { resource }] of bundle.entry.entries()) {
    const resourceType = resource?.resourceType ?? 'none';
    if (resourceType === 'Patient' || selectedRowNumbers.has(entryIndex + 1)) continue;
    countByType[resourceType] = (countByType[resourceType] ?? 0) + 1;
  }
  return countByType;
}

/** Applies all laboratory resources of `bundle`, or none. */
export async function importFhirBundle(
  dependencies: ServerDependencies,
  bundle: FhirBundle,
): Promise<BundleImportResult> {
  const { database } = dependencies;

  const index = new BundleIndex(bundle);
  const groups = await resolvePatients(database, index, selectLabEntries(index));
  const incomingResources = readLabResources(index, groups);
  assertNoImportErrors(index.errors);

  return database.transaction().execute(async (transaction) => {
    // Without the lock, two concurrent copies of a bundle would both be new and both notify.
    await acquireImportLock(transaction, 'labReports', 'import:fhirBundles');
    const resources = await compareWithStoredVersions(transaction, incomingResources);

    const versionRows = resources
      .filter(({ outcome }) => outcome !== 'outdated')
      .map(({ id, version }) => ({ id, ...version }));
    await upsertRows(transaction, 'labResourceVersions', 'id', versionRows);

    const changedResources = resources.filter(
      ({ outcome }) => outcome === 'imported' || outcome === 'retracted',
    );
    await replaceLabResources(transaction, changedResources);

    const resourcesByPatientId = Map.groupBy(changedResources, ({ patientId }) => patientId);
    for (const [patientId, patientResources] of resourcesByPatientId) {
      await publishLabResultChanges(dependencies, transaction, patientId, patientResources);
    }

    return {
      reports: countOutcomes(resources, 'DiagnosticReport'),
      observations: countOutcomes(resources, 'Observation'),
      skipped: countSkippedEntries(bundle, groups),
    };
  });
}
