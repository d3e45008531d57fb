import { useEffect, useState } from 'react';
import { AccountStorage } from '../../offline/account-storage';
import { useDependencies } from '../../ports/portal-dependencies';
import type { KeyValueStorage } from '../../ports/storage';
import { useSession } from '../../session/session-context';
import { subscribeToLockTimeout } from './lock-timeout';

const SETTING_VALUE_NAME = 'is-app-lock-enabled';

// Sign-out erases the setting but not this marker, which names no account.
const WAS_ENABLED_KEY = 'was-app-lock-enabled';

type LockStatus =
  'loading' | 'offered' | 'disabled' | 'lockedAtLaunch' | 'unlocked' | 'lockedByTimeout';

interface LockState {
  status: LockStatus;
  unlockApp: () => void;
  saveIsEnabled: (isEnabled: boolean) => Promise<void>;
}

async function loadLockStatus(
  storage: AccountStorage,
  keyValueStorage: KeyValueStorage,
): Promise<LockStatus> {
  const setting = await storage.getItem(SETTING_VALUE_NAME);
  if (setting !== null) return setting === 'true' ? 'lockedAtLaunch' : 'disabled';

  return (await keyValueStorage.getItem(WAS_ENABLED_KEY)) ? 'offered' : 'disabled';
}

export function useLockStatus(): LockState {
  const dependencies = useDependencies();
  const { keyValueStorage } = dependencies;
  const { storage, lockExemptions } = useSession();
  const [status, setStatus] = useState<LockStatus>('loading');

  useEffect(() => {
    loadLockStatus(storage, keyValueStorage).then(
      setStatus,
      // An unreadable setting may have been "true".
      () => setStatus('lockedAtLaunch'),
    );
  }, [storage, keyValueStorage]);

  // A failed write only affects the offer after the next sign-in.
  useEffect(() => {
    if (status === 'disabled') keyValueStorage.removeItem(WAS_ENABLED_KEY).catch(() => undefined);
    else if (status !== 'loading')
      keyValueStorage.setItem(WAS_ENABLED_KEY, 'true').catch(() => undefined);
  }, [status, keyValueStorage]);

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
