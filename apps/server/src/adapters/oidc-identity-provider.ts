import { emailSchema, nameSchema } from '@portal/contract/fields';
import type { Configuration as ClientConfiguration, IDToken } from 'openid-client';
import type { Configuration } from '../configuration.ts';
import type { IdentityProvider, StaffIdentity } from '../ports/identity-provider.ts';

const REQUEST_TIMEOUT_SECONDS = 10;
const STANDARD_SCOPE = 'openid profile email';

function readIdentity(claims: IDToken, rolesClaim: string): StaffIdentity {
  const email = emailSchema.safeParse(claims.email).data;

  return {
    issuer: claims.iss,
    subject: claims.sub,
    name: nameSchema.safeParse(claims.name).data ?? email ?? claims.sub,
    email: email && claims.email_verified !== false ? email : null,
    // AD FS sends a single role as a string.
    roleNames: [claims[rolesClaim]].flat().filter((value) => typeof value === 'string'),
  };
}

/** Uses the authorization code flow with PKCE. Null without `OIDC_ISSUER`. */
export async function createOidcIdentityProvider({
  OIDC_ISSUER,
  OIDC_CLIENT_ID,
  OIDC_CLIENT_SECRET,
  OIDC_ROLES_CLAIM,
}: Configuration): Promise<IdentityProvider | null> {
  if (!OIDC_ISSUER || !OIDC_CLIENT_ID) return null;

  const client = await import('openid-client');
  const issuerUrl = new URL(OIDC_ISSUER);

  // Runs for each sign-in, so that the server starts and serves patients while the provider is down.
  const discoverProvider = (): Promise<ClientConfiguration> =>
    client.discovery(issuerUrl, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, undefined, {
      timeout: REQUEST_TIMEOUT_SECONDS,
      // The configuration accepts HTTP for a loopback address only.
      execute: issuerUrl.protocol === 'http:' ? [client.allowInsecureRequests] : [],
    });

  return {
    buildSignInUrl: async (redirectUri, { state, nonce, codeVerifier }) => {
      const provider = await discoverProvider();
      // Some providers release the claim only for a scope of its name; others refuse an unknown scope.
      const hasRolesScope = provider.serverMetadata().scopes_supported?.includes(OIDC_ROLES_CLAIM);

      return client.buildAuthorizationUrl(provider, {
        redirect_uri: redirectUri,
        scope: hasRolesScope ? `${STANDARD_SCOPE} ${OIDC_ROLES_CLAIM}` : STANDARD_SCOPE,
        // On a shared computer, the provider's own session would undo a sign-out or an idle timeout.
        prompt: 'login',
        state,
        nonce,
        code_challenge: await client.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }).href;
    },

    verifySignIn: async (callbackUrl, { state, nonce, codeVerifier }) => {
      const tokens = await client.authorizationCodeGrant(await discoverProvider(), callbackUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error('The token response has no id_token');

      return readIdentity(claims, OIDC_ROLES_CLAIM);
    },
  };
}
