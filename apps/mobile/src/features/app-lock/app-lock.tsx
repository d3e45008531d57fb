import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../ports/portal-dependencies';
import { useColors } from '../../ui/theme';
import { AppLockContext } from './app-lock-context';
import { LockOfferScreen } from './lock-offer-screen';
import { LockScreen } from './lock-screen';
import { useLockStatus } from './use-lock-status';

/** True from `background` until `active`, which is when the lock timeout is evaluated. */
function useIsSuspended(): boolean {
  const { appLifecycle } = useDependencies();
  const [isSuspended, setIsSuspended] = useState(false);

  useEffect(
    () =>
      appLifecycle.subscribeToStatus((status) => {
        if (status !== 'inactive') setIsSuspended(status === 'background');
      }),
    [appLifecycle],
  );

  return isSuspended;
}

/**
 * Encloses the router, so that no link opens a screen above the lock. `children` mount after the
 * first unlock. Later locks only hide them, which preserves typed input.
 */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { screenPrivacy } = useDependencies();
  const colors = useColors();
  const { status, unlockApp, saveIsEnabled } = useLockStatus();
  const isSuspended = useIsSuspended();

  useEffect(() => screenPrivacy.enableAppSwitcherProtection(), [screenPrivacy]);

  if (status === 'loading') return null;
  if (status === 'offered') return <LockOfferScreen saveIsEnabled={saveIsEnabled} />;

  const isEnabled = status !== 'disabled';
  const isLocked = status === 'lockedAtLaunch' || status === 'lockedByTimeout';
  // Hiding in the background keeps the content out of the first frame after the app returns.
  const isHidden = isLocked || (isEnabled && isSuspended);

  return (
    <AppLockContext value={{ isEnabled, isLocked, saveIsEnabled }}>
      <View style={[styles.container, { backgroundColor: colors.background }]}>
        <View
          collapsable={false}
          aria-hidden={isHidden}
          style={[styles.container, isHidden && styles.hidden]}
        >
          {status !== 'lockedAtLaunch' && children}
        </View>
        {isHidden && (
          <screenPrivacy.WindowOverlay>
            <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
              {isLocked && (
                <LockScreen isAtLaunch={status === 'lockedAtLaunch'} onUnlocked={unlockApp} />
              )}
            </View>
          </screenPrivacy.WindowOverlay>
        )}
      </View>
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
