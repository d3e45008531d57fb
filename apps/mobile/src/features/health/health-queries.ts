import { routes } from '@portal/contract/route-table';
import type { HealthOverview } from '@portal/contract/timeline';
import { useRouteQuery } from '../../api/use-route-query';
import { useSelectedProfile } from '../../session/profile-context';
import type { ViewableQuery } from '../../ui/query-view';

export function useHealthOverview(): ViewableQuery<HealthOverview> {
  const { id: profileId } = useSelectedProfile();
  return useRouteQuery(routes.getHealthOverview, { params: { profileId } }, { isPersisted: true });
}
