import { useEffect, useState } from 'react';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSession } from '../../session/session-context';
import { subscribeToLockTimeout } from './lock-timeout';

const SETTING_VALUE_NAME = 'is-app-lock-enabled';

type LockStatus = 'loading' | 'disabled' | 'lockedAtLaunch' | 'unlocked' | 'lockedByTimeout';

interface LockState {
  status: LockStatus;
  unlockApp: () => void;
  saveIsEnabled: (isEnabled: boolean) => Promise<void>;
}

export function useLockStatus(): LockState {
  const dependencies = useDependencies();
  const { storage, lockExemptions } = useSession();
  const [status, setStatus] = useState<LockStatus>('loading');

  useEffect(() => {
    storage.getItem(SETTING_VALUE_NAME).then(
      (value) => setStatus(value === 'true' ? 'lockedAtLaunch' : 'disabled'),
      // An unreadable setting may have been "true".
      () => setStatus('lockedAtLaunch'),
    );
  }, [storage]);

  // Subscribed in every status, because authentication can succeed after the app enters the background.
  useEffect(
    () =>
      subscribeToLockTimeout(dependencies, lockExemptions, () =>
        setStatus((previousStatus) =>
          previousStatus === 'unlocked' ? 'lockedByTimeout' : previousStatus,
        ),
      ),
    [dependencies, lockExemptions],
  );

  return {
    status,
    unlockApp: () => setStatus('unlocked'),
    saveIsEnabled: async (isEnabled) => {
      await storage.setItem(SETTING_VALUE_NAME, String(isEnabled));
      setStatus(isEnabled ? 'unlocked' : 'disabled');
    },
  };
}
