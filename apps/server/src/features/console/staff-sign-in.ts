import { routes } from '@portal/contract/route-table';
import {
  CONSOLE_PATH,
  SIGN_IN_RESULT_PATH,
  type SignInFailure,
} from '@portal/contract/staff-sessions';
import { computeKeyedHash } from '../../access/signing.ts';
import { createStaffSession, listStaffRoles } from '../../access/staff-sessions.ts';
import { getStaffUrl, type Configuration } from '../../configuration.ts';
import { requireRecord } from '../../http/require-record.ts';
import type { IdentityProvider, SignInChecks } from '../../ports/identity-provider.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';

interface SignInResult {
  resultUrl: string;
  sessionToken?: string;
}

function requireIdentityProvider({ identityProvider }: ServerDependencies): IdentityProvider {
  return requireRecord(identityProvider ?? undefined, 'OIDC_ISSUER');
}

/** `seed` is a random value that only the browser holds, so a sign-in in progress needs no row. */
function deriveChecks({ SIGNING_SECRET }: Configuration, seed: string): SignInChecks {
  return {
    state: computeKeyedHash(SIGNING_SECRET, ['staff-sign-in-state', seed]),
    nonce: computeKeyedHash(SIGNING_SECRET, ['staff-sign-in-nonce', seed]),
    codeVerifier: computeKeyedHash(SIGNING_SECRET, ['staff-sign-in-verifier', seed]),
  };
}

function buildRedirectUri(configuration: Configuration): string {
  return getStaffUrl(configuration) + routes.completeStaffSignIn.path;
}

function buildResultUrl(configuration: Configuration, failure?: SignInFailure): string {
  const url = `${getStaffUrl(configuration)}${CONSOLE_PATH}#${SIGN_IN_RESULT_PATH}`;
  return failure ? `${url}?failure=${failure}` : url;
}

/** Returns the URL to which the browser goes next. */
export async function startStaffSignIn(
  dependencies: ServerDependencies,
  seed: string,
): Promise<string> {
  const { configuration, logger } = dependencies;
  const identityProvider = requireIdentityProvider(dependencies);

  try {
    const checks = deriveChecks(configuration, seed);
    return await identityProvider.buildSignInUrl(buildRedirectUri(configuration), checks);
  } catch (err) {
    logger.error({ err }, 'Discovery at OIDC_ISSUER failed');
    return buildResultUrl(configuration, 'providerUnavailable');
  }
}

/** `requestUrl` is the path and query of the provider's redirect. */
export async function completeStaffSignIn(
  dependencies: ServerDependencies,
  requestUrl: string,
  seed: string | undefined,
): Promise<SignInResult> {
  const { configuration, logger } = dependencies;
  const identityProvider = requireIdentityProvider(dependencies);
  if (!seed) return { resultUrl: buildResultUrl(configuration, 'refused') };

  const callbackUrl = new URL(buildRedirectUri(configuration));
  callbackUrl.search = new URL(requestUrl, callbackUrl).search;

  const identity = await identityProvider
    .verifySignIn(callbackUrl, deriveChecks(configuration, seed))
    .catch((err: unknown) => logger.warn({ err }, 'Staff sign-in failed'));
  if (!identity) return { resultUrl: buildResultUrl(configuration, 'refused') };
  if (listStaffRoles(identity).length === 0)
    return { resultUrl: buildResultUrl(configuration, 'noRole') };

  return {
    resultUrl: buildResultUrl(configuration),
    sessionToken: await createStaffSession(dependencies, identity),
  };
}
