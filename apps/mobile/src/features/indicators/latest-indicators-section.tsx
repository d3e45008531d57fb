import type { LatestIndicator } from '@portal/contract/home';
import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { TileGrid } from '../../ui/tile-grid';
import { useLatestVisibleEntries } from './indicator-queries';
import { IndicatorTile } from './indicator-tile';
import { UnreadableEntriesNotice } from './unreadable-entries-notice';

const MAX_TILE_COUNT = 6;

function LatestIndicators({ entries }: { entries: LatestIndicator[] }): ReactNode {
  const { t } = useTranslation();
  const visibleEntries = useLatestVisibleEntries(entries).slice(0, MAX_TILE_COUNT);

  if (visibleEntries.length === 0) {
    return (
      <ListGroup>
        <ListRow
          icon={Activity}
          title={t('indicators.startTracking')}
          subtitle={t('indicators.startTrackingHint')}
          onPress={() => openScreen('/indicators')}
        />
      </ListGroup>
    );
  }

  return (
    <Section
      title={t('indicators.latest')}
      action={{ label: t('common.seeAll'), onPress: () => openScreen('/indicators') }}
    >
      <TileGrid>
        {visibleEntries.map((entry) => (
          <IndicatorTile
            key={entry.type}
            type={entry.type}
            entry={entry}
            trend={entries.find(({ type }) => type === entry.type)?.trend}
          />
        ))}
      </TileGrid>
    </Section>
  );
}

/** The latest values on Home, including entries that are still in the queue. */
export function LatestIndicatorsSection({ entries }: { entries: LatestIndicator[] }): ReactNode {
  return (
    <>
      <UnreadableEntriesNotice />
      <LatestIndicators entries={entries} />
    </>
  );
}
