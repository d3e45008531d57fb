import DataLoader from 'dataloader';
import type { Database } from '../database/database.ts';
import type { Clock } from '../ports/clock.ts';
import { listSessionsByKey, type SessionKey, type SessionRow } from './session-repository.ts';

export type SessionLoader = DataLoader<SessionKey, SessionRow | undefined>;

/**
 * Reads the sessions of all requests in one event loop iteration with a single query. It caches
 * nothing, so a sign-out or a revoked consent applies to the next request.
 */
export function createSessionLoader(database: Database, clock: Clock): SessionLoader {
  async function loadSessions(keys: readonly SessionKey[]): Promise<(SessionRow | undefined)[]> {
    const rows = await listSessionsByKey(database, keys, clock.now());
    const rowByKeyIndex = new Map(rows.map((row) => [row.keyIndex, row]));

    return keys.map((_key, keyIndex) => rowByKeyIndex.get(keyIndex));
  }

  return new DataLoader(loadSessions, { cache: false, batchScheduleFn: setImmediate });
}
