import { useEffect, useState } from 'react';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSession } from '../../session/session-context';

type PermissionStatus = 'requesting' | 'granted' | 'denied';

/** Requests the camera and microphone, and notices a later grant in the system settings. */
export function useCallPermissions(): PermissionStatus {
  const { videoCalls, appLifecycle } = useDependencies();
  const { lockExemptions } = useSession();
  const [status, setStatus] = useState<PermissionStatus>('requesting');

  useEffect(() => {
    lockExemptions.runExempt(videoCalls.requestPermissions).then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('denied'),
    );
  }, [lockExemptions, videoCalls]);

  useEffect(() => {
    if (status !== 'denied') return;

    async function checkPermissions(): Promise<void> {
      if (await videoCalls.hasPermissions()) setStatus('granted');
    }

    return appLifecycle.subscribeToStatus((appStatus) => {
      if (appStatus === 'active') void checkPermissions();
    });
  }, [appLifecycle, videoCalls, status]);

  return status;
}
