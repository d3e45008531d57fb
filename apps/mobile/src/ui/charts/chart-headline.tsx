import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../app-text';
import { Column } from '../layout';
import { TEXT_STYLES } from '../theme';

interface ChartHeadlineProps {
  caption: string;
  value: string;
  unit: string;
  /** Shown under `value`. */
  children?: ReactNode;
}

/** The large number above a chart. */
export function ChartHeadline({ caption, value, unit, children }: ChartHeadlineProps): ReactNode {
  return (
    <Column accessible>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.valueLine}>
        <AppText style={TEXT_STYLES.title}>{value}</AppText> {unit}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ valueLine: { lineHeight: TEXT_STYLES.title.lineHeight } });
