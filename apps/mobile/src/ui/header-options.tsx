import { Stack } from 'expo-router';
import { memo, type ReactNode } from 'react';

interface HeaderOptionsProps {
  title?: string;
  headerShown?: boolean;
  /** Must keep its identity between renders. */
  headerRight?: () => ReactNode;
}

/** Memoized, because every new `options` object renders the whole navigator again. */
export const HeaderOptions = memo(function HeaderOptions(options: HeaderOptionsProps): ReactNode {
  return <Stack.Screen options={options} />;
});
