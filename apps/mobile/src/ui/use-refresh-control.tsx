import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAsyncAction } from '../react/use-async-action';
import { useColors } from './theme';

/** The indicator follows the user's pull only, not a refetch in the background. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const refresh = useAsyncAction(async () => onRefresh?.());

  return (
    onRefresh && (
      <RefreshControl
        refreshing={refresh.isPending}
        onRefresh={() => refresh.start()}
        tintColor={colors.brand}
        colors={[colors.header]}
      />
    )
  );
}
