import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, useHasLargeText } from './theme';

/** Below this window width, divided by the font scale, a tile's longest word would break. */
const MIN_SCALED_WIDTH = 335;

/** Rows of `columnCount` equal tiles, or half as many per row when the text needs more room. */
export function TileGrid({
  columnCount = 2,
  children,
}: {
  columnCount?: 2 | 4;
  children: ReactNode;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const isNarrow = width / fontScale < MIN_SCALED_WIDTH;
  const visibleColumnCount = hasLargeText || isNarrow ? columnCount / 2 : columnCount;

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
