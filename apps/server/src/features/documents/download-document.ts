import { buildRoutePath } from '@portal/contract/api-client';
import {
  buildDocumentFileName,
  type DownloadGrant,
  type PatientDocument,
} from '@portal/contract/documents';
import { MINUTE_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { FastifyReply } from 'fastify';
import { requireProfileAccess } from '../../access/profile-access.ts';
import { computeKeyedHash, isSameSecret } from '../../access/signing.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { addMilliseconds } from '../../time/instants.ts';
import { getDocument } from './document-repository.ts';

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

/** Checks the signature, then repeats the session and consent checks of the issuing request. */
export async function getGrantedDocument(
  dependencies: ServerDependencies,
  { signature, ...grant }: DownloadGrant & { signature: string },
): Promise<PatientDocument> {
  const { configuration, clock, database } = dependencies;

  const isAuthentic = isSameSecret(signature, signGrant(configuration.SIGNING_SECRET, grant));
  if (!isAuthentic || Date.parse(grant.expiresAt) < clock.now().getTime()) {
    throw new ApiError('not_found', 'The download URL is invalid or has expired');
  }

  const session = { id: grant.sessionId };
  const profile = await requireProfileAccess(dependencies, session, grant.profileId);
  return getDocument(database, profile, grant.documentId);
}

/** The caller must have checked access to `document`. */
export async function sendDocumentFile(
  { fileStorage, logger }: Pick<ServerDependencies, 'fileStorage' | 'logger'>,
  reply: FastifyReply,
  document: Pick<PatientDocument, 'fileKey' | 'mimeType' | 'sizeBytes' | 'category' | 'date'>,
): Promise<void> {
  const content = await fileStorage.openFile(document.fileKey).catch((err: unknown) => {
    logger.error({ err, fileKey: document.fileKey }, 'File read failed');
    throw new ApiError('storage_unavailable', 'The file could not be read from storage');
  });

  await reply
    .type(document.mimeType)
    .header('content-length', document.sizeBytes)
    .header('content-disposition', `inline; filename="${buildDocumentFileName(document)}"`)
    .send(content);
}
