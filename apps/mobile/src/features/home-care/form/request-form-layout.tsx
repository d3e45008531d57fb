import { zodResolver } from '@hookform/resolvers/zod';
import { homeCareTypeSchema } from '@portal/contract/home-care';
import { Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardConfirmation } from '../../../navigation/use-discard-confirmation';
import { useDependencies } from '../../../ports/portal-dependencies';
import { NotFoundScreen } from '../../shell/error-screens';
import { ThemedStack } from '../../shell/themed-stack';
import { requestDraftSchema, RequestFormContext, type RequestDraft } from './request-draft';

/** Holds the draft above a stack of steps, so that going back a step keeps every answer. */
export function RequestFormLayout(): ReactNode {
  const { cryptography } = useDependencies();
  const type = homeCareTypeSchema.safeParse(useLocalSearchParams().type).data;
  const [id] = useState(cryptography.createUuid);
  const form = useForm<RequestDraft>({
    resolver: zodResolver(requestDraftSchema),
    mode: 'onChange',
    defaultValues: { id, items: [], formDocumentId: '', address: '', notes: '', preferredDate: '' },
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  if (!type) return <NotFoundScreen />;

  return (
    <RequestFormContext value={{ type, form, allowLeaving }}>
      <Stack.Screen options={{ headerShown: false }} />
      <ThemedStack />
    </RequestFormContext>
  );
}
