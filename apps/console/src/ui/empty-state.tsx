import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export interface EmptyStateProps {
  Icon: LucideIcon;
  title: string;
  /** What to do next, or when something will appear. */
  hint: string;
}

export function EmptyState({ Icon, title, hint }: EmptyStateProps): ReactNode {
  return (
    <Stack role="status" align="center" gap={4} px="md" py={56} ta="center">
      <ThemeIcon variant="light" size={48} radius="xl" mb="xs">
        <Icon size={24} />
      </ThemeIcon>
      <Text size="md" fw={600}>
        {title}
      </Text>
      <Text c="dimmed" maw={640}>
        {hint}
      </Text>
    </Stack>
  );
}
