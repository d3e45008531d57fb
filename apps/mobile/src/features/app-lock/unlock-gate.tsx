import { useState, type ReactNode } from 'react';
import { useAppLock } from './app-lock-context';

/**
 * Delays the first mount of `children` until the app is unlocked. A link can open a screen under
 * the lock, so a screen that acts when it mounts, such as a call, belongs inside this gate.
 */
export function UnlockGate({ children }: { children: ReactNode }): ReactNode {
  const { isLocked } = useAppLock();
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) setWasUnlocked(true);

  return wasUnlocked ? children : null;
}
