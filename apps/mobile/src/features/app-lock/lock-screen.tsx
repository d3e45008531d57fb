import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useAndroidBackButton } from '../../react/use-android-back-button';
import { useConfirmedSignOut } from '../../session/use-confirmed-sign-out';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { EmptyState } from '../../ui/state-views';
import { useAuthentication } from './use-authentication';

interface LockScreenProps {
  isAtLaunch: boolean;
  onUnlocked: () => void;
}

export function LockScreen({ isAtLaunch, onUnlocked }: LockScreenProps): ReactNode {
  const { t } = useTranslation();
  const authentication = useAuthentication(onUnlocked);
  const signOut = useConfirmedSignOut(t('appLock.signOutWarning'));
  // Otherwise Android's back button would close the screens under the lock.
  useAndroidBackButton(() => BackHandler.exitApp());

  const showPrompt = useEffectEvent(() => authentication.start());
  useEffect(() => {
    Keyboard.dismiss();
    showPrompt();
  }, []);

  // Sign-out removes the lock, which would reveal a picker or a share sheet that is still open.
  const canSignOut = isAtLaunch || authentication.isUnavailable;

  return (
    <StandaloneScreen
      footer={
        <>
          <Button
            label={t('appLock.unlock')}
            isLoading={authentication.isPending}
            onPress={authentication.start}
          />
          {canSignOut && (
            <Button variant="text" label={t('settings.signOut')} onPress={signOut.start} />
          )}
        </>
      }
    >
      <EmptyState
        icon={LockKeyhole}
        title={t('appLock.locked')}
        message={t('appLock.unlockHint')}
      />
      {authentication.isUnavailable && (
        <Notice tone="warning" message={t('appLock.passcodeRemoved')} />
      )}
      <ErrorNotice error={authentication.error ?? signOut.error} />
    </StandaloneScreen>
  );
}
