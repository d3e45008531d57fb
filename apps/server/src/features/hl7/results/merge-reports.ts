import { RETRACTED_STATUS_RANK } from '../../../fhir/resource-versions.ts';
import { combineOrigins } from '../../../profiles/record-origin-repository.ts';
import { RANK_BY_STATUS } from '../../lab-results/lab-resource.ts';
import { compareWithStoredTime } from '../message-order.ts';
import type { ReportState, ResultValue, ResultVersion } from './report-state.ts';

/** A removal has no rank, because a sender can remove a value and add it again within one second. */
function findRank({ status, isWithheld }: ResultVersion): number | undefined {
  if (isWithheld) return RETRACTED_STATUS_RANK;
  return status && status !== 'entered-in-error' ? RANK_BY_STATUS[status] : undefined;
}

function compareRanks(incoming: ResultVersion, stored: ResultVersion): number {
  const [incomingRank, storedRank] = [findRank(incoming), findRank(stored)];
  return incomingRank === undefined || storedRank === undefined ? 0 : incomingRank - storedRank;
}

/** Versions are ordered by OBR-22, then MSH-7, then status, then arrival. */
export function isLatestVersion(
  incoming: ResultVersion,
  stored: ResultVersion | undefined,
  now: Date,
): boolean {
  if (!stored) return true;

  const order =
    compareWithStoredTime(incoming.reportedAt, stored.reportedAt, now) ||
    compareWithStoredTime(incoming.sentAt, stored.sentAt, now) ||
    compareRanks(incoming, stored);
  return order >= 0;
}

/** True when `report` has every value that `otherReport` shows. */
function hasAllValues(report: ReportState, otherReport: ReportState): boolean {
  const keys = new Set(report.values.map(({ key }) => key));

  return (
    keys.size > 0 &&
    otherReport.values.every(({ key, status }) => keys.has(key) || status === 'entered-in-error')
  );
}

/** Keeps the latest version of each key. The keys of `leadingItems` come first. */
function mergeItems<Item extends ResultVersion & { key: string }>(
  storedItems: Item[],
  incomingItems: Item[],
  now: Date,
  leadingItems: Item[] = [],
): Item[] {
  const storedByKey = new Map(storedItems.map((item) => [item.key, item]));
  const latestItems = incomingItems.filter((item) =>
    isLatestVersion(item, storedByKey.get(item.key), now),
  );

  // A repeated key keeps its first index and its last item.
  const items = [...leadingItems, ...storedItems, ...latestItems];
  return [...new Map(items.map((item) => [item.key, item])).values()];
}

/** Removes the last lines of a text that a shorter one has replaced. */
function omitSurplusLines(values: ResultValue[]): ResultValue[] {
  const firstLines = values.flatMap(({ line }) => (line?.number === 1 ? line : []));
  const countByTextKey = new Map(firstLines.map(({ textKey, count }) => [textKey, count]));

  return values.filter(
    ({ line }) =>
      !line || line.number <= (countByTextKey.get(line.textKey) ?? line.count ?? Infinity),
  );
}

/** Returns the values of `report`, with `canShowValues` on each file that was sent with one of the values, or after it. */
function markFiles(report: ReportState, otherReport: ReportState, now: Date): ResultValue[] {
  const results = [...report.values, ...otherReport.values].filter(
    ({ status, observations }) => status !== 'registered' && observations.length > 0,
  );

  return report.values.map((value) => {
    // Without a status, equal times count as the latest version.
    const version = { sentAt: value.sentAt, reportedAt: value.reportedAt };
    const canShowValues =
      value.files.length > 0 && results.some((result) => isLatestVersion(version, result, now));

    return canShowValues ? { ...value, canShowValues } : value;
  });
}

/** When `later` removes the last value, it also removes the earlier files that can show values. */
function removeOutdatedFiles(values: ResultValue[], later: ReportState): ResultValue[] {
  const hasRemoval = later.values.some(({ status }) => status === 'entered-in-error');
  if (!hasRemoval || values.some(({ observations }) => observations.length > 0)) return values;

  const { sentAt, reportedAt } = later;
  return values.map((value) =>
    value.canShowValues && !later.values.some(({ key }) => key === value.key)
      ? { ...value, sentAt, reportedAt, status: 'entered-in-error', files: [] }
      : value,
  );
}

function selectLaterIssueTime(first: ReportState, second: ReportState): string | undefined {
  if (!first.issuedAt || !second.issuedAt) return first.issuedAt ?? second.issuedAt;
  return Date.parse(first.issuedAt) > Date.parse(second.issuedAt)
    ? first.issuedAt
    : second.issuedAt;
}

function mergeVersions(stored: ReportState, incoming: ReportState, now: Date): ReportState {
  const [earlier, later] = isLatestVersion(incoming, stored, now)
    ? [stored, incoming]
    : [incoming, stored];
  // A complete message orders the values, and removes a note such as "Culture in progress".
  const isComplete = hasAllValues(later, earlier);
  const orderedValues = [later, earlier].find(
    (report) => hasAllValues(report, stored) && hasAllValues(report, incoming),
  )?.values;
  const storedValues = markFiles(stored, incoming, now);
  const incomingValues = markFiles(incoming, stored, now);
  const values = omitSurplusLines(mergeItems(storedValues, incomingValues, now, orderedValues));

  return {
    sentAt: later.sentAt,
    reportedAt: later.reportedAt,
    status: later.status ?? earlier.status,
    isWithheld: later.isWithheld ?? earlier.isWithheld,
    selfOnly: later.selfOnly ?? earlier.selfOnly,
    releaseAt: later.releaseAt ?? earlier.releaseAt,
    origins: combineOrigins(stored.origins, incoming.origins),
    code: later.code ?? earlier.code,
    categoryCodes: later.categoryCodes ?? earlier.categoryCodes,
    collectedAt: later.collectedAt ?? earlier.collectedAt,
    facility: later.facility ?? earlier.facility,
    note: isComplete ? later.note : (later.note ?? earlier.note),
    values: removeOutdatedFiles(values, later),
    finalizations: mergeItems(stored.finalizations, incoming.finalizations, now),
    issuedAt: selectLaterIssueTime(stored, incoming),
  };
}

function isRemoved({ status, values }: ReportState): boolean {
  const statuses = values.length > 0 ? values.map((value) => value.status) : [status];
  return statuses.every((itemStatus) => itemStatus === 'entered-in-error');
}

/** Combines the earlier messages of a report with `incoming`, in whatever order they were sent. */
export function mergeReports(
  storedStates: ReportState[],
  incoming: ReportState,
  now: Date,
): ReportState {
  // A report may have been removed from a duplicate patient and sent again for the surviving one.
  const currentStates = storedStates.every(isRemoved)
    ? storedStates
    : storedStates.filter((state) => !isRemoved(state));
  const report = currentStates.reduceRight(
    (merged, stored) => mergeVersions(stored, merged, now),
    incoming,
  );

  if (report.status === 'entered-in-error') return { ...report, note: undefined, values: [] };
  if (!report.isWithheld) return report;

  // The content of a withheld report is not stored.
  const values = report.values.map((value) => ({ ...value, observations: [], files: [] }));
  return { ...report, note: undefined, values, finalizations: [] };
}
