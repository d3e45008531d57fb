import { Group, Paper, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface PanelProps {
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A card without padding, so that a table can reach its edges. */
export function Panel({ title, actions, children }: PanelProps): ReactNode {
  return (
    <Paper component="section" aria-label={title} withBorder className="panel">
      {title && (
        <Group justify="space-between" className="panel-header">
          <Title order={2}>{title}</Title>
          <Group gap="xs">{actions}</Group>
        </Group>
      )}
      {children}
    </Paper>
  );
}
