import type { ReactNode } from 'react';

export function HealthSyncProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
