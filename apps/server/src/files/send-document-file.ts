import { buildDocumentFileName, type PatientDocument } from '@portal/contract/documents';
import type { FastifyReply } from 'fastify';
import type { ServerDependencies } from '../server-dependencies.ts';
import { openStoredFile } from './stored-files.ts';

/** The caller must have checked access to `document`. */
export async function sendDocumentFile(
  dependencies: Pick<ServerDependencies, 'fileStorage' | 'logger'>,
  reply: FastifyReply,
  document: Pick<PatientDocument, 'fileKey' | 'mimeType' | 'sizeBytes' | 'category' | 'date'>,
): Promise<void> {
  const content = await openStoredFile(dependencies, document.fileKey);

  await reply
    .type(document.mimeType)
    .header('content-length', document.sizeBytes)
    .header('content-disposition', `inline; filename="${buildDocumentFileName(document)}"`)
    .send(content);
}
