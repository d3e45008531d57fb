import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { TONE_COLORS, type Tone } from './theme.ts';

export function StatusBadge({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <Badge
      component="span"
      c={foreground}
      bg={background}
      h={22}
      px={8}
      radius="sm"
      tt="none"
      fz="xs"
      fw={600}
      lts={0}
    >
      {children}
    </Badge>
  );
}
