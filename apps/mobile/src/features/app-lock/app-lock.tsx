import type { ReactNode } from 'react';

export function AppLock({ children }: { children: ReactNode }): ReactNode {
  return children;
}
