import { hash } from 'node:crypto';
import type { OutcomeCounts } from '@portal/contract/fhir-bundles';
import { deriveUuid } from '../text/derive-uuid.ts';
import type { BundleEntry } from './bundle-index.ts';

export type ImportOutcome = keyof OutcomeCounts;

/** Every other status must have a lower rank. */
export const RETRACTED_STATUS_RANK = 4;

// Version 1 stored hashes with no prefix, of content in another format.
const CONTENT_HASH_PREFIX = '2:';

export interface VersionElements {
  /** The order in which a resource passes through its statuses. */
  statusRank: number;
  issued?: string;
  lastUpdated?: string;
}

export interface ResourceVersion {
  statusRank: number;
  issuedAt: string | null;
  updatedAt: string | null;
  contentHash: string;
  /** The id of the resource whose security label withholds this one, which can be its own id. */
  withheldBy: string | null;
}

export function deriveResourceId(patientId: string, sourceKey: string): string {
  return deriveUuid(`${patientId}/${sourceKey}`);
}

/** True when `entry` removes its stored version, so that its content is not read. */
export function isRetractedOrWithheld({ status, isWithheld }: BundleEntry): boolean {
  return status === 'entered-in-error' || isWithheld;
}

// PostgreSQL and Date read a date without a time, and a fraction of a millisecond, differently.
function normalizeTime(time: string | undefined): string | null {
  return time ? new Date(time).toISOString() : null;
}

/** `content` is what the patient sees, so a new export of the same record has the same hash. */
export function createVersion(
  { statusRank, issued, lastUpdated }: VersionElements,
  content: unknown,
): ResourceVersion {
  return {
    statusRank,
    issuedAt: normalizeTime(issued ?? lastUpdated),
    updatedAt: normalizeTime(lastUpdated),
    contentHash: CONTENT_HASH_PREFIX + hash('sha256', JSON.stringify(content), 'base64url'),
    withheldBy: null,
  };
}

/** Such a hash differs from that of `createVersion` even when the resource is the same. */
export function hasVersion1Hash({ contentHash }: ResourceVersion): boolean {
  return !contentHash.startsWith(CONTENT_HASH_PREFIX);
}

function isRetracted(version: ResourceVersion | undefined): boolean {
  return version?.statusRank === RETRACTED_STATUS_RANK;
}

export function isPublishedVersion(version: ResourceVersion | undefined): boolean {
  return version !== undefined && !isRetracted(version) && !version.withheldBy;
}

export function countOutcomes(resources: { outcome: ImportOutcome }[]): OutcomeCounts {
  const counts = { imported: 0, retracted: 0, unchanged: 0, outdated: 0 };
  for (const { outcome } of resources) counts[outcome] += 1;
  return counts;
}

/** Returns 0 when either time is unknown. */
function compareTimes(first: string | null, second: string | null): number {
  return first && second ? Date.parse(first) - Date.parse(second) : 0;
}

/**
 * For a resource whose `issued` is its creation time when it has no `lastUpdated`. Every update is
 * later than the creation, so such a time must not outdate a status that follows that of `stored`.
 */
export function omitEarlierCreationTime(
  elements: VersionElements,
  stored: ResourceVersion | undefined,
): VersionElements {
  const { statusRank, issued = null, lastUpdated } = elements;
  if (!stored || lastUpdated || statusRank <= stored.statusRank) return elements;

  return compareTimes(issued, stored.updatedAt) < 0 ? { statusRank } : elements;
}

function compareVersions(first: ResourceVersion, second: ResourceVersion): number {
  return compareTimes(first.issuedAt, second.issuedAt) || first.statusRank - second.statusRank;
}

/** A version that is not provably later could be a repeat of the one before the label. */
function canRemoveLabel(incoming: ResourceVersion, stored: ResourceVersion): boolean {
  if (incoming.issuedAt && !stored.issuedAt) return true;

  const updateOrder = compareTimes(incoming.updatedAt, stored.updatedAt);
  return (updateOrder || compareVersions(incoming, stored)) > 0;
}

/**
 * Versions are ordered by issue time, then by status. A retraction and a security label apply at
 * any issue time.
 */
export function determineOutcome(
  resourceId: string,
  incoming: ResourceVersion,
  stored: ResourceVersion | undefined,
): ImportOutcome {
  if (isRetracted(incoming)) return isRetracted(stored) ? 'unchanged' : 'retracted';
  if (!stored) return incoming.withheldBy ? 'retracted' : 'imported';

  if (incoming.withheldBy) {
    if (stored.withheldBy) return 'unchanged';
    return compareTimes(incoming.updatedAt, stored.updatedAt) < 0 ? 'outdated' : 'retracted';
  }

  if (incoming.contentHash === stored.contentHash) return 'unchanged';
  if (stored.withheldBy === resourceId && !canRemoveLabel(incoming, stored)) return 'outdated';
  return compareVersions(incoming, stored) < 0 ? 'outdated' : 'imported';
}

function selectLaterTime(first: string | null, second: string | null): string | null {
  return compareTimes(first, second) > 0 ? first : (second ?? first);
}

/** Keeps the later times, so that no version before them can be imported afterwards. */
export function mergeVersions(
  incoming: ResourceVersion,
  stored: ResourceVersion | undefined,
): ResourceVersion {
  if (!stored) return incoming;

  const { statusRank, contentHash, withheldBy } = incoming;
  return {
    statusRank: withheldBy ? Math.max(statusRank, stored.statusRank) : statusRank,
    issuedAt: selectLaterTime(incoming.issuedAt, stored.issuedAt),
    updatedAt: selectLaterTime(incoming.updatedAt, stored.updatedAt),
    contentHash,
    withheldBy: withheldBy ?? (isRetracted(incoming) ? stored.withheldBy : null),
  };
}
