import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { Icon, IconTile, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { SPACING, useColors, useHasLargeText, type Tint } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** The colour of `icon`. */
  tone?: Tint;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A status. It takes the place of the chevron, or follows the text when that is large. */
  badge?: ReactNode;
  /** A second control beside the row, or under it when the text is large. */
  action?: { label: string; onPress: () => void };
  /** Shown under the subtitle. */
  children?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  badge,
  action,
  children,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const hasChevron = onPress && !isSelected && !badge && !action;

  const content = (
    <Row style={styles.row}>
      {/* Beside an icon, a long word in large text would break. */}
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} />}
      {leading}
      <Column isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {hasLargeText && badge}
      </Column>
      {!hasLargeText && badge ? <View style={styles.badge}>{badge}</View> : null}
      {trailing}
      {isSelected && <Icon icon={Check} />}
      {hasChevron && <Icon icon={ChevronRight} color="outline" size={20} />}
    </Row>
  );
  if (!onPress) return content;

  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

/** A row of a `ListGroup`, or of a `ListScreen` with `isGrouped`. */
export function ListRow(props: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const { title, action } = props;
  if (!action) return <RowContent {...props} />;

  return (
    <View style={!hasLargeText && styles.rowWithAction}>
      <Column isFlexible={!hasLargeText}>
        <RowContent {...props} />
      </Column>
      <Button
        isCompact
        variant="secondary"
        accessibilityLabel={`${action.label}: ${title}`}
        style={hasLargeText ? styles.stackedAction : styles.action}
        {...action}
      />
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading'
> {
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
  row: { paddingHorizontal: SPACING.md, paddingVertical: 10, minHeight: 56 },
  rowWithAction: { flexDirection: 'row', alignItems: 'center' },
  badge: { maxWidth: '40%' },
  action: { maxWidth: '40%', marginRight: SPACING.md, marginVertical: SPACING.sm },
  stackedAction: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
  group: { padding: 0, gap: 0 },
  switchIndicator: { pointerEvents: 'none' },
});
