import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { AppText } from './app-text';
import { Card } from './card';
import { Icon, IconTile, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle, such as a status badge. */
  children?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

/** A row of a `ListGroup`. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Row style={styles.row}>
      {icon ? <IconTile icon={icon} /> : leading}
      <Column isFlexible style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing}
      {isSelected && <Icon icon={Check} />}
      {onPress && !isSelected && <Icon icon={ChevronRight} color="outline" size={20} />}
    </Row>
  );

  if (!onPress) return content;

  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  // The row is the control, so that its whole area responds and a screen reader finds it once.
  const indicator = (
    <View aria-hidden style={styles.switchIndicator}>
      <Switch
        value={value}
        disabled={isDisabled}
        trackColor={{ true: colors.brand, false: colors.outline }}
        thumbColor={colors.onHeader}
      />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();

  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.divider }}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, minHeight: 56 },
  text: { gap: 2 },
  group: { padding: 0, gap: 0 },
  switchIndicator: { pointerEvents: 'none' },
});
