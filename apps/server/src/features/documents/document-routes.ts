import { routes } from '@portal/contract/route-table';
import { createDownloadUrl } from '../../access/download-urls.ts';
import { sendDocumentFile } from '../../files/send-document-file.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { deleteDocument, updateDocument } from './change-document.ts';
import { createDocument } from './create-document.ts';
import { getDocument, listDocuments } from './document-repository.ts';
import { getThumbnail } from './get-thumbnail.ts';
import { receiveUpload } from './receive-upload.ts';

export function registerDocumentRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.uploadDocument, async ({ session, profile, request }) => {
    const upload = await receiveUpload(dependencies, request);
    return createDocument(dependencies, session, profile.id, upload);
  });

  router.addRoute(routes.listDocuments, ({ profile, query }) =>
    listDocuments(database, profile, query),
  );

  router.addRoute(routes.getDocument, ({ profile, params }) =>
    getDocument(database, profile, params.documentId),
  );

  router.addRoute(routes.updateDocument, ({ profile, params, body }) =>
    updateDocument(dependencies, profile, params.documentId, body),
  );

  router.addRoute(routes.deleteDocument, ({ profile, params }) =>
    deleteDocument(dependencies, profile, params.documentId),
  );

  router.addRoute(routes.getDocumentDownloadUrl, async ({ session, profile, params }) => {
    const document = await getDocument(database, profile, params.documentId);

    return createDownloadUrl(dependencies, {
      documentId: document.id,
      profileId: profile.id,
      sessionId: session.id,
    });
  });

  router.addRoute(routes.getDocumentThumbnail, async ({ profile, params }) => {
    const document = await getDocument(database, profile, params.documentId);
    const thumbnail = await getThumbnail(dependencies, document);

    return { contentBase64: thumbnail?.toString('base64') ?? null };
  });

  router.addRoute(routes.downloadDocumentFile, async ({ profile, query, reply }) => {
    const document = await getDocument(database, profile, query.documentId);
    await sendDocumentFile(dependencies, reply, document);
  });
}
