import { createContext } from 'react';
import { useRequiredContext } from '../../react/use-required-context';

interface AppLockControls {
  isEnabled: boolean;
  isLocked: boolean;
  saveIsEnabled: (isEnabled: boolean) => Promise<void>;
}

export const AppLockContext = createContext<AppLockControls | null>(null);

export function useAppLock(): AppLockControls {
  return useRequiredContext(AppLockContext, 'AppLock');
}
