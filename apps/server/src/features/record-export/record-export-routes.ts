import { Readable } from 'node:stream';
import { routes } from '@portal/contract/route-table';
import type { FastifyReply } from 'fastify';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { generateFhirBundle } from './generate-fhir-bundle.ts';
import { generateIndicatorCsv } from './generate-indicator-csv.ts';

interface Attachment {
  fileName: string;
  mimeType: string;
  chunks: AsyncIterable<string>;
}

/**
 * The stream requests a chunk only when the client has received the earlier ones, which bounds the
 * memory use. An error closes the connection, so a partial file cannot pass for a complete one.
 */
async function sendAttachment(
  reply: FastifyReply,
  { fileName, mimeType, chunks }: Attachment,
): Promise<void> {
  await reply
    .type(`${mimeType}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(chunks, { objectMode: false }));
}

export function registerRecordExportRoutes(
  router: Router,
  { database, clock }: ServerDependencies,
): void {
  router.addRoute(routes.exportFhirBundle, ({ profile, reply }) =>
    sendAttachment(reply, {
      fileName: 'health-record.json',
      mimeType: 'application/fhir+json',
      chunks: generateFhirBundle(database, profile, clock.now()),
    }),
  );

  router.addRoute(routes.exportIndicatorCsv, ({ profile, query, reply }) =>
    sendAttachment(reply, {
      fileName: 'indicators.csv',
      mimeType: 'text/csv',
      chunks: generateIndicatorCsv(database, profile, query.language),
    }),
  );
}
