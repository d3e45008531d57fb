import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '../../ui/theme';

export function ThemedStack({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Stack
      screenOptions={{
        // Each screen sets its title. The default would be its file name.
        title: '',
        headerStyle: { backgroundColor: colors.header },
        headerTintColor: colors.onHeader,
        // On iOS a native screen's style overrides the root <StatusBar>.
        statusBarStyle: 'light',
        headerShadowVisible: false,
        headerBackTitle: t('common.back'),
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      {children}
    </Stack>
  );
}
