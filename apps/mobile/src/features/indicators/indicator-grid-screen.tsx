import { indicatorTypeSchema, type IndicatorType } from '@portal/contract/indicator-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelectedProfile } from '../../session/profile-context';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { getVisibleData, StaleDataNotice } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { TileGrid } from '../../ui/tile-grid';
import { HealthSyncRow } from '../health-sync/health-sync-row';
import { useLatestIndicators, useLatestVisibleEntries } from './indicator-queries';
import { IndicatorTile } from './indicator-tile';
import { UnreadableEntriesNotice } from './unreadable-entries-notice';

/** The tiles are shown in every query state, so that an entry can always be added. */
export function IndicatorGridScreen(): ReactNode {
  const { t } = useTranslation();
  const { relation } = useSelectedProfile();
  const query = useLatestIndicators();
  const storedEntries = getVisibleData(query)?.items;
  const entries = useLatestVisibleEntries(storedEntries ?? []);

  function getPlaceholder(type: IndicatorType): string {
    if (!storedEntries) return query.error ? '' : t('common.loading');
    return t(type === 'bmi' ? 'indicators.bmiNeedsEntries' : 'indicators.noEntries');
  }

  return (
    <Screen title={t('indicators.title')} hasPatientData onRefresh={query.refetch}>
      <UnreadableEntriesNotice />
      <StaleDataNotice query={query} />
      {!storedEntries && Boolean(query.error) && (
        <Notice tone="neutral" message={t('indicators.loadFailed')}>
          <Button variant="text" label={t('common.retry')} onPress={() => void query.refetch()} />
        </Notice>
      )}

      <TileGrid>
        {indicatorTypeSchema.options.map((type) => (
          <IndicatorTile
            key={type}
            type={type}
            entry={entries.find((entry) => entry.type === type)}
            placeholder={getPlaceholder(type)}
          />
        ))}
      </TileGrid>

      {relation === 'self' && (
        <ListGroup>
          <HealthSyncRow />
        </ListGroup>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('indicators.urgent.notMonitored')}
      </AppText>
    </Screen>
  );
}
