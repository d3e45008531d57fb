import { ApiError } from '@portal/contract/errors';
import { MAX_IMPORT_ROW_COUNT } from '@portal/contract/import-route';
import type { BundleEntry, BundleIndex } from './bundle-index.ts';
import { listConceptCodes } from './fhir-schemas.ts';

// The Observation category, and the laboratory sections of HL7 table 0074, in lower case.
const LABORATORY_CATEGORIES = [
  'laboratory',
  'lab',
  'bg',
  'blb',
  'ch',
  'hm',
  'imm',
  'mb',
  'mcb',
  'myc',
  'osl',
  'sr',
  'tx',
  'vr',
];

/** A DiagnosticReport with its Observations, or an Observation in no report with its members. */
export interface EntryGroup {
  root: BundleEntry;
  /** Starts with `root` when that is an Observation. */
  observations: BundleEntry[];
}

export function isRetraction(entry: BundleEntry): boolean {
  return entry.status === 'entered-in-error';
}

function hasLaboratoryCategory({ category }: BundleEntry): boolean {
  const labels = [...listConceptCodes(...category), ...category.flatMap(({ text }) => text ?? [])];
  return labels.some((label) => LABORATORY_CATEGORIES.includes(label.toLowerCase()));
}

// `category` is optional in FHIR, so a resource without one is classified by its content.

function isLaboratoryObservation(entry: BundleEntry): boolean {
  if (entry.category.length > 0) return hasLaboratoryCategory(entry);
  return 'referenceRange' in entry.resource || 'specimen' in entry.resource;
}

function isLaboratoryReport(index: BundleIndex, entry: BundleEntry): boolean {
  if (entry.category.length > 0) return hasLaboratoryCategory(entry);
  if (isRetraction(entry)) return true;

  return entry.result
    .flatMap(({ reference }) => index.resolveReference(entry, 'Observation', reference) ?? [])
    .some(isLaboratoryObservation);
}

/** Follows `result` and `hasMember` references depth first, which keeps a panel together. */
function listObservations(index: BundleIndex, root: BundleEntry): BundleEntry[] {
  const visitedEntries = new Set<BundleEntry>();
  const stack = [root];

  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    if (visitedEntries.has(entry)) continue;
    visitedEntries.add(entry);

    const field = entry.resource.resourceType === 'Observation' ? 'hasMember' : 'result';
    for (const { reference } of entry[field].toReversed()) {
      const observation = index.resolveReference(entry, 'Observation', reference);

      if (observation) stack.push(observation);
      else if (!isRetraction(root)) {
        index.addError(
          entry.rowNumber,
          field,
          `The bundle has no Observation with reference=${reference}`,
        );
      }
    }
  }
  return [...visitedEntries].filter(({ resource }) => resource.resourceType === 'Observation');
}

/** Returns reports, then panels, then other Observations, whatever their order in the bundle. */
function listRootCandidates(index: BundleIndex): BundleEntry[] {
  const reports = index
    .listEntries('DiagnosticReport')
    .filter((entry) => isLaboratoryReport(index, entry));
  // A report can list an Observation of any category, so every retraction is relevant.
  const observations = index
    .listEntries('Observation')
    .filter((entry) => isRetraction(entry) || isLaboratoryObservation(entry))
    .toSorted((first, second) => second.hasMember.length - first.hasMember.length);

  // A `registered` resource is an order with no result.
  return [...reports, ...observations].filter(({ status }) => status !== 'registered');
}

/** Selects and groups the laboratory resources of a bundle. */
export function selectLabEntries(index: BundleIndex): EntryGroup[] {
  const groups: EntryGroup[] = [];
  const groupedEntries = new Set<BundleEntry>();
  let observationCount = 0;

  for (const root of listRootCandidates(index)) {
    if (groupedEntries.has(root)) continue;

    const observations = listObservations(index, root);
    groups.push({ root, observations });
    for (const observation of observations) groupedEntries.add(observation);

    observationCount += observations.length;
    if (observationCount > MAX_IMPORT_ROW_COUNT) {
      throw new ApiError(
        'payload_too_large',
        `The bundle's reports list more than ${MAX_IMPORT_ROW_COUNT} results`,
      );
    }
  }
  return groups;
}
