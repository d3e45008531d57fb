import { createHash } from 'node:crypto';
import type { OutcomeCounts } from '@portal/contract/lab-results';
import type { FhirVersion } from './fhir-schemas.ts';

export type ImportOutcome = keyof OutcomeCounts;

export interface ResourceVersion {
  statusRank: number;
  issuedAt: string | null;
  contentHash: string;
}

// The order in which a result passes through the statuses.
const RANK_BY_STATUS: Record<FhirVersion['status'], number> = {
  unknown: 0,
  registered: 0,
  partial: 1,
  preliminary: 1,
  final: 2,
  amended: 3,
  corrected: 3,
  appended: 3,
  cancelled: 3,
  'entered-in-error': 4,
};

/** `content` is what the patient sees, so a new export of the same result has the same hash. */
export function createVersion(
  { status, issued, meta }: FhirVersion,
  content: unknown,
): ResourceVersion {
  return {
    statusRank: RANK_BY_STATUS[status],
    issuedAt: normalizeTime(issued ?? meta?.lastUpdated),
    contentHash: computeContentHash(content),
  };
}

// PostgreSQL and Date read a date without a time, and a fraction of a millisecond, differently.
function normalizeTime(time: string | undefined): string | null {
  return time ? new Date(time).toISOString() : null;
}

/** An instant has the same hash at any UTC offset. */
function computeContentHash(content: unknown): string {
  const json = JSON.stringify(content, (key, value) =>
    key === 'effectiveAt' || key === 'effectiveText' ? Date.parse(value) : value,
  );
  return createHash('sha256').update(json).digest('base64url');
}

/** Returns 0 when either time is unknown. */
function compareIssueTimes(first: ResourceVersion, second: ResourceVersion): number {
  if (!first.issuedAt || !second.issuedAt) return 0;
  return Date.parse(first.issuedAt) - Date.parse(second.issuedAt);
}

/** Versions are ordered by issue time, then by status. A retraction applies at any issue time. */
export function determineOutcome(
  incoming: ResourceVersion,
  stored: ResourceVersion | undefined,
): ImportOutcome {
  if (incoming.contentHash === stored?.contentHash) return 'unchanged';
  if (incoming.statusRank === RANK_BY_STATUS['entered-in-error']) return 'retracted';
  if (!stored) return 'imported';

  const order = compareIssueTimes(incoming, stored) || incoming.statusRank - stored.statusRank;
  return order < 0 ? 'outdated' : 'imported';
}

/** Keeps the later issue time, so that no version before it can be imported afterwards. */
export function mergeVersions(
  incoming: ResourceVersion,
  stored: ResourceVersion | undefined,
): ResourceVersion {
  if (!stored?.issuedAt || compareIssueTimes(incoming, stored) > 0) return incoming;
  return { ...incoming, issuedAt: stored.issuedAt };
}
