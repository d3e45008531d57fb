import { buildRoutePath } from '@portal/contract/api-client';
import type { DownloadGrant } from '@portal/contract/documents';
import { MINUTE_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { ServerDependencies } from '../server-dependencies.ts';
import { addMilliseconds } from '../time/instants.ts';
import { computeKeyedHash, isSameSecret } from './signing.ts';

const DOWNLOAD_URL_LIFETIME_MS = MINUTE_MS;

function signGrant(signingSecret: string, grant: DownloadGrant): string {
  return computeKeyedHash(signingSecret, [
    'documentDownload',
    grant.documentId,
    grant.profileId,
    grant.sessionId,
    grant.expiresAt,
  ]);
}

export function createDownloadUrl(
  { configuration, clock }: Pick<ServerDependencies, 'configuration' | 'clock'>,
  subject: Omit<DownloadGrant, 'expiresAt'>,
): { url: string; expiresAt: string } {
  const grant = { ...subject, expiresAt: addMilliseconds(clock.now(), DOWNLOAD_URL_LIFETIME_MS) };
  const signature = signGrant(configuration.SIGNING_SECRET, grant);
  const path = buildRoutePath(routes.downloadDocumentFile, { query: { ...grant, signature } });

  return { url: configuration.PUBLIC_URL + path, expiresAt: grant.expiresAt };
}

/** Returns the grant in `query` if its signature is authentic and has not expired. */
export function verifyDownloadGrant(
  { configuration, clock }: Pick<ServerDependencies, 'configuration' | 'clock'>,
  query: unknown,
): DownloadGrant {
  const grant = routes.downloadDocumentFile.query.safeParse(query).data;
  const isAuthentic =
    grant && isSameSecret(grant.signature, signGrant(configuration.SIGNING_SECRET, grant));

  if (!isAuthentic || Date.parse(grant.expiresAt) < clock.now().getTime()) {
    throw new ApiError('not_found', 'The download URL is invalid or has expired');
  }
  return grant;
}
