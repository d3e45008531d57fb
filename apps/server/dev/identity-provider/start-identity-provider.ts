import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { routes } from '@portal/contract/route-table';
import Provider, { type Configuration } from 'oidc-provider';
import { createMemoryAdapter } from './memory-adapter.ts';
import { SAMPLE_STAFF, type ProviderAccount } from './sample-staff.ts';

const CLIENT_ID = 'console';
const CLIENT_SECRET = 'local-client-secret-not-for-production';
const LIFETIME_SECONDS = 3600;

export interface LocalIdentityProvider {
  /** The server's variables for this provider. */
  environment: Record<
    'OIDC_ISSUER' | 'OIDC_CLIENT_ID' | 'OIDC_CLIENT_SECRET' | 'STAFF_URL',
    string
  >;
  stop: () => Promise<void>;
}

function renderAccountPage(accounts: ProviderAccount[]): string {
  const links = accounts.map(
    ({ sub, name, roles }) => `<li><a href="?account=${sub}">${name} (${String(roles)})</a></li>`,
  );

  return `<!doctype html><html lang="en"><title>Local sign-in</title>
<body style="font: 17px/2 system-ui; max-width: 30rem; margin: 4rem auto">
<h1>Local sign-in</h1><p>Choose a sample staff member.</p><ul>${links.join('')}</ul>`;
}

function buildConfiguration(staffUrl: string, accounts: ProviderAccount[]): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  return {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: CLIENT_SECRET,
        redirect_uris: [staffUrl + routes.completeStaffSignIn.path],
      },
    ],
    pkce: { required: () => true },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { profile: ['name'], email: ['email', 'email_verified'], roles: ['roles'] },
    // Puts these claims in the ID token.
    conformIdTokenClaims: false,
    findAccount: (_context, accountId) => {
      const account = accounts.find(({ sub }) => sub === accountId);
      return account && { accountId, claims: () => account };
    },
    // The library's own pages load a remote font.
    features: { devInteractions: { enabled: false } },
    renderError: (context, error) => {
      context.body = error;
    },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  };
}

function addAccountPage(provider: Provider, accounts: ProviderAccount[]): void {
  provider.use(async (context, next) => {
    if (!context.path.startsWith('/interaction/')) return next() as Promise<void>;

    const accountId = context.URL.searchParams.get('account');
    if (!accountId) {
      context.body = renderAccountPage(accounts);
      return;
    }

    const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
    grant.addOIDCScope('openid profile email roles');
    const result = { login: { accountId }, consent: { grantId: await grant.save() } };
    context.redirect(await provider.interactionResult(context.req, context.res, result));
  });
}

/**
 * Starts an OpenID Connect provider on a free loopback port, for the server at `staffUrl`. It signs
 * in any of `accounts` without a password.
 */
export async function startIdentityProvider(
  staffUrl: string,
  accounts = SAMPLE_STAFF,
): Promise<LocalIdentityProvider> {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const issuer = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const provider = new Provider(issuer, buildConfiguration(staffUrl, accounts));
  addAccountPage(provider, accounts);
  const handleRequest = provider.callback();
  httpServer.on('request', (request, response) => void handleRequest(request, response));

  return {
    environment: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT_ID,
      OIDC_CLIENT_SECRET: CLIENT_SECRET,
      STAFF_URL: staffUrl,
    },
    stop: async () => {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
