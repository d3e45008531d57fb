import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './app-text';
import { Icon, type IconComponent } from './icon';
import { RADIUS, SPACING, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'destructive' | 'emergency' | 'emergencySecondary' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant | 'disabled',
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onBrand', background: 'brand' },
  secondary: { foreground: 'brand', background: 'brandSurface' },
  destructive: { foreground: 'danger', background: 'dangerSurface' },
  emergency: { foreground: 'surface', background: 'danger' },
  emergencySecondary: { foreground: 'danger', background: 'surface' },
  text: { foreground: 'brand' },
  disabled: { foreground: 'textSecondary', background: 'surfaceMuted' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** Smaller text and padding, for a button inside a row or a card. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a `label` that repeats on the screen, such as "Call" in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && {
          backgroundColor: colors[background],
          paddingHorizontal: isCompact ? SPACING.md : SPACING.lg,
        },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={20} />}
      <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'brand',
  isDisabled,
}: {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon icon={icon} color={isDisabled ? 'divider' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  iconButton: { alignItems: 'center' },
});
