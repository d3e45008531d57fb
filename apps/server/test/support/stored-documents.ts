import { readdir } from 'node:fs/promises';
import { routes } from '@portal/contract/route-table';
import { IDENTITY_FILE_KEY } from '../../src/files/storage-identity.ts';

/** Every file of the storage except the one that pairs it with the database. */
export async function listFileNames(server) {
  const fileNames = await readdir(server.configuration.STORAGE_DIRECTORY);
  return fileNames.filter((fileName) => fileName !== IDENTITY_FILE_KEY).toSorted();
}

export async function listStoredFiles(server) {
  const fileNames = await listFileNames(server);
  return fileNames.filter((fileName) => !fileName.startsWith('revocations-'));
}

/** Calls a route under `/v1/profiles/:profileId/documents/:documentId`. */
export function callDocumentRoute(route, { api, profileId }, document, body?) {
  return api.callRoute(route, { params: { profileId, documentId: document.id }, body });
}

export async function getDownloadUrl(user, document) {
  const { url } = await callDocumentRoute(routes.getDocumentDownloadUrl, user, document);
  return url;
}

export async function downloadDocument(user, document) {
  const response = await fetch(await getDownloadUrl(user, document));

  return {
    mimeType: response.headers.get('content-type'),
    content: Buffer.from(await response.arrayBuffer()),
  };
}
