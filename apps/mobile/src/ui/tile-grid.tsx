import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useHasLargeText } from './theme';

/** Rows of `columnCount` equal tiles, or half as many per row when the text is large. */
export function TileGrid({
  columnCount = 2,
  children,
}: {
  columnCount?: 2 | 4;
  children: ReactNode;
}): ReactNode {
  const visibleColumnCount = useHasLargeText() ? columnCount / 2 : columnCount;

  return (
    <View style={styles.grid}>
      {Children.map(Children.toArray(children), (tile) => (
        <View style={[styles.cell, { width: `${100 / visibleColumnCount}%` }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
