import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import type { SignedInPhone } from '@portal/contract/sign-in';
import type { UseQueryResult } from '@tanstack/react-query';
import { updateResponse } from '../../api/cache-updates';
import type { CheckedAction } from '../../api/use-checked-action';
import { useCheckedRemoval } from '../../api/use-checked-removal';
import { useRouteQuery } from '../../api/use-route-query';

/** No live event announces a sign-in, so the list is fetched whenever its screen opens. */
export function useSignedInPhones(): UseQueryResult<Page<SignedInPhone>> {
  return useRouteQuery(routes.listSessions, {}, { gcTime: 0 });
}

export function useSignOutPhone(
  onSignedOut: (phone: SignedInPhone) => void,
): CheckedAction<SignedInPhone> {
  return useCheckedRemoval<SignedInPhone>({
    change: { topic: 'account' },
    deleteItem: (api, sessionId) =>
      api.callRoute(routes.deleteSessionById, { params: { sessionId } }),
    listItems: (api) => api.callRoute(routes.listSessions, {}),
    updateList: (removeItem) => updateResponse(routes.listSessions, {}, removeItem),
    onRemoved: onSignedOut,
  });
}
