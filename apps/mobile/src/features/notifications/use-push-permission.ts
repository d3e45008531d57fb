import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import type { PushPermission } from '../../ports/push-notifications';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';

const PERMISSION_QUERY_KEY = [null, 'pushPermission'];

/** Like every query, it is read again when the app returns from system settings while online. */
export function usePushPermission(): PushPermission | undefined {
  const { pushNotifications } = useDependencies();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: pushNotifications.getPermission })
    .data;
}

export function useRequestPushPermission(): AsyncAction<void> {
  const { t } = useTranslation();
  const { pushNotifications } = useDependencies();
  const queryClient = useQueryClient();

  return useAsyncAction(async () => {
    await pushNotifications.configureChannel(t('notifications.channelName'));
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await pushNotifications.requestPermission());
  });
}
