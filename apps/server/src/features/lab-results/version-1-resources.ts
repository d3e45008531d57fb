import { isDeepStrictEqual } from 'node:util';
import { computeRangeFlag } from '@portal/contract/range-flag';
import type { Transaction } from '../../database/database.ts';
import { isRtf } from '../../fhir/attachments.ts';
import { hasVersion1Hash } from '../../fhir/resource-versions.ts';
import type { ValueContent } from './convert-resource.ts';
import { findTextFlag } from './interpretations.ts';
import type { ComparedResource } from './lab-resource.ts';
import {
  findStoredReports,
  findStoredValues,
  type StoredReport,
  type StoredValue,
} from './stored-resource-repository.ts';

// Version 1 read fewer elements, so its hashes cannot show that a resource is unchanged. These
// functions compare its rows instead, and allow for what it did not read.

/** Version 1 stored a text interpretation as a note, and read no limit or comparator from a text. */
function isSameFlag(stored: StoredValue, incoming: ValueContent): boolean {
  if (incoming.flag === stored.flag) return true;
  if (incoming.flag === findTextFlag(stored.note?.split('\n') ?? [])) return true;

  const hasUnreadRange =
    incoming.isRangeLowExclusive ||
    incoming.isRangeHighExclusive ||
    (stored.flag === null && stored.rangeText !== null);
  return hasUnreadRange && incoming.flag === computeRangeFlag(incoming);
}

function isSameValue(stored: StoredValue, incoming: ValueContent | undefined): boolean {
  return (
    stored.name === incoming?.name &&
    stored.status === incoming.status &&
    stored.value === incoming.value &&
    stored.comparator === incoming.comparator &&
    stored.unit === incoming.unit &&
    (stored.valueText === incoming.valueText ||
      stored.valueText === null ||
      isRtf(stored.valueText)) &&
    isSameFlag(stored, incoming)
  );
}

function isSameObservation(
  { values }: ComparedResource,
  storedValues: StoredValue[] = [],
): boolean {
  return (
    storedValues.length === values.length &&
    storedValues.every((stored, index) => isSameValue(stored, values[index]))
  );
}

function isSameReport(
  { report, observationIds }: ComparedResource,
  stored: StoredReport | undefined,
): boolean {
  if (!report || !stored) return false;

  return (
    stored.name === report.name &&
    stored.status === report.status &&
    (stored.conclusion === report.conclusion || isRtf(stored.conclusion)) &&
    isDeepStrictEqual(stored.observationIds, observationIds)
  );
}

/** Version 1 skipped some reports, and published each of their Observations as a report. */
function isRegroupedReport(
  { report, observationIds, storedVersion }: ComparedResource,
  repeatedIds: Set<string>,
): boolean {
  return (
    !storedVersion &&
    report?.conclusion === null &&
    observationIds.length > 0 &&
    observationIds.every((id) => repeatedIds.has(id))
  );
}

/** A resource that version 1 stored gets complete rows when it is sent again, but no notification. */
export async function markRepeatedVersion1Resources(
  transaction: Transaction,
  resources: ComparedResource[],
): Promise<ComparedResource[]> {
  const candidates = resources.filter(
    ({ outcome, storedVersion }) =>
      outcome === 'imported' && storedVersion && hasVersion1Hash(storedVersion),
  );
  if (candidates.length === 0) return resources;

  const candidateIds = candidates.map(({ id }) => id);
  const storedReports = await findStoredReports(transaction, candidateIds);
  const storedValues = await findStoredValues(transaction, candidateIds);
  const repeatedResources = candidates.filter((resource) =>
    resource.resourceType === 'Observation'
      ? isSameObservation(resource, storedValues.get(resource.id))
      : isSameReport(resource, storedReports.get(resource.id)),
  );
  const repeatedIds = new Set(repeatedResources.map(({ id }) => id));

  return resources.map((resource) => {
    if (isRegroupedReport(resource, repeatedIds)) return { ...resource, shouldNotify: false };
    if (!repeatedIds.has(resource.id)) return resource;

    // An Observation that a retraction or an amendment has hidden must not become a report.
    const report = storedReports.has(resource.id) ? resource.report : null;
    return { ...resource, report, outcome: 'unchanged', shouldNotify: false };
  });
}
