import { buildRoutePath } from '@portal/contract/api-client';
import type { RevocationLink } from '@portal/contract/family';
import { idSchema } from '@portal/contract/fields';
import { routes } from '@portal/contract/route-table';
import type { Configuration } from '../configuration.ts';
import { findConsentParties, type ConsentParties } from '../profiles/consent-repository.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { computeKeyedHash, isSameSecret } from './signing.ts';

/** Covers the address, so a link sent to a mistyped one stops working once it is corrected. */
function computeSignature(configuration: Configuration, parties: ConsentParties): string {
  const hash = computeKeyedHash(configuration.SIGNING_SECRET, [
    'consentRevocation',
    parties.profileId,
    parties.relativeEmail,
  ]);
  // Mail clients leave a trailing `-` or `_` of base64url out of the link.
  return Buffer.from(hash, 'base64url').toString('hex');
}

export function buildRevocationUrl(configuration: Configuration, parties: ConsentParties): string {
  const params = {
    relativeId: parties.profileId,
    signature: computeSignature(configuration, parties),
  };
  return configuration.PUBLIC_URL + buildRoutePath(routes.getRevocationPage, { params });
}

/** Returns undefined when the link is invalid or its account has been deleted. */
export async function verifyRevocationLink(
  { database, configuration }: Pick<ServerDependencies, 'database' | 'configuration'>,
  { relativeId, signature }: RevocationLink,
): Promise<ConsentParties | undefined> {
  if (!idSchema.safeParse(relativeId).success) return undefined;

  const parties = await findConsentParties(database, relativeId);
  if (!parties) return undefined;

  return isSameSecret(signature, computeSignature(configuration, parties)) ? parties : undefined;
}
