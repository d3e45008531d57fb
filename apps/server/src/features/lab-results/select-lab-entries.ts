import { createPatientResolver } from '../../fhir/resolve-patients.ts';
import { isRetractedOrWithheld } from '../../fhir/resource-versions.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import type { LabEntry, LabIndex } from './lab-schemas.ts';
import { findCategory } from './report-categories.ts';
import { resolveLabIds } from './resolve-lab-ids.ts';
import { findKnownResources } from './stored-resource-repository.ts';

const LABORATORY_ELEMENTS = ['referenceRange', 'specimen', 'interpretation'];
const CORRECTION_STATUSES = ['amended', 'corrected'];

/** `category` is optional in FHIR, so an Observation without one is classified by its content. */
function isLaboratoryObservation({ category, status = '', resource }: LabEntry): boolean {
  if (category.length > 0)
    return category.some((concept) => findCategory([concept]) === 'laboratory');

  // A correction that arrives before its original must be stored, or the original would be shown.
  return (
    CORRECTION_STATUSES.includes(status) ||
    LABORATORY_ELEMENTS.some((element) => element in resource)
  );
}

function isImportedWhenNew(entry: LabEntry): boolean {
  // A report can list an Observation of any category, so every retraction and label is relevant.
  if (isRetractedOrWithheld(entry)) return true;
  // A `registered` resource is an order with no result.
  if (entry.status === 'registered') return false;

  return entry.resource.resourceType === 'DiagnosticReport' || isLaboratoryObservation(entry);
}

/** Returns those of `entries` that are not stored and that no stored report lists. */
async function listUnknownEntries(
  context: ImportContext,
  index: LabIndex,
  entries: LabEntry[],
): Promise<LabEntry[]> {
  if (entries.length === 0) return [];

  const { transaction } = context;
  const { findPatientId } = await createPatientResolver(transaction, index, entries);
  const keys = entries.flatMap((entry) => {
    const patientId = findPatientId(entry);
    return patientId && entry.sourceKey ? { entry, patientId, sourceKey: entry.sourceKey } : [];
  });
  const lookUpId = await resolveLabIds(context, keys);
  const idByEntry = new Map(keys.map((key) => [key.entry, lookUpId(key)]));

  const knownResources = await findKnownResources(transaction, [...idByEntry.values()]);
  return entries.filter((entry) => !knownResources.has(idByEntry.get(entry) ?? ''));
}

/**
 * Returns the entries that are imported even when no other entry lists them: reports, then panels,
 * then other Observations. An update to a stored resource is always among them.
 */
export async function selectLabEntries(
  context: ImportContext,
  index: LabIndex,
): Promise<LabEntry[]> {
  const observations = index
    .listEntries('Observation')
    .toSorted((first, second) => second.hasMember.length - first.hasMember.length);
  const entries = [...index.listEntries('DiagnosticReport'), ...observations];

  const otherEntries = entries.filter((entry) => !isImportedWhenNew(entry));
  const skippedEntries = new Set(await listUnknownEntries(context, index, otherEntries));
  return entries.filter((entry) => !skippedEntries.has(entry));
}
