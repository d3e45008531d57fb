import type { HomeCareType } from '@portal/contract/home-care';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardConfirmation } from '../../../navigation/use-discard-confirmation';
import { useDependencies } from '../../../ports/portal-dependencies';
import { createSchemaResolver } from '../../../ui/forms/schema-resolver';
import { useFileSelection } from '../../documents/use-file-selection';
import { useDiscardedPhotoRemoval } from './discarded-photo-removal';
import { requestDraftSchema, RequestFormContext, type RequestDraft } from './request-draft';

const EMPTY_VALUES = { items: [], address: '', contactPhone: '', notes: '', preferredDate: '' };

interface RequestFormProviderProps {
  type: HomeCareType;
  initialValues?: Partial<RequestDraft>;
  children: ReactNode;
}

export function RequestFormProvider({
  type,
  initialValues,
  children,
}: RequestFormProviderProps): ReactNode {
  const { cryptography } = useDependencies();
  const [id] = useState(cryptography.createUuid);
  const form = useForm<RequestDraft>({
    resolver: createSchemaResolver(requestDraftSchema),
    mode: 'onChange',
    defaultValues: { ...EMPTY_VALUES, ...initialValues, id },
  });
  const photoSelection = useFileSelection(type === 'formUpload' ? 1 : 0);
  const trackUpload = useDiscardedPhotoRemoval(photoSelection.file?.documentId);
  const hasUnsavedInput = form.formState.isDirty || photoSelection.file !== null;
  const { allowLeaving } = useDiscardConfirmation(hasUnsavedInput);

  return (
    <RequestFormContext value={{ type, form, photoSelection, trackUpload, allowLeaving }}>
      {children}
    </RequestFormContext>
  );
}
