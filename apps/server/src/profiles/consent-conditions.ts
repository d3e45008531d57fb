import { sql, type RawBuilder } from 'kysely';
import type { QueryValue } from '../database/compiled-query.ts';

/** True for a row of `profiles` whose consent is active and has not expired at `now`. */
export function buildActiveConsentCondition(now: QueryValue<Date>): RawBuilder<boolean> {
  return sql`(
    profiles.consent_status = 'active'
    and coalesce(profiles.consent_expires_at > ${now}, true)
  )`;
}
