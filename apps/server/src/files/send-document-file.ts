import { buildDocumentFileName, type PatientDocument } from '@portal/contract/documents';
import { ApiError } from '@portal/contract/errors';
import type { FastifyReply } from 'fastify';
import type { ServerDependencies } from '../server-dependencies.ts';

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
