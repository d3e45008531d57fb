import { routes } from '@portal/contract/route-table';
import type { FollowUp, Visit } from '@portal/contract/visits';
import { useAccountCache } from '../../api/account-cache-provider';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useSelectedProfile } from '../../session/profile-context';
import type { ViewableQuery } from '../../ui/query-view';

// The follow-ups sit above the visits, so a long list of them is shown a few at a time.
const FOLLOW_UP_PAGE_SIZE = 5;

export function useVisits(): PagedQuery<Visit> {
  const params = { profileId: useSelectedProfile().id };
  return usePagedRouteQuery(routes.listVisits, { params, query: {} }, { isPersisted: true });
}

export function usePlannedFollowUps(): PagedQuery<FollowUp> {
  const params = { profileId: useSelectedProfile().id };
  return usePagedRouteQuery(
    routes.listPlannedFollowUps,
    { params, query: { limit: FOLLOW_UP_PAGE_SIZE } },
    { isPersisted: true },
  );
}

export function useVisit(visitId: string): ViewableQuery<Visit> {
  const params = { profileId: useSelectedProfile().id, visitId };
  const listItem = useAccountCache().findListItem<Visit>(
    routes.listVisits,
    params.profileId,
    visitId,
  );
  const { data, error, refetch } = useRouteQuery(
    routes.getVisit,
    { params },
    { isPersisted: true },
  );

  return { data: data ?? listItem, error, refetch };
}
