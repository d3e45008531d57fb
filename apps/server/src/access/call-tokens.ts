import { MINUTE_MS, SECOND_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import { createSigner, createVerifier } from 'fast-jwt';
import type { ServerDependencies } from '../server-dependencies.ts';
import { computeKeyedHash } from './signing.ts';

const JWT_ALGORITHM = 'HS256';
const ROOM_TOKEN_LIFETIME_MS = MINUTE_MS;
const DOWNLOAD_TOKEN_LIFETIME_MS = MINUTE_MS;

export type Participant =
  { role: 'patient'; sessionId: string; profileId: string } | { role: 'clinician' };

/** `staffTokenHash` is absent when the API key has created the link. */
interface LinkIssuer {
  staffTokenHash?: string;
}

type TokenDependencies = Pick<ServerDependencies, 'configuration' | 'clock'>;

interface TokenScope {
  purpose: 'roomToken' | 'linkToken' | 'downloadToken';
  callRoomId: string;
}

// Each purpose and room has its own key, so a token is valid for no other.
function deriveKey(
  { configuration }: TokenDependencies,
  { purpose, callRoomId }: TokenScope,
): string {
  return computeKeyedHash(configuration.SIGNING_SECRET, [purpose, callRoomId]);
}

function signToken(
  dependencies: TokenDependencies,
  scope: TokenScope,
  payload: object,
  expiresAt: Date,
): string {
  const signPayload = createSigner({
    key: deriveKey(dependencies, scope),
    algorithm: JWT_ALGORITHM,
    noTimestamp: true,
  });
  return signPayload({ ...payload, exp: Math.floor(expiresAt.getTime() / SECOND_MS) });
}

function verifyToken(dependencies: TokenDependencies, scope: TokenScope, token: string): unknown {
  const readPayload = createVerifier({
    key: deriveKey(dependencies, scope),
    algorithms: [JWT_ALGORITHM],
    // fast-jwt accepts a token at exactly `exp`. One more millisecond makes `expiresAt` exclusive.
    clockTimestamp: dependencies.clock.now().getTime() + 1,
  });

  try {
    return readPayload(token);
  } catch {
    throw new ApiError(
      'unauthenticated',
      `${scope.purpose} is missing, expired or not valid for callRoomId=${scope.callRoomId}`,
    );
  }
}

export function signRoomToken(
  dependencies: TokenDependencies,
  callRoomId: string,
  participant: Participant,
): string {
  const expiresAt = new Date(dependencies.clock.now().getTime() + ROOM_TOKEN_LIFETIME_MS);
  return signToken(dependencies, { purpose: 'roomToken', callRoomId }, participant, expiresAt);
}

export function verifyRoomToken(
  dependencies: TokenDependencies,
  callRoomId: string,
  token: string,
): Participant {
  return verifyToken(dependencies, { purpose: 'roomToken', callRoomId }, token) as Participant;
}

export function signLinkToken(
  dependencies: TokenDependencies,
  callRoomId: string,
  issuer: LinkIssuer,
  expiresAt: Date,
): string {
  return signToken(dependencies, { purpose: 'linkToken', callRoomId }, issuer, expiresAt);
}

export function verifyLinkToken(
  dependencies: TokenDependencies,
  callRoomId: string,
  token: string,
): LinkIssuer {
  return verifyToken(dependencies, { purpose: 'linkToken', callRoomId }, token) as LinkIssuer;
}

export function signDownloadToken(dependencies: TokenDependencies, callRoomId: string): string {
  const expiresAt = new Date(dependencies.clock.now().getTime() + DOWNLOAD_TOKEN_LIFETIME_MS);
  return signToken(dependencies, { purpose: 'downloadToken', callRoomId }, {}, expiresAt);
}

export function verifyDownloadToken(
  dependencies: TokenDependencies,
  callRoomId: string,
  token: string,
): void {
  verifyToken(dependencies, { purpose: 'downloadToken', callRoomId }, token);
}
