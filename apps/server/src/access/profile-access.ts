import { ApiError } from '@portal/contract/errors';
import { idSchema } from '@portal/contract/fields';
import type { ServerDependencies } from '../server-dependencies.ts';
import { requireValidSession, type Session } from './sessions.ts';

declare const authorizedBrand: unique symbol;

/** A profile that the session's user owns, in any consent status. */
export interface OwnedProfile {
  id: string;
  ownerUserId: string;
  /** The hospital's patient record, when the profile is linked to one. */
  patientId: string | null;
  /** False for a relative, whose records the user reads as a caregiver. */
  isSelf: boolean;
  hasActiveConsent: boolean;
  /** The time of the access check. */
  authorizedAt: Date;
}

/** Proof of ownership and active consent. Only `requireProfileAccess` creates one. */
export type AuthorizedProfile = OwnedProfile & { readonly [authorizedBrand]: true };

type AccessDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'sessionLoader'>;

// A missing profile and a forbidden one get the same error, so that neither is revealed.
function createProfileNotFoundError(): ApiError {
  return new ApiError('not_found', 'profileId is not an accessible profile of this account');
}

/** Also checks that the session is valid. `sessionId` must come from a verified signature. */
export async function requireProfileOwnership(
  dependencies: AccessDependencies,
  { id: sessionId }: Pick<Session, 'id'>,
  profileId: string,
): Promise<OwnedProfile> {
  const row = await dependencies.sessionLoader.load({
    sessionId,
    profileId: idSchema.safeParse(profileId).data,
  });

  const session = await requireValidSession(dependencies, row);
  if (!row?.profileId) throw createProfileNotFoundError();

  const { patientId, isSelf, hasActiveConsent } = row;
  return {
    id: row.profileId,
    ownerUserId: session.userId,
    patientId,
    isSelf,
    hasActiveConsent,
    authorizedAt: dependencies.clock.now(),
  };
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
