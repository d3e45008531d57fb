import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { BundleImportResult, FhirBundle, OutcomeCounts } from '@portal/contract/lab-results';
import type { RequestedRestrictions } from '@portal/contract/record-restrictions';
import { acquireImportLock } from '../../database/advisory-lock.ts';
import type { Transaction } from '../../database/database.ts';
import { BundleIndex } from '../../fhir/bundle-index.ts';
import { saveVersions } from '../../fhir/resource-version-repository.ts';
import { deleteUnreferencedFiles } from '../../files/stored-files.ts';
import { assertNoImportErrors } from '../../imports/import-row.ts';
import { notifyOfResult } from '../../notifications/create-notification.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { compareWithStoredVersions } from './compare-resources.ts';
import { groupLabEntries, type EntryGroup } from './group-lab-entries.ts';
import {
  listChangedReports,
  removeWithheldNarratives,
  replaceLabResources,
} from './lab-import-repository.ts';
import type { ComparedResource } from './lab-resource.ts';
import {
  buildLabScopes,
  propagateRestrictions,
  saveRestrictions,
  type Restrictions,
} from './lab-restriction-repository.ts';
import { labHeaderSchema, type LabIndex } from './lab-schemas.ts';
import { publishAttachments } from './publish-attachments.ts';
import { readLabResources } from './read-lab-resources.ts';
import { convertRequestedRestrictions, findRestrictionChanges } from './restrict-resources.ts';
import { selectLabEntries } from './select-lab-entries.ts';

async function notifyOfChangedReports(
  dependencies: ServerDependencies,
  transaction: Transaction,
  resources: ComparedResource[],
): Promise<void> {
  const changedIds = resources.filter(({ shouldNotify }) => shouldNotify).map(({ id }) => id);
  const newResources = resources.filter(
    ({ storedVersion }) => !storedVersion || storedVersion.withheldBy,
  );
  const newIds = new Set(newResources.map(({ id }) => id));

  for (const { id, effectiveAt } of await listChangedReports(transaction, changedIds)) {
    await notifyOfResult(dependencies, transaction, {
      table: 'labReports',
      recordId: id,
      date: getCalendarDate(effectiveAt),
      isCorrection: !newIds.has(id),
    });
  }
}

/** Returns the file keys to delete after the commit. */
function saveResources(
  dependencies: ServerDependencies,
  transaction: Transaction,
  index: LabIndex,
  resources: ComparedResource[],
  restrictionChanges: Map<string, Restrictions>,
): Promise<string[]> {
  const currentResources = resources.filter(({ outcome }) => outcome !== 'outdated');
  const replacedResources = currentResources.filter(({ shouldReplaceRows }) => shouldReplaceRows);
  const patientIds = new Set(replacedResources.map(({ patientId }) => patientId));
  const restrictedIds = [...restrictionChanges.keys()];
  const scopes = buildLabScopes([...replacedResources.map(({ id }) => id), ...restrictedIds]);

  return applyRecordChanges(dependencies, transaction, scopes, async () => {
    await saveVersions(transaction, currentResources);
    await replaceLabResources(transaction, replacedResources);
    await removeWithheldNarratives(transaction, [...patientIds]);
    const removedFileKeys = await publishAttachments(
      dependencies,
      transaction,
      index,
      currentResources,
    );

    await saveRestrictions(transaction, restrictionChanges);
    await propagateRestrictions(transaction, [...resources.map(({ id }) => id), ...restrictedIds]);

    await notifyOfChangedReports(dependencies, transaction, replacedResources);
    return removedFileKeys;
  });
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
  requestedRestrictions: RequestedRestrictions = {},
): Promise<BundleImportResult> {
  const { database, configuration } = dependencies;
  const requested = convertRequestedRestrictions(requestedRestrictions, configuration.TIME_ZONE);
  const index = new BundleIndex(bundle, ['DiagnosticReport', 'Observation'], labHeaderSchema);

  const { result, removedFileKeys } = await database.transaction().execute(async (transaction) => {
    // Without the lock, two concurrent copies of a bundle would both be new and both notify.
    await acquireImportLock(transaction, 'labReports', 'import:fhirBundles');

    const entries = await selectLabEntries(transaction, index);
    const groups = await groupLabEntries(transaction, index, entries);
    const incoming = await readLabResources(transaction, index, groups);
    assertNoImportErrors(index.errors);

    const resources = await compareWithStoredVersions(transaction, incoming.resources);
    const restrictionChanges = await findRestrictionChanges(
      transaction,
      incoming.resourceGroups,
      resources,
      requested,
    );

    return {
      removedFileKeys: await saveResources(
        dependencies,
        transaction,
        index,
        resources,
        restrictionChanges,
      ),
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
