import { Button } from '@mantine/core';
import { routes } from '@portal/contract/route-table';
import type { StaffConversation } from '@portal/contract/staff-conversations';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { conversationMessages } from '../../i18n/messages/conversations.ts';
import { ActionDialog } from '../../ui/forms/action-dialog.tsx';

export function CloseConversationButton({
  conversation,
}: {
  conversation: StaffConversation;
}): ReactNode {
  const { closure } = useMessages(conversationMessages);
  const params = { conversationId: conversation.id };

  // Set when the dialog opens, so that a message that loads behind it prevents the closure.
  const [lastMessageId, setLastMessageId] = useState('');

  return (
    <>
      <Button
        variant="default"
        onClick={() => setLastMessageId(conversation.messages.at(-1)?.id ?? '')}
      >
        {closure.label}
      </Button>
      <ActionDialog
        messages={closure}
        subject={conversation.patient.name}
        isOpen={lastMessageId !== ''}
        onClose={() => setLastMessageId('')}
        onConfirm={() =>
          api.callRoute(routes.closeConversation, { params, body: { lastMessageId } })
        }
      />
    </>
  );
}
