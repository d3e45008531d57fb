import { useEffect, useState } from 'react';
import { useDependencies } from '../ports/portal-dependencies';

export function useIsInForeground(): boolean {
  const { appLifecycle } = useDependencies();
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(
    () => appLifecycle.subscribeToStatus((status) => setIsInForeground(status !== 'background')),
    [appLifecycle],
  );

  return isInForeground;
}
