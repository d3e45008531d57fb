import { ApiError } from '@portal/contract/errors';
import { createSigner, createVerifier } from 'fast-jwt';
import { computeKeyedHash } from './signing.ts';

const JWT_ALGORITHM = 'HS256';

interface TokenClaims {
  sessionId: string;
  /** Identifies the account after the session row has been deleted. It grants no access. */
  userId: string;
}

/** A token names a session row. The row decides whether the session is still valid. */
export interface SessionTokens {
  signToken: (claims: TokenClaims) => string;
  /** Throws `unauthenticated` when `token` is malformed or its signature is invalid. */
  readClaims: (token: string) => TokenClaims;
}

export function createSessionTokens(signingSecret: string): SessionTokens {
  const key = computeKeyedHash(signingSecret, ['sessionToken']);
  const signPayload = createSigner({ key, algorithm: JWT_ALGORITHM, noTimestamp: true });
  const verifyToken = createVerifier({ key, algorithms: [JWT_ALGORITHM] });

  return {
    signToken: ({ sessionId, userId }) => signPayload({ jti: sessionId, sub: userId }),

    readClaims: (token) => {
      try {
        const { jti, sub } = verifyToken(token) as { jti: string; sub: string };
        return { sessionId: jti, userId: sub };
      } catch {
        throw new ApiError('unauthenticated', 'The session token is missing or invalid');
      }
    },
  };
}
