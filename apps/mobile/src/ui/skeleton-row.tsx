import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
import { RADIUS, SPACING, useColors } from './theme';

/** The outline of a `ListRow` whose data is loading. */
export function SkeletonRow(): ReactNode {
  const fill = { backgroundColor: useColors().surfaceMuted, borderRadius: RADIUS.control };

  return (
    <Row style={styles.row}>
      <View style={[fill, styles.icon]} />
      <Column isFlexible gap="sm">
        <View style={[fill, styles.title]} />
        <View style={[fill, styles.subtitle]} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  icon: { width: 40, height: 40 },
  title: { width: '70%', height: 14 },
  subtitle: { width: '45%', height: 12 },
});
