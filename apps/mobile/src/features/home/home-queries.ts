import type { HomeSummary } from '@portal/contract/home';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '../../api/use-route-query';
import { useSelectedProfile } from '../../session/profile-context';

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  const { id: profileId } = useSelectedProfile();
  return useRouteQuery(routes.getHomeSummary, { params: { profileId } }, { isPersisted: true });
}
