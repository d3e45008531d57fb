import { homeCareTypeSchema, type HomeCareType } from '@portal/contract/home-care';
import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { HeaderOptions } from '../../../ui/header-options';
import { NotFoundScreen } from '../../shell/error-screens';
import { ThemedStack } from '../../shell/themed-stack';
import { RequestFormProvider } from './request-form-provider';

/** Memoized, because the layout renders on every navigation, and the provider renders every step. */
const RequestForm = memo(function RequestForm({ type }: { type: HomeCareType }): ReactNode {
  return (
    <RequestFormProvider type={type}>
      <HeaderOptions headerShown={false} />
      <ThemedStack />
    </RequestFormProvider>
  );
});

/** Holds the draft above a stack of steps, so that going back a step keeps every field value. */
export function RequestFormLayout(): ReactNode {
  const type = homeCareTypeSchema.safeParse(useLocalSearchParams().type).data;
  return type ? <RequestForm type={type} /> : <NotFoundScreen />;
}
