import DataLoader from 'dataloader';
import { sql, type Selectable } from 'kysely';
import { defineQuery, type Placeholders } from '../database/compiled-query.ts';
import type { Database } from '../database/database.ts';
import type { Sessions } from '../database/tables.generated.ts';
import type { Clock } from '../ports/clock.ts';
import { buildActiveConsentCondition } from '../profiles/consent-conditions.ts';

/** Both values must be valid UUIDs, because a query error fails every key of the batch. */
interface SessionKey {
  sessionId: string;
  profileId?: string;
}

export interface SessionRow extends Selectable<Sessions> {
  /** Null unless the session's user owns the `profileId` of the key. */
  profileId: string | null;
  patientId: string | null;
  hasActiveConsent: boolean;
}

export type SessionLoader = DataLoader<SessionKey, SessionRow | undefined>;

// `limit 1` forces index probes per key, whatever number of keys the planner expects.
const querySessions = defineQuery(
  (_database, { keysJson, now }: Placeholders<{ keysJson: string; now: Date }>) =>
    sql<SessionRow & { keyIndex: number }>`
      select (keys.ordinality - 1)::integer as key_index, session.*
      from jsonb_array_elements(${keysJson}) with ordinality as keys (key)
      cross join lateral (
        select
          sessions.id, sessions.user_id, sessions.created_at, sessions.last_used_at,
          profiles.id as profile_id, profiles.patient_id,
          ${buildActiveConsentCondition(now)} is true as has_active_consent
        from sessions
        left join profiles
          on profiles.id = (key ->> 'profileId')::uuid and profiles.owner_user_id = sessions.user_id
        where sessions.id = (key ->> 'sessionId')::uuid
        limit 1
      ) as session
    `,
);

/**
 * Reads the sessions of all requests in one event loop iteration with a single query. It caches
 * nothing, so a sign-out or a revoked consent applies to the next request.
 */
export function createSessionLoader(database: Database, clock: Clock): SessionLoader {
  async function loadSessions(keys: readonly SessionKey[]): Promise<(SessionRow | undefined)[]> {
    const rows = await querySessions(database, {
      keysJson: JSON.stringify(keys),
      now: clock.now(),
    });
    const rowByKeyIndex = new Map(rows.map((row) => [row.keyIndex, row]));

    return keys.map((_key, keyIndex) => rowByKeyIndex.get(keyIndex));
  }

  return new DataLoader(loadSessions, { cache: false, batchScheduleFn: setImmediate });
}
