import { MINUTE_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { computeKeyedHash } from '../../access/signing.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

const JWT_ALGORITHM = 'HS256';
const ROOM_TOKEN_LIFETIME_MS = MINUTE_MS;
const DOWNLOAD_TOKEN_LIFETIME_MS = MINUTE_MS;

export type Participant = { role: 'patient'; sessionId: string } | { role: 'clinician' };

type TokenDependencies = Pick<ServerDependencies, 'configuration' | 'clock'>;

interface TokenScope {
  purpose: 'roomToken' | 'linkToken' | 'downloadToken';
  callRoomId: string;
}

// Each purpose and room has its own key, so a token is valid for no other.
function deriveKey(
  { configuration }: TokenDependencies,
  { purpose, callRoomId }: TokenScope,
): Buffer {
  return Buffer.from(
    computeKeyedHash(configuration.SIGNING_SECRET, [purpose, callRoomId]),
    'base64url',
  );
}

function signToken(
  dependencies: TokenDependencies,
  scope: TokenScope,
  payload: JWTPayload,
  expiresAt: Date,
): Promise<string> {
  return new SignJWT(payload)
    .setProtectedHeader({ alg: JWT_ALGORITHM })
    .setExpirationTime(expiresAt)
    .sign(deriveKey(dependencies, scope));
}

async function verifyToken<Payload>(
  dependencies: TokenDependencies,
  scope: TokenScope,
  token: string,
): Promise<Payload> {
  try {
    const { payload } = await jwtVerify<Payload>(token, deriveKey(dependencies, scope), {
      algorithms: [JWT_ALGORITHM],
      currentDate: dependencies.clock.now(),
    });
    return payload;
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
): Promise<string> {
  const expiresAt = new Date(dependencies.clock.now().getTime() + ROOM_TOKEN_LIFETIME_MS);
  return signToken(dependencies, { purpose: 'roomToken', callRoomId }, participant, expiresAt);
}

export function verifyRoomToken(
  dependencies: TokenDependencies,
  callRoomId: string,
  token: string,
): Promise<Participant> {
  return verifyToken(dependencies, { purpose: 'roomToken', callRoomId }, token);
}

export function signLinkToken(
  dependencies: TokenDependencies,
  callRoomId: string,
  expiresAt: Date,
): Promise<string> {
  return signToken(dependencies, { purpose: 'linkToken', callRoomId }, {}, expiresAt);
}

export async function verifyLinkToken(
  dependencies: TokenDependencies,
  callRoomId: string,
  token: string,
): Promise<void> {
  await verifyToken(dependencies, { purpose: 'linkToken', callRoomId }, token);
}

export function signDownloadToken(
  dependencies: TokenDependencies,
  callRoomId: string,
): Promise<string> {
  const expiresAt = new Date(dependencies.clock.now().getTime() + DOWNLOAD_TOKEN_LIFETIME_MS);
  return signToken(dependencies, { purpose: 'downloadToken', callRoomId }, {}, expiresAt);
}

export async function verifyDownloadToken(
  dependencies: TokenDependencies,
  callRoomId: string,
  token: string,
): Promise<void> {
  await verifyToken(dependencies, { purpose: 'downloadToken', callRoomId }, token);
}
