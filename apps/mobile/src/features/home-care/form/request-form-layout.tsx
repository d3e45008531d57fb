import { homeCareTypeSchema } from '@portal/contract/home-care';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '../../shell/error-screens';
import { ThemedStack } from '../../shell/themed-stack';
import { RequestFormProvider } from './request-form-provider';

/** Holds the draft above a stack of steps, so that going back a step keeps every field value. */
export function RequestFormLayout(): ReactNode {
  const type = homeCareTypeSchema.safeParse(useLocalSearchParams().type).data;
  if (!type) return <NotFoundScreen />;

  return (
    <RequestFormProvider type={type}>
      <Stack.Screen options={{ headerShown: false }} />
      <ThemedStack />
    </RequestFormProvider>
  );
}
