import type { Actor } from '@portal/contract/actor';
import { HOUR_MS } from '@portal/contract/durations';
import type { RouteDefinition } from '@portal/contract/route';
import { LruMap } from 'toad-cache';
import type { Database } from '../../database/database.ts';
import { splitIntoBatches } from '../../imports/import-row.ts';
import type { Clock } from '../../ports/clock.ts';
import { insertEntries, listRecentReads, type NewEntry } from './entry-repository.ts';

const REPEATED_READ_INTERVAL_MS = HOUR_MS;
const MAX_CACHED_READ_COUNT = 50_000;

/** Who calls which route. */
export interface Requester {
  actor: Actor;
  route: RouteDefinition;
}

/** Only another person's data is logged, so an account in the log is a caregiver. */
function identifyActor(actor: Actor): Pick<NewEntry, 'actorKind' | 'actorId'> {
  switch (actor.kind) {
    case 'account':
      return { actorKind: 'caregiver', actorId: actor.userId };
    case 'staff':
      return { actorKind: 'staff', actorId: actor.staffId };
    case 'clinician':
      return { actorKind: 'clinician', actorId: actor.doctorId };
    case 'integration':
      return { actorKind: 'integration', actorId: null };
    case 'relative':
    case 'system':
      throw new Error(`actor.kind=${actor.kind} cannot call a route that has a recordKind`);
  }
}

export function getAction({ method, isRead }: RouteDefinition): NewEntry['action'] {
  return method === 'GET' || isRead ? 'read' : 'change';
}

export function buildEntry({ actor, route }: Requester, now: Date): NewEntry {
  const { method, path, recordKind } = route;
  if (!recordKind) throw new Error(`${method} ${path} has no recordKind to log`);

  return {
    ...identifyActor(actor),
    occurredAt: now.toISOString(),
    action: getAction(route),
    recordKind,
    route: `${method} ${path}`,
  };
}

function buildCacheKey({ actorId, recordKind }: NewEntry, subjectId: string): string {
  return [actorId, recordKind, subjectId].join();
}

export class AccessLog {
  readonly #clock: Clock;
  /** The time of the stored entry of recent reads. A repeated read therefore needs no query. */
  readonly #readTimeByKey = new LruMap<number>(MAX_CACHED_READ_COUNT);

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  /** `database` can be a transaction only for a change, because a rollback would not reach the cache. */
  async addEntries(
    database: Database,
    { actor, route }: Requester,
    subjectIds: Iterable<string>,
  ): Promise<void> {
    const distinctIds = [...new Set(subjectIds)];
    if (!route.recordKind || distinctIds.length === 0) return;

    const entry = buildEntry({ actor, route }, this.#clock.now());

    for (const batch of splitIntoBatches(distinctIds)) {
      if (entry.action === 'read') await this.#addReads(database, entry, batch);
      else await insertEntries(database, entry, batch);
    }
  }

  async #addReads(database: Database, entry: NewEntry, subjectIds: string[]): Promise<void> {
    const readTime = Date.parse(entry.occurredAt);
    const minTime = readTime - REPEATED_READ_INTERVAL_MS;

    const uncachedIds = subjectIds.filter(
      (subjectId) => (this.#readTimeByKey.get(buildCacheKey(entry, subjectId)) ?? 0) <= minTime,
    );
    if (uncachedIds.length === 0) return;

    // Another process may have stored the entry.
    const minOccurredAt = new Date(minTime).toISOString();
    const storedReads = await listRecentReads(database, entry, uncachedIds, minOccurredAt);
    const storedTimeById = new Map(
      storedReads.map(({ subjectId, occurredAt }) => [subjectId, Date.parse(occurredAt)]),
    );

    const newIds = uncachedIds.filter((subjectId) => !storedTimeById.has(subjectId));
    if (newIds.length > 0) await insertEntries(database, entry, newIds);

    for (const subjectId of uncachedIds) {
      const entryTime = storedTimeById.get(subjectId) ?? readTime;
      this.#readTimeByKey.set(buildCacheKey(entry, subjectId), entryTime);
    }
  }
}
