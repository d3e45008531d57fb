import { Button, Stack } from '@mantine/core';
import { routes } from '@portal/contract/route-table';
import {
  replySchema,
  type Reply,
  type StaffConversation,
} from '@portal/contract/staff-conversations';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { conversationMessages } from '../../i18n/messages/conversations.ts';
import { LeaveConfirmation } from '../../ui/forms/leave-confirmation.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { useToast } from '../../ui/use-toast.ts';

export function ReplyForm({ conversation }: { conversation: StaffConversation }): ReactNode {
  const messages = useMessages(conversationMessages).reply;
  const showToast = useToast();
  const form = useForm({ defaultValues: { text: '' } });
  const { isDirty } = form.formState;
  const { id: conversationId, status, isReachable, unit } = conversation;

  const sending = useMutation({
    mutationFn: (body: Reply) =>
      api.callRoute(routes.replyToConversation, { params: { conversationId }, body }),
    onSuccess: () => {
      showToast('success', messages.success);
      form.reset();
    },
  });
  const submitForm = form.handleSubmit(({ text }) => {
    // A retry keeps its id, because only the response may have been lost.
    const isRetry = sending.isError && sending.variables.text === text;
    const id = isRetry ? sending.variables.id : crypto.randomUUID();
    sending.mutate({ id, text, lastMessageId: conversation.messages.at(-1)?.id });
  });

  // Typed text stays when a colleague closes the conversation.
  if ((status === 'closed' || !isReachable) && !isDirty) return null;

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={(event) => void submitForm(event)}>
        <Stack gap="xs">
          <TextField
            name="text"
            label={messages.label}
            description={messages.description(unit.name)}
            schema={replySchema.shape.text}
            isMultiline
          />
          {sending.error && <ErrorNotice error={sending.error} overrides={messages.errors} />}
          <Button type="submit" ml="auto" loading={sending.isPending}>
            {messages.send}
          </Button>
        </Stack>
      </form>
      {isDirty && <LeaveConfirmation />}
    </FormProvider>
  );
}
