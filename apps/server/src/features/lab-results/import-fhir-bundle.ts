import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { BundleImportResult, FhirBundle, OutcomeCounts } from '@portal/contract/lab-results';
import { acquireImportLock } from '../../database/advisory-lock.ts';
import type { Transaction } from '../../database/database.ts';
import { publishPatientEvent } from '../../events/publish-live-event.ts';
import { BundleIndex } from '../../fhir/bundle-index.ts';
import { saveVersions } from '../../fhir/resource-version-repository.ts';
import { deleteUnreferencedFiles } from '../../files/stored-files.ts';
import { assertNoImportErrors } from '../../imports/import-row.ts';
import { notifyOfResult } from '../../notifications/create-notification.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { compareWithStoredVersions } from './compare-resources.ts';
import { groupLabEntries, type EntryGroup } from './group-lab-entries.ts';
import {
  listChangedReports,
  removeWithheldNarratives,
  replaceLabResources,
} from './lab-import-repository.ts';
import type { ComparedResource } from './lab-resource.ts';
import { labHeaderSchema } from './lab-schemas.ts';
import { publishAttachments } from './publish-attachments.ts';
import { readLabResources } from './read-lab-resources.ts';
import { selectLabEntries } from './select-lab-entries.ts';

async function publishLabResultChanges(
  dependencies: ServerDependencies,
  transaction: Transaction,
  patientId: string,
  resources: ComparedResource[],
): Promise<void> {
  const now = dependencies.clock.now();
  await publishPatientEvent(transaction, [patientId], { topic: 'notifications' }, now);
  await publishPatientEvent(transaction, [patientId], { topic: 'labResults' }, now);

  const changedIds = resources.filter(({ shouldNotify }) => shouldNotify).map(({ id }) => id);
  const newResources = resources.filter(
    ({ storedVersion }) => !storedVersion || storedVersion.withheldBy,
  );
  const newIds = new Set(newResources.map(({ id }) => id));

  for (const { id, effectiveAt } of await listChangedReports(transaction, changedIds)) {
    await notifyOfResult(dependencies, transaction, patientId, {
      subjectKind: 'labReport',
      subjectId: id,
      date: getCalendarDate(effectiveAt),
      isCorrection: !newIds.has(id),
    });
  }
}

async function saveResources(
  dependencies: ServerDependencies,
  transaction: Transaction,
  resources: ComparedResource[],
): Promise<void> {
  await saveVersions(transaction, resources);

  const replacedResources = resources.filter(({ shouldReplaceRows }) => shouldReplaceRows);
  await replaceLabResources(transaction, replacedResources);

  const resourcesByPatientId = Map.groupBy(replacedResources, ({ patientId }) => patientId);
  await removeWithheldNarratives(transaction, [...resourcesByPatientId.keys()]);
  for (const [patientId, patientResources] of resourcesByPatientId) {
    await publishLabResultChanges(dependencies, transaction, patientId, patientResources);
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

/** Applies all reports and laboratory Observations of `bundle`, or none. */
export async function importFhirBundle(
  dependencies: ServerDependencies,
  bundle: FhirBundle,
): Promise<BundleImportResult> {
  const { database } = dependencies;
  const index = new BundleIndex(bundle, ['DiagnosticReport', 'Observation'], labHeaderSchema);

  const { result, removedFileKeys } = await database.transaction().execute(async (transaction) => {
    // Without the lock, two concurrent copies of a bundle would both be new and both notify.
    await acquireImportLock(transaction, 'labReports', 'import:fhirBundles');

    const entries = await selectLabEntries(transaction, index);
    const groups = await groupLabEntries(transaction, index, entries);
    const incomingResources = await readLabResources(transaction, index, groups);
    assertNoImportErrors(index.errors);

    const resources = await compareWithStoredVersions(transaction, incomingResources);
    const currentResources = resources.filter(({ outcome }) => outcome !== 'outdated');
    await saveResources(dependencies, transaction, currentResources);

    return {
      removedFileKeys: await publishAttachments(dependencies, transaction, index, currentResources),
      result: {
        reports: countOutcomes(resources, 'DiagnosticReport'),
        observations: countOutcomes(resources, 'Observation'),
        skipped: countSkippedEntries(bundle, groups),
      },
    };
  });

  await deleteUnreferencedFiles(dependencies, removedFileKeys);
  return { ...result, warnings: index.warnings.length > 0 ? index.warnings : undefined };
}
