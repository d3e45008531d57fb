import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Row } from './layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface ChoicesProps<Value> {
  options: ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Radio buttons as wrapping chips. */
export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactNode {
  const colors = useColors();

  return (
    <Row role="radiogroup" gap="sm" isWrapping>
      {options.map((option) => {
        const isSelected = option.value === value;
        const colorStyle = isSelected
          ? { backgroundColor: colors.brand, borderColor: colors.brand }
          : { backgroundColor: colors.surface, borderColor: colors.outline };

        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, colorStyle]}
          >
            {isSelected && <Icon icon={Check} color="onBrand" size={18} />}
            <AppText color={isSelected ? 'onBrand' : 'text'}>{option.label}</AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** A `ChipGroup` on one line that scrolls horizontally, for the header of a `ListScreen`. */
export function FilterChips<Value extends string>(props: ChoicesProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filters}
      contentContainerStyle={styles.filterContent}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

/** Switches between two to four views of a screen. */
export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactNode {
  const colors = useColors();

  return (
    <Row
      role="tablist"
      isWrapping
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.brand }]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'onBrand' : 'text'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  // The negative margin cancels the list's padding, so the chips scroll to the screen's edges.
  filters: { marginHorizontal: -SPACING.lg },
  filterContent: { paddingHorizontal: SPACING.lg },
  track: { gap: 0, padding: 2, borderWidth: 1, borderRadius: RADIUS.card },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.control },
});
