import { routes } from '@portal/contract/route-table';
import type { TimelineItem, TimelineKind } from '@portal/contract/timeline';
import { usePagedRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useSelectedProfile } from '../../session/profile-context';

export function useTimeline(
  search: string,
  kind: TimelineKind | undefined,
): PagedQuery<TimelineItem> {
  const params = { profileId: useSelectedProfile().id };
  return usePagedRouteQuery(
    routes.listTimeline,
    { params, query: { search, kind } },
    { isPersisted: search === '' },
  );
}
