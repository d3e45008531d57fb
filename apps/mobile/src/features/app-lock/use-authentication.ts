import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';

interface Authentication extends AsyncAction<void> {
  /** True when the last attempt found no passcode on the phone. */
  isUnavailable: boolean;
}

/** Shows the system's biometric or passcode prompt, and calls `onAuthenticated` when it succeeds. */
export function useAuthentication(onAuthenticated: () => Promise<void> | void): Authentication {
  const { t } = useTranslation();
  const { biometrics } = useDependencies();
  const [isUnavailable, setIsUnavailable] = useState(false);

  const action = useAsyncAction(async () => {
    const outcome = await biometrics.authenticateUser({
      promptMessage: t('appLock.prompt'),
      cancelLabel: t('common.cancel'),
    });

    setIsUnavailable(outcome === 'unavailable');
    if (outcome === 'authenticated') await onAuthenticated();
  });

  return { ...action, isUnavailable };
}
