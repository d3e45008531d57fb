import {
  isDecodableImage,
  type DocumentCategory,
  type DocumentDetails,
  type PatientDocument,
} from '@portal/contract/documents';
import { MINUTE_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { useQuery } from '@tanstack/react-query';
import { useAccountCache } from '../../api/account-cache-provider';
import { replaceResponse, updatePageItems } from '../../api/cache-updates';
import { buildQueryKey } from '../../api/query-keys';
import { hasFieldValues } from '../../api/changed-fields';
import { useApiAction } from '../../api/use-api-action';
import { useCheckedAction, type CheckedAction } from '../../api/use-checked-action';
import { useCheckedDeletion } from '../../api/use-checked-deletion';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useQueueItems, useWriteQueue } from '../../offline/write-queue-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import type { AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { useSession } from '../../session/session-context';
import type { ViewableQuery } from '../../ui/query-view';
import { buildDownloadUrlQuery } from './download-url-query';
import type { DocumentUpload } from './send-document';
import { deleteUploadFiles, prepareUploadUris, uploadQueueHandler } from './upload-queue-handler';

const THUMBNAIL_RETENTION_MS = 10 * MINUTE_MS;

export function useDocuments(
  category: DocumentCategory | undefined,
  search = '',
): PagedQuery<PatientDocument> {
  const { id: profileId } = useSelectedProfile();
  return usePagedRouteQuery(
    routes.listDocuments,
    { params: { profileId }, query: { category, search: search || undefined } },
    search ? { gcTime: MINUTE_MS } : { isPersisted: true },
  );
}

/** Returns a data URI that exists only in the query cache, which sign-out and revocation clear. */
export function useThumbnailUri(document: PatientDocument): string | undefined {
  const { api } = useSession();
  const params = { profileId: useSelectedProfile().id, documentId: document.id };

  const { data } = useQuery({
    queryKey: buildQueryKey(routes.getDocumentThumbnail, { params, fileKey: document.fileKey }),
    queryFn: () => api.callRoute(routes.getDocumentThumbnail, { params }),
    enabled: isDecodableImage(document) || Boolean(document.pageCount),
    staleTime: (query) => (query.state.data ? 'static' : 0),
    gcTime: THUMBNAIL_RETENTION_MS,
  });

  return data?.contentBase64 ? `data:image/jpeg;base64,${data.contentBase64}` : undefined;
}

export function useDocument(documentId: string): ViewableQuery<PatientDocument> {
  const { api } = useSession();
  const { id: profileId } = useSelectedProfile();
  const params = { profileId, documentId };
  const cache = useAccountCache();
  const { data, error, refetch } = useRouteQuery(
    routes.getDocument,
    { params },
    { isPersisted: true },
  );
  const document =
    data ?? cache.findListItem<PatientDocument>(routes.listDocuments, profileId, documentId);

  // The download needs the metadata and the URL, so both are requested in parallel.
  useQuery({ ...buildDownloadUrlQuery(api, params), enabled: document === undefined });

  return { data: document, error, refetch };
}

/** The returned function resolves once the upload and its files are stored. The transfer continues. */
export function useStartUpload(): (upload: DocumentUpload, sourceUris: string[]) => Promise<void> {
  const { localFiles } = useDependencies();
  const { storage } = useSession();
  const queue = useWriteQueue();

  return async ({ id, profileId, details }, sourceUris) => {
    try {
      for (const [index, sourceUri] of sourceUris.entries()) {
        const { encryptedUri } = prepareUploadUris(localFiles, { id, profileId }, index);
        await storage.encryptFile(sourceUri, encryptedUri);
      }

      const payload = { ...details, fileCount: sourceUris.length };
      await queue.addItem({ id, profileId, kind: uploadQueueHandler.kind, payload });
    } catch (error) {
      deleteUploadFiles(localFiles, { id, profileId });
      throw error;
    }
    void queue.sendItem(id);
  };
}

/** The number of uploads that signing out would lose. */
export function usePendingUploadCount(): number {
  return useQueueItems(uploadQueueHandler).length;
}

export function useUpdateDocument(
  documentId: string,
  onUpdated: () => void,
): CheckedAction<Partial<DocumentDetails>> {
  const { id: profileId } = useSelectedProfile();
  const params = { profileId, documentId };

  return useCheckedAction({
    change: { topic: 'documents', profileId, recordId: documentId },
    sendRequest: (api, body: Partial<DocumentDetails>) =>
      api.callRoute(routes.updateDocument, { params, body }),
    readRecord: (api) => api.callRoute(routes.getDocument, { params }),
    hasChange: (document, body) => hasFieldValues(document, body),
    buildCacheUpdates: (document) => [replaceResponse(routes.getDocument, { params }, document)],
    onSuccess: onUpdated,
  });
}

export function useDeleteDocument(documentId: string, onDeleted: () => void): CheckedAction<void> {
  const { id: profileId } = useSelectedProfile();
  const params = { profileId, documentId };

  return useCheckedDeletion({
    change: { topic: 'documents', profileId, recordId: documentId },
    sendRequest: (api) => api.callRoute(routes.deleteDocument, { params }),
    readRecord: (api) => api.callRoute(routes.getDocument, { params }),
    buildCacheUpdates: () => [
      updatePageItems(routes.listDocuments, { params: { profileId }, query: {} }, (documents) =>
        documents.filter(({ id }) => id !== documentId),
      ),
    ],
    onSuccess: onDeleted,
  });
}

export function useAddPrescriptionMedications(
  documentId: string,
  onAdded: (names: string[]) => void,
): AsyncAction<void> {
  const { id: profileId } = useSelectedProfile();

  return useApiAction({
    change: { topic: 'clinicalItems', profileId },
    sendRequest: (api) =>
      api.callRoute(routes.addPrescriptionMedications, { params: { profileId, documentId } }),
    onSuccess: ({ items }) => onAdded(items.map(({ name }) => name)),
  });
}
