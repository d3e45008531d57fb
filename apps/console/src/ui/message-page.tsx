import { AppShell, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Header, HEADER_HEIGHT } from './header.tsx';

interface MessagePageProps {
  title: string;
  description?: string;
  children?: ReactNode;
}

/** A whole page without the menu, for use outside a session. */
export function MessagePage({ title, description, children }: MessagePageProps): ReactNode {
  return (
    <AppShell header={{ height: HEADER_HEIGHT }} padding="lg">
      <title>{title}</title>
      <Header />
      <AppShell.Main>
        <Paper withBorder maw={440} mx="auto" mt="14vh" p="xl">
          <Stack>
            <Title>{title}</Title>
            {description && (
              <Text size="md" c="dimmed">
                {description}
              </Text>
            )}
            {children}
          </Stack>
        </Paper>
      </AppShell.Main>
    </AppShell>
  );
}
