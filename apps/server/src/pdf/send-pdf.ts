import type { FastifyReply } from 'fastify';
import type { ServerDependencies } from '../server-dependencies.ts';
import type { PdfDefinition } from './pdf-definition.ts';
import { renderPdf } from './render-pdf.ts';

interface PdfResponse {
  requesterId: string;
  /** ASCII, because it is part of a header. */
  fileName: string;
  definition: PdfDefinition;
}

export async function sendPdf(
  { configuration }: Pick<ServerDependencies, 'configuration'>,
  reply: FastifyReply,
  { requesterId, fileName, definition }: PdfResponse,
): Promise<void> {
  const issuerName = configuration.ORGANIZATION_NAME ?? new URL(configuration.PUBLIC_URL).hostname;
  const content = await renderPdf(requesterId, { ...definition, issuerName });

  await reply
    .type('application/pdf')
    .header('content-disposition', `inline; filename="${fileName}"`)
    .send(content);
}
