import { sql, type RawBuilder } from 'kysely';
import { buildActiveConsentCondition } from '../../profiles/consent-conditions.ts';
import { buildJoinedProfile, buildVisibilityCondition } from '../../profiles/record-visibility.ts';

export const IS_OPEN_CONVERSATION = sql<boolean>`(conversations.status <> 'closed')`;

export const IS_UNREAD_CONVERSATION = sql<boolean>`exists (
  select from notifications
  where notifications.subject_id = conversations.id
    and notifications.profile_id = conversations.profile_id
    and notifications.read_at is null
)`;

/** True for a row of `conversations`, joined with its profile, that the account can still read. */
export function buildReachableCondition(now: Date): RawBuilder<boolean> {
  return sql`(
    ${buildActiveConsentCondition(now)}
    and ${buildVisibilityCondition('conversations', buildJoinedProfile(now))}
    and (select deletion_requested_at is null from users where users.id = profiles.owner_user_id)
  ) is true`;
}
