import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { BundleImportResult } from '@portal/contract/fhir-bundles';
import { BundleIndex } from '../../fhir/bundle-index.ts';
import { getRowOutcome, setRowOutcome, type ReceivedBundle } from '../../fhir/received-bundle.ts';
import { findRestrictionChanges } from '../../fhir/resource-restrictions.ts';
import {
  saveRestrictions,
  saveVersions,
  type Restrictions,
} from '../../fhir/resource-version-repository.ts';
import { countOutcomes, isPublishedVersion } from '../../fhir/resource-versions.ts';
import { restrictByOrigin, saveOrigins } from '../../fhir/restrict-by-origin.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { assertNoImportErrors } from '../../imports/import-row.ts';
import { notifyOfResults } from '../../notifications/create-notification.ts';
import { applyRecordChanges } from '../../notifications/record-changes.ts';
import { compareWithStoredVersions } from './compare-resources.ts';
import { groupLabEntries, type EntryGroup } from './group-lab-entries.ts';
import {
  listChangedReports,
  removeWithheldNarratives,
  replaceLabResources,
} from './lab-import-repository.ts';
import type { ComparedResource } from './lab-resource.ts';
import { buildLabScopes, propagateRestrictions } from './lab-restriction-repository.ts';
import { labHeaderSchema, type LabIndex } from './lab-schemas.ts';
import { publishAttachments } from './publish-attachments.ts';
import { readLabResources } from './read-lab-resources.ts';
import { selectLabEntries } from './select-lab-entries.ts';

async function notifyOfChangedReports(
  context: ImportContext,
  resources: ComparedResource[],
): Promise<void> {
  const changedIds = resources.filter(({ shouldNotify }) => shouldNotify).map(({ id }) => id);
  const newResources = resources.filter(
    ({ storedVersion }) => !storedVersion || storedVersion.withheldBy,
  );
  const newIds = new Set(newResources.map(({ id }) => id));

  const reports = await listChangedReports(context.transaction, changedIds);
  const results = reports.map(({ id, effectiveAt }) => ({
    recordId: id,
    date: getCalendarDate(effectiveAt),
    isCorrection: !newIds.has(id),
  }));
  await notifyOfResults(context, context.transaction, 'labReports', results);
}

function saveResources(
  context: ImportContext,
  index: LabIndex,
  resources: ComparedResource[],
  restrictionChanges: Map<string, Restrictions>,
): Promise<void> {
  const { transaction } = context;
  const currentResources = resources.filter(({ outcome }) => outcome !== 'outdated');
  const replacedResources = currentResources.filter(({ shouldReplaceRows }) => shouldReplaceRows);
  const patientIds = new Set(replacedResources.map(({ patientId }) => patientId));
  const restrictedIds = [...restrictionChanges.keys()];
  const scopes = buildLabScopes([...replacedResources.map(({ id }) => id), ...restrictedIds]);

  return applyRecordChanges(context, transaction, scopes, async () => {
    await saveVersions(transaction, currentResources);
    await replaceLabResources(transaction, replacedResources);
    await removeWithheldNarratives(transaction, [...patientIds]);
    await publishAttachments(context, index, currentResources);

    await saveRestrictions(transaction, restrictionChanges);
    await propagateRestrictions(transaction, [...resources.map(({ id }) => id), ...restrictedIds]);

    await notifyOfChangedReports(context, replacedResources);
  });
}

function setRowOutcomes(
  bundle: ReceivedBundle,
  groups: EntryGroup[],
  resources: ComparedResource[],
  restrictionChanges: Map<string, Restrictions>,
): void {
  for (const { rowNumber } of groups.flatMap(({ root, observations }) => [root, ...observations])) {
    setRowOutcome(bundle, rowNumber, 'unchanged');
  }

  for (const { id, rowNumber, outcome, storedVersion } of resources) {
    const change = {
      outcome,
      wasPublished: isPublishedVersion(storedVersion),
      hasRestrictionChange: restrictionChanges.has(id),
    };
    if (rowNumber) setRowOutcome(bundle, rowNumber, getRowOutcome(change));
  }
}

/** Applies the reports and laboratory Observations of `bundle`. */
export async function importLabResources(
  context: ImportContext,
  bundle: ReceivedBundle,
): Promise<Pick<BundleImportResult, 'reports' | 'observations'>> {
  const { transaction } = context;
  const index = new BundleIndex(bundle, ['DiagnosticReport', 'Observation'], labHeaderSchema);
  await restrictByOrigin(transaction, bundle, index);

  const entries = await selectLabEntries(context, index);
  const groups = await groupLabEntries(transaction, index, entries);
  const incoming = await readLabResources(context, index, groups);
  assertNoImportErrors(index.errors);

  const resources = await compareWithStoredVersions(transaction, incoming.resources);
  const restrictionChanges = await findRestrictionChanges(
    transaction,
    incoming.resourceGroups,
    resources,
    bundle.restrictions,
  );
  await saveResources(context, index, resources, restrictionChanges);
  await saveOrigins(transaction, bundle, incoming.recordOrigins);
  setRowOutcomes(bundle, groups, resources, restrictionChanges);

  const { DiagnosticReport = [], Observation = [] } = Object.groupBy(
    resources,
    ({ resourceType }) => resourceType,
  );
  return { reports: countOutcomes(DiagnosticReport), observations: countOutcomes(Observation) };
}
