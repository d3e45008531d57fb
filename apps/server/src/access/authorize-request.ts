import type { Actor } from '@portal/contract/actor';
import { ApiError, hasErrorCode } from '@portal/contract/errors';
import type { RouteAccess, RouteDefinition } from '@portal/contract/route';
import type { FastifyRequest } from 'fastify';
import type { ConsentParties } from '../profiles/consent-repository.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { requireCurrentRoom, requireLinkRoom, requireParticipantRoom } from './call-access.ts';
import type { CallRoom } from './call-room-repository.ts';
import { verifyDownloadToken, verifyRoomToken, type Participant } from './call-tokens.ts';
import { isUserDeleted } from './deleted-user-repository.ts';
import { verifyDownloadGrant } from './download-urls.ts';
import {
  requireProfileAccess,
  requireProfileOwnership,
  type AuthorizedProfile,
  type OwnedProfile,
} from './profile-access.ts';
import { verifyRevocationLink } from './revocation-link.ts';
import { requireSessionById, type Session } from './sessions.ts';
import {
  authorizeBackOffice,
  authorizeStaff,
  type BackOfficeAuthorization,
  type StaffAuthorization,
} from './staff-access.ts';

interface AccountAuthorization {
  actor: Actor;
  session: Session;
}

interface CallAuthorization {
  actor: Actor;
  room: CallRoom;
}

/** What a handler receives for each access level. */
export interface AuthorizationByAccess {
  public: object;
  session: AccountAuthorization;
  profile: AccountAuthorization & { profile: AuthorizedProfile };
  profileLink: AccountAuthorization & { profile: OwnedProfile };
  downloadUrl: AccountAuthorization & { profile: AuthorizedProfile };
  revocationLink: { actor: Actor; parties: ConsentParties };
  callLink: CallAuthorization;
  callDownloadUrl: CallAuthorization;
  callRoom: CallAuthorization & { participant: Participant };
  staffSession: StaffAuthorization;
  backOffice: BackOfficeAuthorization;
}

/** The parts of a request that can hold a credential. They have not been validated yet. */
interface Credentials {
  token: string;
  params: Partial<Record<string, string>>;
  query: Record<string, unknown>;
}

function buildAccountAuthorization(session: Session): AccountAuthorization {
  return { actor: { kind: 'account', userId: session.userId }, session };
}

function buildClinicianAuthorization(room: CallRoom): CallAuthorization {
  return { actor: { kind: 'clinician', doctorId: room.doctorId }, room };
}

async function authorizeAccount(
  dependencies: ServerDependencies,
  access: 'session' | 'profile' | 'profileLink',
  { token, params: { profileId = '' } }: Credentials,
): Promise<AuthorizationByAccess[typeof access]> {
  const { sessionId, userId } = dependencies.sessionTokens.readClaims(token);

  try {
    if (access === 'session')
      return buildAccountAuthorization(await requireSessionById(dependencies, sessionId));

    const requireProfile =
      access === 'profileLink' ? requireProfileOwnership : requireProfileAccess;
    const profile = await requireProfile(dependencies, { id: sessionId }, profileId);
    return {
      ...buildAccountAuthorization({ id: sessionId, userId: profile.ownerUserId }),
      profile,
    };
  } catch (error) {
    const hasSessionEnded = hasErrorCode(error, 'unauthenticated');
    if (hasSessionEnded && (await isUserDeleted(dependencies.database, userId)))
      throw new ApiError('account_deleted', 'The account of the session token has been deleted');

    throw error;
  }
}

async function authorizeProfile(
  dependencies: ServerDependencies,
  route: RouteDefinition,
  credentials: Credentials,
): Promise<AuthorizationByAccess['profile']> {
  const authorization = (await authorizeAccount(
    dependencies,
    'profile',
    credentials,
  )) as AuthorizationByAccess['profile'];

  if (route.isSelfOnly && !authorization.profile.isSelf)
    throw new ApiError('not_found', `${route.path} requires a profileId with relation=self`);

  return authorization;
}

/** Repeats the session and consent checks of the request that issued the URL. */
async function authorizeDownloadUrl(
  dependencies: ServerDependencies,
  { query }: Credentials,
): Promise<AuthorizationByAccess['downloadUrl']> {
  const { sessionId, profileId } = verifyDownloadGrant(dependencies, query);
  const profile = await requireProfileAccess(dependencies, { id: sessionId }, profileId);

  return { ...buildAccountAuthorization({ id: sessionId, userId: profile.ownerUserId }), profile };
}

async function authorizeRelative(
  dependencies: ServerDependencies,
  { params: { relativeId = '', signature = '' } }: Credentials,
): Promise<AuthorizationByAccess['revocationLink']> {
  const parties = await verifyRevocationLink(dependencies, { relativeId, signature });
  if (!parties) throw new ApiError('not_found', 'signature is not valid for relativeId');

  return { actor: { kind: 'relative', profileId: parties.profileId }, parties };
}

async function authorizeClinician(
  dependencies: ServerDependencies,
  access: 'callLink' | 'callDownloadUrl',
  { token, query, params: { callRoomId = '' } }: Credentials,
): Promise<CallAuthorization> {
  if (access === 'callLink')
    return buildClinicianAuthorization(await requireLinkRoom(dependencies, callRoomId, token));

  verifyDownloadToken(dependencies, callRoomId, String(query.token));
  return buildClinicianAuthorization(await requireCurrentRoom(dependencies, callRoomId));
}

async function authorizeParticipant(
  dependencies: ServerDependencies,
  { token, params: { callRoomId = '' } }: Credentials,
): Promise<AuthorizationByAccess['callRoom']> {
  const participant = verifyRoomToken(dependencies, callRoomId, token);
  const room = await requireParticipantRoom(dependencies, participant, callRoomId);
  if (participant.role === 'clinician')
    return { ...buildClinicianAuthorization(room), participant };

  const session = await requireSessionById(dependencies, participant.sessionId);
  return { ...buildAccountAuthorization(session), room, participant };
}

/** The one access check of every route. `token` is the Bearer token, or that of a WebSocket. */
export async function authorizeRequest(
  dependencies: ServerDependencies,
  route: RouteDefinition,
  request: FastifyRequest,
  token: string,
): Promise<AuthorizationByAccess[RouteAccess]> {
  const { access } = route;
  const credentials = { token, params: request.params, query: request.query } as Credentials;

  switch (access) {
    case 'public':
      return {};
    case 'session':
    case 'profileLink':
      return authorizeAccount(dependencies, access, credentials);
    case 'profile':
      return authorizeProfile(dependencies, route, credentials);
    case 'downloadUrl':
      return authorizeDownloadUrl(dependencies, credentials);
    case 'revocationLink':
      return authorizeRelative(dependencies, credentials);
    case 'callLink':
    case 'callDownloadUrl':
      return authorizeClinician(dependencies, access, credentials);
    case 'callRoom':
      return authorizeParticipant(dependencies, credentials);
    case 'staffSession':
      return authorizeStaff(dependencies, request);
    case 'backOffice':
      return authorizeBackOffice(dependencies, route, request, token);
  }
}
