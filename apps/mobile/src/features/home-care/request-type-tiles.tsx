import type { HomeCareType } from '@portal/contract/home-care';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { IconTile, type IconComponent } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { SPACING, type Tint } from '../../ui/theme';
import { TileGrid } from '../../ui/tile-grid';
import { openStep, useRequestSteps } from './form/request-steps';
import { ICON_BY_TYPE, TINT_BY_TYPE } from './request-appearance';

interface TileProps {
  icon: IconComponent;
  tone: Tint;
  title: string;
  description: string;
  onPress: () => void;
}

function Tile({ icon, tone, title, description, onPress }: TileProps): ReactNode {
  return (
    <Card style={styles.tile} onPress={onPress}>
      <Row gap="sm">
        <IconTile icon={icon} tone={tone} size={36} />
        <AppText variant="captionStrong">{title}</AppText>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
    </Card>
  );
}

function RequestTypeTile({ type }: { type: HomeCareType }): ReactNode {
  const { t } = useTranslation();
  const [firstStep] = useRequestSteps(type);

  return (
    <Tile
      icon={ICON_BY_TYPE[type]}
      tone={TINT_BY_TYPE[type]}
      title={t(`homeCare.types.${type}`)}
      description={t(`homeCare.typeDescriptions.${type}`)}
      onPress={() => openStep(type, firstStep)}
    />
  );
}

export function RequestTypeTiles(): ReactNode {
  const { t } = useTranslation();

  return (
    <TileGrid>
      <RequestTypeTile type="labPackage" />
      <RequestTypeTile type="customPackage" />
      <RequestTypeTile type="formUpload" />
      <Tile
        {...RECORD_APPEARANCE.homeCare}
        title={t('homeCare.services')}
        description={t('homeCare.servicesDescription')}
        onPress={() => openScreen('/home-care/services')}
      />
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'flex-start', padding: SPACING.md, gap: SPACING.xs },
});
