import type { SummaryOptions } from '@portal/contract/health-summary';
import { routes } from '@portal/contract/route-table';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { buildQueryKey } from '../../api/query-keys';
import { buildFileName } from '../../api/use-shared-download';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { useSession } from '../../session/session-context';

/** Downloads a new summary on each mount. `data` is its local URI. */
export function useSummaryFile(query: SummaryOptions): UseQueryResult<string> {
  const { t } = useTranslation();
  const { localFiles } = useDependencies();
  const { api } = useSession();
  const { id: profileId, name } = useSelectedProfile();
  const input = { params: { profileId }, query };

  async function downloadFile(signal: AbortSignal): Promise<string> {
    const fileName = buildFileName(name, t('healthSummary.fileName'));
    const fileUri = localFiles.prepareFileUri({ area: 'downloads', profileId, fileName });

    await api.downloadFile(routes.downloadHealthSummary, input, { fileUri, signal });
    return fileUri;
  }

  return useQuery({
    queryKey: buildQueryKey(routes.downloadHealthSummary, input),
    queryFn: ({ signal }) => downloadFile(signal),
    // A refetch would replace the file while the viewer or the share sheet reads it.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
  });
}
