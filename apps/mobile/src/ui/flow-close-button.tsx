import { Stack } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';

/** Adds a header button that leaves a multi-step flow from any of its steps. */
export function FlowCloseButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const button = (
    <IconButton icon={X} color="onHeader" label={t('common.close')} onPress={onPress} />
  );

  return <Stack.Screen options={{ headerRight: () => button }} />;
}
