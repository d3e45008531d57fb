import { routes } from '@portal/contract/route-table';
import type { HealthSummary } from '@portal/contract/timeline';
import { useRouteQuery } from '../../api/use-route-query';
import { useSelectedProfile } from '../../session/profile-context';
import type { ViewableQuery } from '../../ui/query-view';

export function useHealthSummary(): ViewableQuery<HealthSummary> {
  const { id: profileId } = useSelectedProfile();
  return useRouteQuery(routes.getHealthSummary, { params: { profileId } }, { isPersisted: true });
}
