import { buildRoutePath } from '@portal/contract/api-client';
import type { PatientDocument } from '@portal/contract/documents';
import { routes } from '@portal/contract/route-table';
import type { SharedDocument } from '@portal/contract/sharing';
import type { CallRoom } from '../../access/call-room-repository.ts';
import { signDownloadToken } from '../../access/call-tokens.ts';
import type { Database } from '../../database/database.ts';
import { requireRecord } from '../../http/require-record.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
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

/** Reads the current selection, so that a withdrawal also ends issued URLs. */
export async function requireSharedDocument(
  database: Database,
  room: CallRoom,
  documentId: string,
): Promise<PatientDocument> {
  const documents = await listSharedDocuments(database, room.appointmentId);

  return requireRecord(
    documents.find((document) => document.id === documentId),
    `documentId=${documentId}`,
  );
}
