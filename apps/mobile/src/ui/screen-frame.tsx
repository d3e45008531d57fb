import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDependencies } from '../ports/portal-dependencies';
import { HeaderOptions } from './header-options';
import { OfflineBanner, RelativeBanner } from './screen-banners';
import { SPACING, useColors } from './theme';

export interface ScreenFrameProps {
  /** The title of the navigation header. Omit it outside the router. */
  title?: string;
  /** Shows the relative's name while a relative is selected. */
  hasPatientData?: boolean;
  /** The main action. It stays above the keyboard and inside the safe area. */
  footer?: ReactNode;
}

/** The header title, banners and footer around the scrolling content of a screen. */
export function ScreenFrame({
  title,
  hasPatientData,
  footer,
  onFooterHeightChange,
  children,
}: ScreenFrameProps & {
  onFooterHeightChange?: (height: number) => void;
  children: ReactNode;
}): ReactNode {
  const { KeyboardStickyView } = useDependencies().keyboard;
  const colors = useColors();
  const insets = useSafeAreaInsets();

  // Inside a tab, the tab bar covers the bottom inset.
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.background },
        !footer && { paddingBottom: bottomInset },
      ]}
    >
      {title !== undefined && <HeaderOptions title={title} />}
      {hasPatientData && <RelativeBanner />}
      <OfflineBanner />

      {children}

      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
          <View
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderTopColor: colors.divider,
                paddingBottom: SPACING.md + bottomInset,
              },
            ]}
            onLayout={(event) => onFooterHeightChange?.(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: 1,
  },
});
