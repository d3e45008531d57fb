import { indicatorTypeSchema } from '@portal/contract/indicator-rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { LinkTile } from '../../ui/link-tile';
import { Screen } from '../../ui/screen';
import { TileGrid } from '../../ui/tile-grid';
import { INDICATOR_ICONS } from './indicator-icons';

const MEASURED_TYPES = indicatorTypeSchema.exclude(['bmi']).options;

/** The form replaces this screen, so that saving returns to Home. */
export function EntryTypeScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('indicators.addEntry')} hasPatientData>
      <AppText variant="heading">{t('home.entryTypeQuestion')}</AppText>
      <TileGrid>
        {MEASURED_TYPES.map((type) => (
          <LinkTile
            key={type}
            icon={INDICATOR_ICONS[type]}
            title={t(`indicators.types.${type}`)}
            onPress={() => router.replace(`/indicator-entries/new?type=${type}`)}
          />
        ))}
      </TileGrid>
    </Screen>
  );
}
