import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { Card } from './card';
import { Icon, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { SPACING } from './theme';

interface LinkTileProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A cell of a two-column `TileGrid` that opens a screen. */
export function LinkTile({ icon, title, subtitle, onPress }: LinkTileProps): ReactNode {
  return (
    <Card style={styles.tile} onPress={onPress}>
      <Row gap="sm">
        <Icon icon={icon} size={22} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 64, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
