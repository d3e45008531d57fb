import { ApiError } from '@portal/contract/errors';
import { createSigner, createVerifier } from 'fast-jwt';
import { computeKeyedHash } from './signing.ts';

const JWT_ALGORITHM = 'HS256';

/** A token only names a session row. The row decides whether the session is still valid. */
export interface SessionTokens {
  signToken: (sessionId: string) => string;
  /** Throws `unauthenticated` when `token` is malformed or its signature is invalid. */
  readSessionId: (token: string) => string;
}

export function createSessionTokens(signingSecret: string): SessionTokens {
  const key = computeKeyedHash(signingSecret, ['sessionToken']);
  const signPayload = createSigner({ key, algorithm: JWT_ALGORITHM, noTimestamp: true });
  const verifyToken = createVerifier({ key, algorithms: [JWT_ALGORITHM] });

  return {
    signToken: (sessionId) => signPayload({ jti: sessionId }),

    readSessionId: (token) => {
      try {
        return (verifyToken(token) as { jti: string }).jti;
      } catch {
        throw new ApiError('unauthenticated', 'The session token is missing or invalid');
      }
    },
  };
}
