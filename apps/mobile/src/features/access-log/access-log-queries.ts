import type { AccessLogEntry, ActorGroup } from '@portal/contract/access-log';
import { routes } from '@portal/contract/route-table';
import { usePagedRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useProfiles } from '../../session/profile-context';

/** No live event announces an entry, so the log is fetched whenever its screen opens. */
export function useAccessLog(actorGroup: ActorGroup): PagedQuery<AccessLogEntry> {
  const params = { profileId: useProfiles().selfProfile.id };

  return usePagedRouteQuery(routes.listAccessLog, { params, query: { actorGroup } }, { gcTime: 0 });
}
