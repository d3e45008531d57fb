import type { AccessGrant } from '@portal/contract/access-grants';
import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import { updateResponse } from '../../api/cache-updates';
import type { CheckedAction } from '../../api/use-checked-action';
import { useCheckedRemoval } from '../../api/use-checked-removal';
import { useRouteQuery } from '../../api/use-route-query';
import { useProfiles } from '../../session/profile-context';

/** No live event announces a new follower, so the list is fetched whenever its screen opens. */
export function useAccessGrants(): UseQueryResult<Page<AccessGrant>> {
  const params = { profileId: useProfiles().selfProfile.id };

  return useRouteQuery(routes.listAccessGrants, { params }, { gcTime: 0 });
}

export function useEndAccessGrant(
  onEnded: (grant: AccessGrant) => void,
): CheckedAction<AccessGrant> {
  const params = { profileId: useProfiles().selfProfile.id };

  return useCheckedRemoval<AccessGrant>({
    change: { topic: 'profiles' },
    deleteItem: (api, grantId) =>
      api.callRoute(routes.endAccessGrant, { params: { ...params, grantId } }),
    listItems: (api) => api.callRoute(routes.listAccessGrants, { params }),
    updateList: (removeItem) => updateResponse(routes.listAccessGrants, { params }, removeItem),
    onRemoved: onEnded,
  });
}
