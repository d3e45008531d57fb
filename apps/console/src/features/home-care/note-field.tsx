import { routes } from '@portal/contract/route-table';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { homeCareMessages } from '../../i18n/messages/home-care.ts';
import { TextField } from '../../ui/forms/text-field.tsx';

export const noteSchema = routes.changeHomeCareStatus.body.shape.note;

export function NoteField(): ReactNode {
  const { note, noteHint } = useMessages(homeCareMessages);

  return (
    <TextField name="note" label={note} description={noteHint} schema={noteSchema} isMultiline />
  );
}
