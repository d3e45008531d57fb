import type { ApiClient } from '@portal/contract/api-client';
import type { DeviceToken } from '@portal/contract/notifications';
import { routes } from '@portal/contract/route-table';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../offline/connection-provider';
import { useDependencies, type PortalDependencies } from '../../ports/portal-dependencies';
import { useIsInForeground } from '../../react/use-is-in-foreground';
import { useSession } from '../../session/session-context';
import { usePushPermission } from './use-push-permission';

// The token identifies the phone, not the account. It outlives sign-out until the server removes it.
const REGISTERED_TOKEN_KEY = 'registered-device-token';

/** Each operation runs again after the next reconnection, return to the foreground or launch. */
function ignoreFailure(): void {}

async function registerToken(
  { secureStorage }: PortalDependencies,
  api: ApiClient,
  deviceToken: DeviceToken,
): Promise<void> {
  await secureStorage.setItem(REGISTERED_TOKEN_KEY, deviceToken.token);
  await api.callRoute(routes.saveDeviceToken, { body: deviceToken });
}

async function unregisterToken(
  { secureStorage, pushNotifications }: PortalDependencies,
  publicApi: ApiClient,
): Promise<void> {
  const token = await secureStorage.getItem(REGISTERED_TOKEN_KEY);
  if (!token) return;

  // Either step stops the pushes, so a failure of one must not prevent the other.
  await Promise.all([
    pushNotifications.unregisterDevice(),
    publicApi.callRoute(routes.removeDeviceToken, { body: { token } }),
  ]);
  await secureStorage.removeItem(REGISTERED_TOKEN_KEY);
}

/** Keeps the phone's current push token bound to the session once permission is granted. */
export function useDeviceRegistration(): void {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { api } = useSession();
  const { isOnline } = useConnection();
  const isInForeground = useIsInForeground();
  const permission = usePushPermission();
  const channelName = t('notifications.channelName');

  useEffect(() => {
    if (permission !== 'granted' || !isOnline || !isInForeground) return;
    const { pushNotifications } = dependencies;

    const unsubscribe = pushNotifications.subscribeToDeviceToken((deviceToken) => {
      registerToken(dependencies, api, deviceToken).catch(ignoreFailure);
    });
    pushNotifications
      .configureChannel(channelName)
      .then(pushNotifications.requestDeviceToken)
      .catch(ignoreFailure);

    return unsubscribe;
  }, [permission, isOnline, isInForeground, dependencies, api, channelName]);
}

/** Stops pushes while `isSignedOut`. A sign-out that happened offline is completed on reconnection. */
export function useDeviceUnregistration(isSignedOut: boolean): void {
  const dependencies = useDependencies();
  const { isOnline, createClient } = useConnection();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (isSignedOut) unregisterToken(dependencies, createClient()).catch(ignoreFailure);
  }, [isSignedOut, isOnline, isInForeground, dependencies, createClient]);
}
