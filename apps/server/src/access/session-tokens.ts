import { jwtVerify, SignJWT } from 'jose';
import { computeKeyedHash } from './signing.ts';

const JWT_ALGORITHM = 'HS256';

/** A token only names a session row. The row decides whether the session is still valid. */
export interface SessionTokens {
  signToken: (sessionId: string) => Promise<string>;
  /** Returns undefined when `token` is malformed or its signature is invalid. */
  readSessionId: (token: string) => Promise<string | undefined>;
}

export async function createSessionTokens(signingSecret: string): Promise<SessionTokens> {
  const keyBytes = Buffer.from(computeKeyedHash(signingSecret, ['sessionToken']), 'base64url');
  const key = await crypto.subtle.importKey(
    'raw',
    keyBytes,
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    signToken: (sessionId) =>
      new SignJWT().setProtectedHeader({ alg: JWT_ALGORITHM }).setJti(sessionId).sign(key),

    readSessionId: async (token) => {
      try {
        const { payload } = await jwtVerify(token, key, { algorithms: [JWT_ALGORITHM] });
        return payload.jti;
      } catch {
        return undefined;
      }
    },
  };
}
