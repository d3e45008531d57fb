import { newMessageSchema, type NewMessage } from '@portal/contract/conversations';
import type { PatientDocument } from '@portal/contract/documents';
import { idSchema } from '@portal/contract/fields';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useDependencies } from '../../ports/portal-dependencies';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';

const messageFormSchema = z.object({
  unitId: idSchema,
  text: newMessageSchema.shape.text,
  documents: z.array(z.custom<PatientDocument>()),
});
type MessageFormValues = z.infer<typeof messageFormSchema>;

export type MessageFormControl = Control<MessageFormValues>;

interface MessageForm {
  control: MessageFormControl;
  /** Calls `sendMessage` when the form is valid. */
  submitForm: (sendMessage: (message: NewMessage, unitId: string) => void) => void;
  allowLeaving: () => void;
}

export function useMessageForm(defaults: Pick<MessageFormValues, 'unitId' | 'text'>): MessageForm {
  const { cryptography } = useDependencies();
  const { control, formState, handleSubmit } = useForm<MessageFormValues>({
    resolver: createSchemaResolver(messageFormSchema),
    defaultValues: { ...defaults, documents: [] },
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);
  const [idByContent] = useState(() => new Map<string, string>());

  /** A retry has the same id, so that it is stored once. An edited message has a new one. */
  function buildMessage(values: MessageFormValues): NewMessage {
    const content = JSON.stringify(values);
    const id = idByContent.get(content) ?? cryptography.createUuid();
    idByContent.set(content, id);

    return { id, text: values.text, documentIds: values.documents.map((document) => document.id) };
  }

  return {
    control,
    allowLeaving,
    submitForm: (sendMessage) =>
      void handleSubmit((values) => sendMessage(buildMessage(values), values.unitId))(),
  };
}
