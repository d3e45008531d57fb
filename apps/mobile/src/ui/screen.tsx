import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../ports/portal-dependencies';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { SPACING } from './theme';
import { useRefreshControl } from './use-refresh-control';

interface ScreenProps extends ScreenFrameProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A scrolling screen. For a long list, use `ListScreen`. */
export function Screen({ onRefresh, children, ...frameProps }: ScreenProps): ReactNode {
  const { KeyboardAwareScrollView } = useDependencies().keyboard;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScreenFrame {...frameProps} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingBottom: SPACING.xl, gap: SPACING.lg },
});
