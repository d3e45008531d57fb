import { ApiError } from '@portal/contract/errors';
import { idSchema } from '@portal/contract/fields';
import { sql, type RawBuilder } from 'kysely';
import { defineQuery, type Placeholders, type QueryValue } from '../database/compiled-query.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { requireValidSession, selectSession, type Session } from './sessions.ts';

declare const authorizedBrand: unique symbol;

/** A profile that the session's user owns, in any consent status. */
export interface OwnedProfile {
  id: string;
  ownerUserId: string;
  /** The hospital's patient record, when the profile is linked to one. */
  patientId: string | null;
  hasActiveConsent: boolean;
}

/** Proof of ownership and active consent. Only `requireProfileAccess` creates one. */
export type AuthorizedProfile = OwnedProfile & { readonly [authorizedBrand]: true };

type AccessDependencies = Pick<ServerDependencies, 'database' | 'clock'>;

/** True for a row of `profiles` whose consent is active and has not expired at `now`. */
export function buildActiveConsentCondition(now: QueryValue<Date>): RawBuilder<boolean> {
  return sql`(
    profiles.consent_status = 'active'
    and coalesce(profiles.consent_expires_at > ${now}, true)
  )`;
}

// A missing profile and a forbidden one get the same error, so that neither is revealed.
function createProfileNotFoundError(): ApiError {
  return new ApiError('not_found', 'profileId is not an accessible profile of this account');
}

const querySessionWithProfile = defineQuery(
  (database, values: Placeholders<{ sessionId: string; profileId: string | null; now: Date }>) =>
    selectSession(database, values)
      .leftJoin('profiles', (join) =>
        join
          .onRef('profiles.ownerUserId', '=', 'sessions.userId')
          .on('profiles.id', '=', values.profileId),
      )
      .select([
        'profiles.id as profileId',
        'profiles.patientId',
        buildActiveConsentCondition(values.now).as('hasActiveConsent'),
      ]),
);

/** Also checks that the session is valid. `sessionId` must come from a verified signature. */
export async function requireProfileOwnership(
  dependencies: AccessDependencies,
  { id: sessionId }: Pick<Session, 'id'>,
  profileId: string,
): Promise<OwnedProfile> {
  const [row] = await querySessionWithProfile(dependencies.database, {
    sessionId,
    profileId: idSchema.safeParse(profileId).data ?? null,
    now: dependencies.clock.now(),
  });

  const session = await requireValidSession(dependencies, row);
  if (!row?.profileId) throw createProfileNotFoundError();

  const { patientId, hasActiveConsent } = row;
  return { id: row.profileId, ownerUserId: session.userId, patientId, hasActiveConsent };
}

export async function requireProfileAccess(
  dependencies: AccessDependencies,
  session: Pick<Session, 'id'>,
  profileId: string,
): Promise<AuthorizedProfile> {
  const profile = await requireProfileOwnership(dependencies, session, profileId);
  if (!profile.hasActiveConsent) throw createProfileNotFoundError();

  return profile as AuthorizedProfile;
}
