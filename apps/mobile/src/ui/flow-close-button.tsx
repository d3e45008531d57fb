import X from 'lucide-react-native/icons/x';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';
import { HeaderOptions } from './header-options';

/** Adds a header button that leaves a multi-step flow. `onPress` must keep its identity. */
export function FlowCloseButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const renderButton = useCallback(
    () => <IconButton icon={X} color="onHeader" label={t('common.close')} onPress={onPress} />,
    [t, onPress],
  );

  return <HeaderOptions headerRight={renderButton} />;
}
