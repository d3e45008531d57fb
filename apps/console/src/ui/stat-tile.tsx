import { Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function StatTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Paper role="group" aria-label={label} withBorder px="md" py="xs" flex={1}>
      <Text c="dimmed">{label}</Text>
      <Text size="xl" fw={700} lh={1.3}>
        {value}
      </Text>
    </Paper>
  );
}
