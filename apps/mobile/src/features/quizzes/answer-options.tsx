import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface AnswerOptionsProps {
  options: string[];
  selectedIndex: number | undefined;
  isDisabled: boolean;
  onSelect: (optionIndex: number) => void;
}

export function AnswerOptions({
  options,
  selectedIndex,
  isDisabled,
  onSelect,
}: AnswerOptionsProps): ReactNode {
  const colors = useColors();

  return (
    <Column role="radiogroup" gap="sm">
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        const colorStyle = isSelected
          ? { backgroundColor: colors.brandSurface, borderColor: colors.brand }
          : { backgroundColor: colors.surface, borderColor: colors.divider };

        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(index)}
            style={[styles.option, colorStyle]}
          >
            <Row>
              <Icon
                icon={isSelected ? CircleDot : Circle}
                color={isSelected ? 'brand' : 'outline'}
              />
              <AppText>{option}</AppText>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.card },
});
