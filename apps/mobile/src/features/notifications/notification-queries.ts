import { MINUTE_MS } from '@portal/contract/durations';
import type {
  InboxItem,
  NotificationPreferenceChanges,
  NotificationPreferences,
} from '@portal/contract/notifications';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import { replaceResponse } from '../../api/cache-updates';
import { useApiAction } from '../../api/use-api-action';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import type { AsyncAction } from '../../react/use-async-action';
import { useProfiles } from '../../session/profile-context';

// The inbox mixes profiles, so a revocation does not remove it from the cache. It is therefore
// never persisted, leaves memory after this time, and is filtered when it is read.
const INBOX_CACHE_TIME_MS = 5 * MINUTE_MS;

export function useInbox(): PagedQuery<InboxItem> {
  const activeProfileIds = useProfiles().activeProfiles.map((profile) => profile.id);
  const query = usePagedRouteQuery(
    routes.listNotifications,
    { query: {} },
    { gcTime: INBOX_CACHE_TIME_MS },
  );
  if (!query.data) return query;

  return { ...query, data: query.data.filter((item) => activeProfileIds.includes(item.profileId)) };
}

export function useUnreadCount(): number {
  return useRouteQuery(routes.countUnreadNotifications, {}).data?.unreadCount ?? 0;
}

/** Without `link`, it marks every item. */
export function useMarkAsRead(): AsyncAction<{ link?: string }> {
  return useApiAction({
    change: { topic: 'notifications' },
    sendRequest: (api, body: { link?: string }) =>
      api.callRoute(routes.markNotificationsRead, { body }),
  });
}

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  return useRouteQuery(routes.getNotificationPreferences, {}, { isPersisted: true });
}

export function useSaveNotificationPreferences(): AsyncAction<NotificationPreferenceChanges> {
  return useApiAction({
    change: { topic: 'account' },
    sendRequest: (api, body: NotificationPreferenceChanges) =>
      api.callRoute(routes.updateNotificationPreferences, { body }),
    buildCacheUpdates: (preferences) => [
      replaceResponse(routes.getNotificationPreferences, {}, preferences),
    ],
  });
}
