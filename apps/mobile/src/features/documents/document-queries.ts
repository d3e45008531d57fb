import type {
  DocumentCategory,
  DocumentDetails,
  PatientDocument,
} from '@portal/contract/documents';
import { routes } from '@portal/contract/route-table';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { buildQueryKey } from '../../api/query-keys';
import { useApiAction } from '../../api/use-api-action';
import { useCachedListItem } from '../../api/use-cached-list-item';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import type { AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { useSession } from '../../session/session-context';
import type { ViewableQuery } from '../../ui/query-view';
import { buildDownloadUrlQuery } from './download-url-query';

export function useDocuments(category: DocumentCategory | undefined): PagedQuery<PatientDocument> {
  const { id: profileId } = useSelectedProfile();
  return usePagedRouteQuery(
    routes.listDocuments,
    { params: { profileId }, query: { category } },
    { isPersisted: true },
  );
}

export function useDocument(documentId: string): ViewableQuery<PatientDocument> {
  const { api } = useSession();
  const { id: profileId } = useSelectedProfile();
  const params = { profileId, documentId };
  const listItem = useCachedListItem<PatientDocument>(routes.listDocuments, profileId, documentId);
  const { data, error, refetch } = useRouteQuery(
    routes.getDocument,
    { params },
    { isPersisted: true },
  );
  const document = data ?? listItem;

  // The download needs the metadata and the URL, so both are requested in parallel.
  useQuery({ ...buildDownloadUrlQuery(api, params), enabled: document === undefined });

  return { data: document, error, refetch };
}

export function useUpdateDocument(
  documentId: string,
  onUpdated: () => void,
): AsyncAction<DocumentDetails> {
  const queryClient = useQueryClient();
  const params = { profileId: useSelectedProfile().id, documentId };

  return useApiAction(async (api, body: DocumentDetails) => {
    const document = await api.callRoute(routes.updateDocument, { params, body });
    queryClient.setQueryData(buildQueryKey(routes.getDocument, { params }), document);
    onUpdated();
  });
}

export function useDeleteDocument(documentId: string, onDeleted: () => void): AsyncAction<void> {
  const params = { profileId: useSelectedProfile().id, documentId };

  return useApiAction(async (api) => {
    await api.callRoute(routes.deleteDocument, { params });
    onDeleted();
  });
}
