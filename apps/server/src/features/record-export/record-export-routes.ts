import { Readable } from 'node:stream';
import { routes } from '@portal/contract/route-table';
import type { FastifyReply } from 'fastify';
import type { Session } from '../../access/sessions.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { ExportLimiter } from './export-limiter.ts';
import { generateFhirBundle } from './generate-fhir-bundle.ts';
import { generateIndicatorCsv } from './generate-indicator-csv.ts';
import { generateRecordArchive } from './generate-record-archive.ts';
import { streamSnapshotText } from './stream-snapshot.ts';

interface Attachment {
  fileName: string;
  contentType: string;
  chunks: AsyncIterable<Uint8Array>;
}

export function registerRecordExportRoutes(router: Router, dependencies: ServerDependencies): void {
  const { exportDatabase } = dependencies;
  const exportLimiter = new ExportLimiter();

  /**
   * The stream requests a chunk only when the client has received the earlier ones, which bounds the
   * memory use. An error closes the connection, so a partial file cannot pass for a complete one.
   */
  function sendAttachment(
    reply: FastifyReply,
    { userId }: Session,
    { fileName, contentType, chunks }: Attachment,
  ): Promise<void> {
    return exportLimiter.runExport(userId, async () => {
      await reply
        .type(contentType)
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(Readable.from(chunks, { objectMode: false }));
    });
  }

  router.addRoute(routes.exportRecordArchive, ({ session, profile, query, reply }) =>
    sendAttachment(reply, session, {
      fileName: 'record-archive.zip',
      contentType: 'application/zip',
      chunks: generateRecordArchive(dependencies, { session, profile, language: query.language }),
    }),
  );

  router.addRoute(routes.exportFhirBundle, ({ session, profile, reply }) =>
    sendAttachment(reply, session, {
      fileName: 'health-record.json',
      contentType: 'application/fhir+json; charset=utf-8',
      chunks: streamSnapshotText(exportDatabase, (snapshot) =>
        generateFhirBundle(snapshot, profile),
      ),
    }),
  );

  router.addRoute(routes.exportIndicatorCsv, ({ session, profile, query, reply }) =>
    sendAttachment(reply, session, {
      fileName: 'indicators.csv',
      contentType: 'text/csv; charset=utf-8',
      chunks: streamSnapshotText(exportDatabase, (snapshot) =>
        generateIndicatorCsv(snapshot, profile, query.language),
      ),
    }),
  );
}
