import { homeCareTypeSchema } from '@portal/contract/home-care';
import { Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardConfirmation } from '../../../navigation/use-discard-confirmation';
import { useDependencies } from '../../../ports/portal-dependencies';
import { createSchemaResolver } from '../../../ui/forms/schema-resolver';
import { useFileSelection } from '../../documents/use-file-selection';
import { NotFoundScreen } from '../../shell/error-screens';
import { ThemedStack } from '../../shell/themed-stack';
import { useDiscardedPhotoRemoval } from './discarded-photo-removal';
import { requestDraftSchema, RequestFormContext, type RequestDraft } from './request-draft';

/** Holds the draft above a stack of steps, so that going back a step keeps every field value. */
export function RequestFormLayout(): ReactNode {
  const { cryptography } = useDependencies();
  const type = homeCareTypeSchema.safeParse(useLocalSearchParams().type).data;
  const [id] = useState(cryptography.createUuid);
  const form = useForm<RequestDraft>({
    resolver: createSchemaResolver(requestDraftSchema),
    mode: 'onChange',
    defaultValues: { id, items: [], address: '', notes: '', preferredDate: '' },
  });
  const photoSelection = useFileSelection();
  const photoRemoval = useDiscardedPhotoRemoval(photoSelection.file?.documentId);
  const hasUnsavedInput = form.formState.isDirty || photoSelection.file !== null;
  const { allowLeaving } = useDiscardConfirmation(hasUnsavedInput);

  if (!type) return <NotFoundScreen />;

  return (
    <RequestFormContext value={{ type, form, photoSelection, photoRemoval, allowLeaving }}>
      <Stack.Screen options={{ headerShown: false }} />
      <ThemedStack />
    </RequestFormContext>
  );
}
