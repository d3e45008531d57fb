import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Column } from './layout';
import { RADIUS, SPACING, useColors } from './theme';

interface SectionPosition {
  sectionTitle: string;
  isFirst: boolean;
  isLast: boolean;
}

export function addSectionPositions<Item>(
  items: Item[],
  getSectionTitle: (item: Item) => string = () => '',
): (SectionPosition & { item: Item })[] {
  const titledItems = items.map((item) => ({ item, sectionTitle: getSectionTitle(item) }));

  return titledItems.map(({ item, sectionTitle }, index) => ({
    item,
    sectionTitle,
    isFirst: titledItems[index - 1]?.sectionTitle !== sectionTitle,
    isLast: titledItems[index + 1]?.sectionTitle !== sectionTitle,
  }));
}

/** A virtualized list has no view around a section, so each cell draws its part of the card. */
export function ListCell({
  sectionTitle,
  isFirst,
  isLast,
  isGrouped,
  children,
}: SectionPosition & { isGrouped?: boolean; children: ReactNode }): ReactNode {
  const colors = useColors();
  const groupedStyle = [
    styles.grouped,
    { backgroundColor: colors.surface, borderColor: colors.divider },
    isFirst && styles.first,
    isLast && styles.last,
  ];

  return (
    <Column gap="sm" style={isLast && styles.sectionEnd}>
      {isFirst && sectionTitle ? <AppText variant="subheading">{sectionTitle}</AppText> : null}
      <View style={isGrouped ? groupedStyle : !isLast && styles.separate}>{children}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  sectionEnd: { paddingBottom: SPACING.lg },
  separate: { paddingBottom: SPACING.sm },
  grouped: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
