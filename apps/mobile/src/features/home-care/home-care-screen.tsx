import type { ReactNode } from 'react';

export function HomeCareScreen(): ReactNode {
  return null;
}
