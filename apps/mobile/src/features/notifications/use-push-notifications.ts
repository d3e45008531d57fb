import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAppLock } from '../app-lock/app-lock-context';
import { useDeviceRegistration } from './device-registration';
import { useOpenNotification } from './use-open-notification';

/** Registers the phone for pushes, and opens the record of a tapped push once the app is unlocked. */
export function usePushNotifications(): void {
  const { pushNotifications } = useDependencies();
  const { isLocked } = useAppLock();
  const handleTap = useEffectEvent(useOpenNotification());
  useDeviceRegistration();

  useEffect(() => {
    if (isLocked) return;
    return pushNotifications.subscribeToTaps((link) => handleTap(link));
  }, [isLocked, pushNotifications]);
}
