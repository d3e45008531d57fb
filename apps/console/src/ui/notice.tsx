import { Button, Group, Paper, Text } from '@mantine/core';
import { CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useMessages } from '../i18n/language-context.tsx';
import { commonMessages } from '../i18n/messages/common.ts';
import type { ErrorMessages } from '../i18n/messages/errors.ts';
import { useErrorText } from '../i18n/use-error-text.ts';
import { TONE_COLORS } from './theme.ts';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: TriangleAlert };

interface NoticeProps {
  tone: keyof typeof ICONS;
  onRetry?: () => void;
  children: string;
}

export function Notice({ tone, onRetry, children }: NoticeProps): ReactNode {
  const messages = useMessages(commonMessages);
  const { foreground, background } = TONE_COLORS[tone];
  const Icon = ICONS[tone];

  return (
    <Paper
      role={tone === 'danger' ? 'alert' : 'status'}
      c={foreground}
      bg={background}
      radius={8}
      p="sm"
    >
      <Group gap="sm" wrap="nowrap">
        <Icon size={18} />
        <Text flex={1} className="user-text">
          {children}
        </Text>
        {onRetry && (
          <Button variant="default" size="xs" onClick={onRetry}>
            {messages.retry}
          </Button>
        )}
      </Group>
    </Paper>
  );
}

interface ErrorNoticeProps {
  error: Error;
  overrides?: ErrorMessages;
  onRetry?: () => void;
}

export function ErrorNotice({ error, overrides, onRetry }: ErrorNoticeProps): ReactNode {
  const getErrorText = useErrorText(overrides);

  return (
    <Notice tone="danger" onRetry={onRetry}>
      {getErrorText(error)}
    </Notice>
  );
}
