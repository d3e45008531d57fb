import { ApiError } from '@portal/contract/errors';
import { idSchema } from '@portal/contract/fields';
import { sql, type RawBuilder } from 'kysely';
import type { ServerDependencies } from '../server-dependencies.ts';
import type { Session } from './sessions.ts';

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
export function buildActiveConsentCondition(now: Date): RawBuilder<boolean> {
  return sql`(
    profiles.consent_status = 'active'
    and coalesce(profiles.consent_expires_at > ${now}, true)
  )`;
}

// A missing profile and a forbidden one get the same error, so that neither is revealed.
function createProfileNotFoundError(): ApiError {
  return new ApiError('not_found', 'profileId is not an accessible profile of this account');
}

export async function requireProfileOwnership(
  { database, clock }: AccessDependencies,
  session: Session,
  profileId: string,
): Promise<OwnedProfile> {
  if (!idSchema.safeParse(profileId).success) throw createProfileNotFoundError();

  return database
    .selectFrom('profiles')
    .select([
      'id',
      'ownerUserId',
      'patientId',
      buildActiveConsentCondition(clock.now()).as('hasActiveConsent'),
    ])
    .where('id', '=', profileId)
    .where('ownerUserId', '=', session.userId)
    .executeTakeFirstOrThrow(() => createProfileNotFoundError());
}

export async function requireProfileAccess(
  dependencies: AccessDependencies,
  session: Session,
  profileId: string,
): Promise<AuthorizedProfile> {
  const profile = await requireProfileOwnership(dependencies, session, profileId);
  if (!profile.hasActiveConsent) throw createProfileNotFoundError();

  return profile as AuthorizedProfile;
}
