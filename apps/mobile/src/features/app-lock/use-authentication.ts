import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { useSession } from '../../session/session-context';

interface Authentication extends AsyncAction<void> {
  /** True when the last attempt found no passcode on the phone. */
  isUnavailable: boolean;
}

/** Shows the system's biometric or passcode prompt, and calls `onAuthenticated` when it succeeds. */
export function useAuthentication(onAuthenticated: () => Promise<void> | void): Authentication {
  const { t } = useTranslation();
  const { biometrics } = useDependencies();
  const { lockExemptions } = useSession();
  const [isUnavailable, setIsUnavailable] = useState(false);

  const action = useAsyncAction(async () => {
    const prompt = { promptMessage: t('appLock.prompt'), cancelLabel: t('common.cancel') };
    // Before Android 11 the passcode prompt is another activity, so the app is in the background.
    const outcome = await lockExemptions.runExempt(() => biometrics.authenticateUser(prompt));

    setIsUnavailable(outcome === 'unavailable');
    if (outcome === 'authenticated') await onAuthenticated();
  });

  return { ...action, isUnavailable };
}
