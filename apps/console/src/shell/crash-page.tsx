import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useMessages } from '../i18n/language-context.tsx';
import { sessionMessages } from '../i18n/messages/session.ts';
import { MessagePage } from '../ui/message-page.tsx';

export function CrashPage(): ReactNode {
  const messages = useMessages(sessionMessages);

  return (
    <MessagePage title={messages.crashed} description={messages.crashedHint}>
      <Button size="md" onClick={() => location.reload()}>
        {messages.reload}
      </Button>
    </MessagePage>
  );
}
