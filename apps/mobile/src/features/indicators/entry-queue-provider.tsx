import type { ReactNode } from 'react';

export function EntryQueueProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
