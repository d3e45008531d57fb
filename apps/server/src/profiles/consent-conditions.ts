import { sql, type RawBuilder } from 'kysely';
import type { QueryValue } from '../database/query-value.ts';
import type { ConsentStatus } from '../database/tables.generated.ts';

/** True for a row of `profiles` whose consent is active and has not expired at `now`. */
export function buildActiveConsentCondition(now: QueryValue<Date>): RawBuilder<boolean> {
  return sql`(
    profiles.consent_status = 'active'
    and coalesce(profiles.consent_expires_at > ${now}, true)
  )`;
}

/** A guardian link is revoked from the moment that it expires, before the job has updated its row. */
export function buildCurrentConsentStatus(now: Date): RawBuilder<ConsentStatus> {
  return sql`case
    when ${buildActiveConsentCondition(now)} then 'active'
    when profiles.consent_status = 'pending' then 'pending'
    else 'revoked'
  end`;
}
