import { documentDetailsSchema, type DocumentDetails } from '@portal/contract/documents';
import { normalizeDrugName } from '@portal/contract/drug-names';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { getDrugNameIndex } from './drug-name-index';

const formValuesSchema = documentDetailsSchema.extend({
  rxNames: z.array(z.string()),
  typedRxName: z.string(),
});
type DocumentFormValues = z.infer<typeof formValuesSchema>;

export type DocumentForm = UseFormReturn<DocumentFormValues, unknown, DocumentDetails>;

/** Appends the normalized `text`, unless it is blank or `rxNames` has it already. */
export function appendRxName(rxNames: string[], text: string): string[] {
  if (text.trim() === '') return rxNames;
  return [...new Set([...rxNames, normalizeDrugName(getDrugNameIndex(), text)])];
}

/** Keeps a name that was typed but not added. */
function convertToDetails({ typedRxName, ...details }: DocumentFormValues): DocumentDetails {
  return { ...details, rxNames: appendRxName(details.rxNames, typedRxName) };
}

const formSchema = formValuesSchema.transform(convertToDetails).pipe(documentDetailsSchema);

export function useDocumentForm({
  category,
  date,
  title = '',
  facility = '',
  note = '',
  rxNames = [],
}: Partial<DocumentDetails>): DocumentForm {
  return useForm<DocumentFormValues, unknown, DocumentDetails>({
    resolver: createSchemaResolver(formSchema),
    defaultValues: { title, category, date, facility, note, rxNames, typedRxName: '' },
  });
}
