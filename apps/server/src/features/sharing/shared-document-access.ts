import { buildRoutePath } from '@portal/contract/api-client';
import type { PatientDocument } from '@portal/contract/documents';
import { routes } from '@portal/contract/route-table';
import type { SharedDocument } from '@portal/contract/sharing';
import { requireRecord } from '../../http/require-record.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { requireCurrentRoom } from '../video-calls/call-access.ts';
import type { CallRoom } from '../video-calls/call-room-repository.ts';
import { signDownloadToken, verifyDownloadToken } from '../video-calls/call-tokens.ts';
import { listSharedDocuments } from './sharing-repository.ts';

export async function listSharedDocumentLinks(
  dependencies: ServerDependencies,
  room: CallRoom,
): Promise<SharedDocument[]> {
  const documents = await listSharedDocuments(dependencies.database, room.appointmentId);
  const token = signDownloadToken(dependencies, room.id);

  return documents.map(({ id, category, source, date, facility }) => {
    const path = buildRoutePath(routes.downloadSharedDocument, {
      params: { callRoomId: room.id, documentId: id },
      query: { token },
    });
    return {
      id,
      category,
      source,
      date,
      facility,
      url: dependencies.configuration.PUBLIC_URL + path,
    };
  });
}

/** Repeats every check of the issuing request, so that a withdrawal also ends issued URLs. */
export async function requireSharedDocument(
  dependencies: ServerDependencies,
  { callRoomId, documentId }: { callRoomId: string; documentId: string },
  downloadToken: string,
): Promise<PatientDocument> {
  verifyDownloadToken(dependencies, callRoomId, downloadToken);
  const room = await requireCurrentRoom(dependencies, callRoomId);

  const documents = await listSharedDocuments(dependencies.database, room.appointmentId);
  return requireRecord(
    documents.find((document) => document.id === documentId),
    `documentId=${documentId}`,
  );
}
