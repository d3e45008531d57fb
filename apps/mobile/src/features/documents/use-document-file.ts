import type { PatientDocument } from '@portal/contract/documents';
import { routes } from '@portal/contract/route-table';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { buildQueryKey } from '../../api/query-keys';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { useSession } from '../../session/session-context';
import { buildDownloadUrlQuery } from './download-url-query';
import { getFileExtension } from './file-extension';

/** Downloads the file once for all mounted callers. `data` is its local URI. */
export function useDocumentFile({
  id: documentId,
  fileKey,
  mimeType,
}: PatientDocument): UseQueryResult<string> {
  const { localFiles } = useDependencies();
  const { api } = useSession();
  const { id: profileId } = useSelectedProfile();
  const queryClient = useQueryClient();
  const params = { profileId, documentId };

  async function downloadFile(signal: AbortSignal): Promise<string> {
    const { url } = await queryClient.fetchQuery(buildDownloadUrlQuery(api, params));
    const fileName = `${fileKey}.${getFileExtension(mimeType)}`;
    const fileUri = localFiles.prepareFileUri({ area: 'downloads', profileId, fileName });

    await api.downloadSignedUrl(url, { fileUri, signal });
    return fileUri;
  }

  return useQuery({
    queryKey: buildQueryKey(routes.downloadDocumentFile, { params, fileKey }),
    queryFn: ({ signal }) => downloadFile(signal),
    // The content of a fileKey never changes, so invalidation repeats only a failed download.
    staleTime: (query) => (query.state.data ? 'static' : 0),
    gcTime: 0,
  });
}
