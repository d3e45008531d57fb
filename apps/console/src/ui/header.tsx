import { AppShell, Button, Group, Text } from '@mantine/core';
import { getOtherLanguage, LANGUAGE_NAMES } from '@portal/contract/language-names';
import { Languages } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLanguage, useMessages } from '../i18n/language-context.tsx';
import { commonMessages } from '../i18n/messages/common.ts';

export const HEADER_HEIGHT = 52;

export function Header({ children }: { children?: ReactNode }): ReactNode {
  const messages = useMessages(commonMessages);
  const { language, setLanguage } = useLanguage();
  const otherLanguage = getOtherLanguage(language);

  return (
    <AppShell.Header bg="brand" c="white" withBorder={false}>
      <Group h="100%" pl="lg" pr="xs" gap="xs" wrap="nowrap">
        <Text size="lg" fw={700}>
          {messages.appName}
        </Text>
        <Text flex={1}>{messages.consoleName}</Text>
        <Button
          px="sm"
          lang={otherLanguage}
          leftSection={<Languages size={16} />}
          onClick={() => setLanguage(otherLanguage)}
        >
          {LANGUAGE_NAMES[otherLanguage]}
        </Button>
        {children}
      </Group>
    </AppShell.Header>
  );
}
