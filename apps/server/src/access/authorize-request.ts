import { ApiError, hasErrorCode } from '@portal/contract/errors';
import type { RouteAccess } from '@portal/contract/route';
import type { FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../server-dependencies.ts';
import { isUserDeleted } from './deleted-user-repository.ts';
import {
  requireProfileAccess,
  requireProfileOwnership,
  type AuthorizedProfile,
  type OwnedProfile,
} from './profile-access.ts';
import { requireSessionById, type Session } from './sessions.ts';
import { isSameSecret } from './signing.ts';

/** What a handler receives for each access level. */
export interface AuthorizationByAccess {
  public: object;
  backOffice: object;
  session: { session: Session };
  profile: { session: Session; profile: AuthorizedProfile };
  profileLink: { session: Session; profile: OwnedProfile };
}

export async function authorizeRequest(
  dependencies: ServerDependencies,
  access: RouteAccess,
  request: FastifyRequest,
): Promise<AuthorizationByAccess[RouteAccess]> {
  if (access === 'public') return {};

  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';

  if (access === 'backOffice') {
    if (isSameSecret(token, dependencies.configuration.BACK_OFFICE_API_KEY)) return {};
    throw new ApiError('unauthenticated', 'The Bearer token is not BACK_OFFICE_API_KEY');
  }

  const { sessionId, userId } = dependencies.sessionTokens.readClaims(token);

  try {
    if (access === 'session') return { session: await requireSessionById(dependencies, sessionId) };

    const { profileId } = request.params as { profileId: string };
    const requireProfile =
      access === 'profileLink' ? requireProfileOwnership : requireProfileAccess;
    const profile = await requireProfile(dependencies, { id: sessionId }, profileId);

    return { session: { id: sessionId, userId: profile.ownerUserId }, profile };
  } catch (error) {
    const hasSessionEnded = hasErrorCode(error, 'unauthenticated');
    if (hasSessionEnded && (await isUserDeleted(dependencies.database, userId)))
      throw new ApiError('account_deleted', 'The account of the session token has been deleted');
    throw error;
  }
}
