import Activity from 'lucide-react-native/icons/activity';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { startBooking } from '../../navigation/start-booking';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { Icon, type IconComponent } from '../../ui/icon';
import { SPACING, useColors } from '../../ui/theme';
import { TileGrid } from '../../ui/tile-grid';

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function ActionTile({ icon, label, isPrimary, onPress }: ActionTileProps): ReactNode {
  const { brand } = useColors();
  const color = isPrimary ? 'onBrand' : 'brand';

  return (
    <Card
      style={[styles.tile, isPrimary && { backgroundColor: brand, borderColor: brand }]}
      onPress={onPress}
    >
      <Icon icon={icon} color={color} />
      <AppText variant="captionStrong" color={color} isCentered>
        {label}
      </AppText>
    </Card>
  );
}

export function MainActions(): ReactNode {
  const { t } = useTranslation();

  return (
    <TileGrid columnCount={4}>
      <ActionTile
        isPrimary
        icon={CalendarPlus}
        label={t('home.actions.book')}
        onPress={startBooking}
      />
      <ActionTile
        icon={Activity}
        label={t('home.actions.addEntry')}
        onPress={() => openScreen('/indicator-entries')}
      />
      <ActionTile
        icon={Camera}
        label={t('home.actions.upload')}
        onPress={() => openScreen('/documents/upload')}
      />
      <ActionTile
        icon={MapPinPlus}
        label={t('home.actions.pharmacy')}
        onPress={() => openScreen('/pharmacies')}
      />
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
});
