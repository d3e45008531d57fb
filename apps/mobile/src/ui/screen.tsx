import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../ports/portal-dependencies';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { ScrollIntoViewContext, useScrollContainer } from './scroll-into-view';
import { SPACING } from './theme';
import { useRefreshControl } from './use-refresh-control';

interface ScreenProps extends ScreenFrameProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** The height to keep visible under the focused input, such as for its suggestions. */
  spaceBelowInput?: number;
  children: ReactNode;
}

/** A scrolling screen. For a long list, use `ListScreen`. */
export function Screen({
  onRefresh,
  spaceBelowInput = SPACING.xxl,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  const { KeyboardAwareScrollView } = useDependencies().keyboard;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  const { scrollIntoView, scrollViewProps } = useScrollContainer();

  return (
    <ScreenFrame {...frameProps} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        {...scrollViewProps}
        bottomOffset={footerHeight + spaceBelowInput}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
      >
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingBottom: SPACING.xl, gap: SPACING.lg },
});
